import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {makeStyles} from '@rneui/themed';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useShowSnackbar} from '../../context/SnackbarProvider';
import {useBottomInset} from '../../hooks/useBottomInset';
import {SPACING} from '../../theme/metrics';
import {Snackbar} from '../feedback/Snackbar';
import {ScreenHeader} from './ScreenHeader';

interface ScreenProps {
  /** A title, or a `ScreenHeader` element. */
  header: string | ReactElement;
  /** Stays at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** For a screen whose content above the footer must stay visible. */
  showsSnackbarOverHeader?: boolean;
}

export function Screen({
  header,
  footer,
  showsSnackbarOverHeader,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const showSnackbar = useShowSnackbar();

  /** Otherwise it would stay visible on the screen that this touch opens. */
  function dismissConfirmation() {
    showSnackbar(current =>
      current?.action || current?.isError ? current : null,
    );
    // Declines to become the touch responder.
    return false;
  }

  return (
    <View
      style={styles.screen}
      onStartShouldSetResponderCapture={dismissConfirmation}>
      {typeof header === 'string' ? <ScreenHeader title={header} /> : header}
      <View style={styles.body}>
        {children}
        {!showsSnackbarOverHeader && (
          <Snackbar
            position={{bottom: SPACING.sm + (footer ? 0 : bottomInset)}}
          />
        )}
      </View>
      {footer ? (
        // The keyboard covers the tab bar and the inset below the footer.
        <KeyboardStickyView
          offset={{opened: tabBarHeight + bottomInset}}
          style={[styles.footer, {paddingBottom: SPACING.sm + bottomInset}]}>
          {footer}
        </KeyboardStickyView>
      ) : null}
      {showsSnackbarOverHeader && <Snackbar position={{top: insets.top + 2}} />}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
