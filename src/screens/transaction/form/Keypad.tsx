import {makeStyles} from '@rneui/themed';
import {memo, type PropsWithChildren} from 'react';
import {Pressable, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {BACKSPACE_KEY} from '../../../domain/keypad';
import {RADIUS, SPACING} from '../../../theme/metrics';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE_KEY],
];

// Padding inside each touch target, so there is no gap between two targets.
const KEY_INSET = 3;

interface KeypadProps {
  keyHeight: number;
  onPressKey: (key: string) => void;
  /** Adds a "More fields" key beside the digits. */
  onPressMore?: () => void;
}

export const Keypad = memo(
  ({keyHeight, onPressKey, onPressMore}: KeypadProps) => {
    const styles = useStyles();

    function renderKey(key: string) {
      return (
        <Key
          key={key}
          label={key === '.' ? 'Decimal point' : key}
          onPress={() => onPressKey(key)}>
          {key === BACKSPACE_KEY ? (
            <Icon name="backspace" color="secondaryText" />
          ) : (
            <AppText variant="medium" fixedSize style={styles.digit}>
              {key}
            </AppText>
          )}
        </Key>
      );
    }

    return (
      <View style={styles.keypad}>
        <View style={styles.digitRows}>
          {KEY_ROWS.map(keys => (
            <View key={keys[0]} style={[styles.row, {height: keyHeight}]}>
              {keys.map(renderKey)}
            </View>
          ))}
        </View>
        {onPressMore && (
          <View style={styles.moreColumn}>
            <Key label="More fields" onPress={onPressMore}>
              <AppText variant="label" color="accent" align="center" fixedSize>
                {'More\nfields'}
              </AppText>
              <Icon name="keyboard-double-arrow-down" />
            </Key>
          </View>
        )}
      </View>
    );
  },
);

function Key({
  label,
  onPress,
  children,
}: PropsWithChildren<{label: string; onPress: () => void}>) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={styles.touchTarget}>
      {({pressed}) => (
        <View style={[styles.key, pressed && styles.pressedKey]}>
          {children}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  keypad: {flexDirection: 'row', marginHorizontal: -KEY_INSET},
  digitRows: {flex: 1},
  row: {flexDirection: 'row'},
  moreColumn: {width: 64},
  touchTarget: {flex: 1, padding: KEY_INSET},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.chip,
  },
  pressedKey: {backgroundColor: colors.chartBar},
  digit: {fontSize: 22, lineHeight: 26},
}));
