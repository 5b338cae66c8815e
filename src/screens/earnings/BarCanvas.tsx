import {Canvas, RoundedRect} from '@shopify/react-native-skia';
import {useEffect} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';

import {usePalette} from '../../theme/appTheme';

const BAR_WIDTH_RATIO = 0.76;
const CORNER_RADIUS = 4;
const MIN_VISIBLE_HEIGHT = 2;

interface BarProps {
  left: number;
  width: number;
  plotHeight: number;
  fraction: number;
  color: string;
}

function Bar({left, width, plotHeight, fraction, color}: BarProps) {
  const barHeight =
    fraction > 0 ? Math.max(MIN_VISIBLE_HEIGHT, fraction * plotHeight) : 0;
  const top = useSharedValue(plotHeight);

  // withTiming completes immediately if the system requests reduced motion.
  useEffect(() => {
    top.value = withTiming(plotHeight - barHeight);
  }, [top, plotHeight, barHeight]);

  // The canvas clips the lower part, which leaves only the top corners rounded.
  return (
    <RoundedRect
      x={left}
      y={top}
      width={width}
      height={plotHeight + CORNER_RADIUS}
      r={CORNER_RADIUS}
      color={color}
    />
  );
}

interface BarCanvasProps {
  width: number;
  height: number;
  /** The height of each bar, from 0 to 1. */
  fractions: readonly number[];
  selectedIndex: number;
}

export default function BarCanvas({
  width,
  height,
  fractions,
  selectedIndex,
}: BarCanvasProps) {
  const palette = usePalette();
  const slotWidth = width / fractions.length;
  return (
    <Canvas style={{height}}>
      {fractions.map((fraction, index) => (
        <Bar
          key={index}
          left={slotWidth * (index + (1 - BAR_WIDTH_RATIO) / 2)}
          width={slotWidth * BAR_WIDTH_RATIO}
          plotHeight={height}
          fraction={fraction}
          color={index === selectedIndex ? palette.accent : palette.chartBar}
        />
      ))}
    </Canvas>
  );
}
