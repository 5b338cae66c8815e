import {makeStyles} from '@rneui/themed';
import {memo} from 'react';
import {Pressable, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {BACKSPACE_KEY} from '../../../domain/keypad';
import {RADIUS} from '../../../theme/metrics';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE_KEY],
];

// Padding inside each touch target, so no tap lands between two keys.
const KEY_INSET = 3;

interface KeypadProps {
  keyHeight: number;
  onPressKey: (key: string) => void;
}

export const Keypad = memo(({keyHeight, onPressKey}: KeypadProps) => {
  const styles = useStyles();
  return KEY_ROWS.map(keys => (
    <View key={keys[0]} style={[styles.row, {height: keyHeight}]}>
      {keys.map(key => (
        <Pressable
          key={key}
          role="button"
          aria-label={key === '.' ? 'Decimal point' : key}
          onPress={() => onPressKey(key)}
          style={styles.touchTarget}>
          {({pressed}) => (
            <View style={[styles.key, pressed && styles.pressedKey]}>
              {key === BACKSPACE_KEY ? (
                <Icon name="backspace" color="secondaryText" />
              ) : (
                <AppText variant="medium" fixedSize style={styles.label}>
                  {key}
                </AppText>
              )}
            </View>
          )}
        </Pressable>
      ))}
    </View>
  ));
});

const useStyles = makeStyles(({colors}) => ({
  row: {flexDirection: 'row', marginHorizontal: -KEY_INSET},
  touchTarget: {flex: 1, padding: KEY_INSET},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.chip,
  },
  pressedKey: {backgroundColor: colors.chartBar},
  label: {fontSize: 22, lineHeight: 26},
}));
