import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {MIN_TOUCH_SIZE, TAB_BAR_HEIGHT} from '../../../theme/metrics';

// The header, the amount card and the Save buttons.
const RESERVED_HEIGHT = 350;
const MIN_KEY_HEIGHT = 38;
const PREFERRED_KEY_HEIGHT = 48;
const MAX_KEY_HEIGHT = 56;
const KEY_ROW_COUNT = 4;

/** On a short screen the quick amount row goes first, then key height. */
export function useKeypadLayout() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const availableHeight =
    frame.height -
    insets.top -
    insets.bottom -
    TAB_BAR_HEIGHT -
    RESERVED_HEIGHT;
  const hasQuickAmountRow =
    availableHeight >= KEY_ROW_COUNT * PREFERRED_KEY_HEIGHT + MIN_TOUCH_SIZE;
  const keypadHeight =
    availableHeight - (hasQuickAmountRow ? MIN_TOUCH_SIZE : 0);
  const fittedKeyHeight = Math.floor(keypadHeight / KEY_ROW_COUNT);
  return {
    hasQuickAmountRow,
    keyHeight: Math.min(
      MAX_KEY_HEIGHT,
      Math.max(MIN_KEY_HEIGHT, fittedKeyHeight),
    ),
  };
}
