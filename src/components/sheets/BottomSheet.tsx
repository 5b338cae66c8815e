import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactNode} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {RADIUS, SPACING, TRANSITION_DURATION_MS} from '../../theme/metrics';
import {AppText} from '../AppText';
import {IconCircle, type TonedIcon} from '../IconCircle';
import {IconButton} from '../inputs/IconButton';

interface BottomSheetProps {
  title: string;
  icon?: TonedIcon;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Called once the sheet is open and its inputs can take focus. */
  onShow?: () => void;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
}

/**
 * Open while it is mounted. Without an exit animation, the next tap is never
 * delayed and each opening starts with fresh state. Mount one at a time: iOS
 * presents only one modal.
 */
export function BottomSheet({
  title,
  icon,
  onClose,
  onShow,
  footer,
  children,
}: PropsWithChildren<BottomSheetProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // react-native-modal treats a duration of 0 as 1,000 ms.
  const durationMs = useReducedMotion() ? 1 : TRANSITION_DURATION_MS;
  return (
    <Modal
      isVisible
      aria-label={title}
      statusBarTranslucent
      deviceHeight={frame.height}
      backdropOpacity={0.55}
      animationInTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      customBackdrop={<View style={styles.backdrop} />}
      onBackButtonPress={onClose}
      onModalShow={onShow}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, {paddingTop: insets.top + SPACING.sm}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, {paddingBottom: insets.bottom + SPACING.md}]}>
          <View style={[styles.titleRow, icon && styles.iconTitleRow]}>
            {icon && <IconCircle {...icon} />}
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({colors}) => ({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  container: {flex: 1, justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  iconTitleRow: {paddingTop: SPACING.md, paddingBottom: SPACING.sm},
  title: {flex: 1},
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
}));
