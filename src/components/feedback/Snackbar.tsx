import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {useCallback} from 'react';
import {View} from 'react-native';

import {
  useShowSnackbar,
  useSnackbarMessage,
} from '../../context/SnackbarProvider';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../inputs/Touchable';

interface SnackbarProps {
  /** The distance from that edge of the parent view. */
  position: {top: number} | {bottom: number};
}

/** Each screen renders one; only that of the focused screen is visible. */
export function Snackbar({position}: SnackbarProps) {
  const styles = useStyles();
  const message = useSnackbarMessage();
  const showSnackbar = useShowSnackbar();
  const isFocused = useIsFocused();

  // An action applies only to this screen, so its message is dismissed on blur.
  useFocusEffect(
    useCallback(
      () => () => showSnackbar(current => (current?.action ? null : current)),
      [showSnackbar],
    ),
  );

  if (!message || !isFocused) {
    return null;
  }

  const {text, isError, action} = message;
  return (
    <View style={[styles.snackbar, position, !action && styles.nonInteractive]}>
      <Icon
        name={isError ? 'error' : 'check-circle'}
        color="onSnackbar"
        size={20}
      />
      <AppText
        role="status"
        variant="control"
        color="onSnackbar"
        style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            showSnackbar(null);
            action.onPress();
          }}>
          <AppText variant="strong" color="snackbarAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  snackbar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.snackbar,
  },
  nonInteractive: {pointerEvents: 'none'},
  text: {flex: 1, padding: SPACING.sm},
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
}));
