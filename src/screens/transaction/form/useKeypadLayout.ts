import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {MIN_TOUCH_SIZE} from '../../../theme/metrics';

// The header, the amount card and the Save buttons.
const RESERVED_HEIGHT = 350;
const MIN_KEY_HEIGHT = 38;
const MAX_KEY_HEIGHT = 56;
const KEY_ROW_COUNT = 4;

function fitsFieldRow(keypadHeight: number, keyHeight: number): boolean {
  return keypadHeight - KEY_ROW_COUNT * keyHeight >= MIN_TOUCH_SIZE;
}

/** Exceeds `MIN_TOUCH_SIZE` only if an optional field stays visible. */
function calculateKeyHeight(keypadHeight: number): number {
  if (fitsFieldRow(keypadHeight, MAX_KEY_HEIGHT)) {
    return MAX_KEY_HEIGHT;
  }
  const fittedHeight = Math.floor(keypadHeight / KEY_ROW_COUNT);
  return Math.max(MIN_KEY_HEIGHT, Math.min(fittedHeight, MIN_TOUCH_SIZE));
}

/** A short screen omits the quick amount row first, then reduces key height. */
export function useKeypadLayout() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // The tab bar's height includes the bottom inset.
  const bottomHeight = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  const availableHeight =
    frame.height - insets.top - bottomHeight - RESERVED_HEIGHT;
  const hasQuickAmountRow =
    availableHeight >= (KEY_ROW_COUNT + 1) * MIN_TOUCH_SIZE;
  const keypadHeight =
    availableHeight - (hasQuickAmountRow ? MIN_TOUCH_SIZE : 0);
  const keyHeight = calculateKeyHeight(keypadHeight);
  return {
    hasQuickAmountRow,
    keyHeight,
    /** True unless a whole optional field is visible above the keypad. */
    coversFields: !fitsFieldRow(keypadHeight, keyHeight),
  };
}
