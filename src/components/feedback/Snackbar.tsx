import {useIsFocused} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';

import {
  useShowSnackbar,
  useSnackbarMessage,
} from '../../context/SnackbarProvider';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../inputs/Touchable';

/** Each screen renders one above its footer; only the focused one is visible. */
export function Snackbar({bottomOffset}: {bottomOffset: number}) {
  const styles = useStyles();
  const message = useSnackbarMessage();
  const showSnackbar = useShowSnackbar();
  const isFocused = useIsFocused();
  if (!message || !isFocused) {
    return null;
  }

  const {text, isError, action} = message;
  return (
    <View
      style={[
        styles.snackbar,
        {marginBottom: bottomOffset},
        !action && styles.nonInteractive,
      ]}>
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
    bottom: SPACING.sm,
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
