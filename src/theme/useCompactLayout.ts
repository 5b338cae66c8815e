import {useWindowDimensions} from 'react-native';

import {LARGE_FONT_SCALE} from './typography';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 720;

export function useCompactLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
