import {makeStyles} from '@rneui/themed';
import dayjs from 'dayjs';
import {lazy, Suspense, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/inputs/Touchable';
import {useToday} from '../../context/TodayProvider';
import {calculateAxisMax} from '../../domain/earnings';
import {formatPeriodTitle} from '../../domain/earningsText';
import {formatAbbreviatedPesos, formatCentavos} from '../../domain/money';
import type {PeriodUnit, TimeRange} from '../../domain/period';
import type {PeriodFees} from '../../domain/totals';
import {SPACING} from '../../theme/metrics';
import {FONTS, TEXT_STYLES} from '../../theme/typography';

// Lazy, so that Skia is not evaluated at startup.
const BarCanvas = lazy(() => import('./BarCanvas'));

const PLOT_HEIGHT = 128;
const LABEL_HEIGHT = TEXT_STYLES.small.lineHeight;
const GRID_FRACTIONS = [1, 0.5, 0];

export interface BarChartProps {
  unit: PeriodUnit;
  bars: readonly PeriodFees[];
  selectedPeriod: TimeRange;
  onSelect: (startMs: number) => void;
}

/** Skia draws the bars. Labels and touch targets are accessible views over it. */
export function BarChart({
  unit,
  bars,
  selectedPeriod,
  onSelect,
}: BarChartProps) {
  const styles = useStyles();
  const today = useToday();
  const [plotWidth, setPlotWidth] = useState(0);
  const axisMax = calculateAxisMax(
    Math.max(...bars.map(bar => bar.feeCentavos)),
  );
  const selectedIndex = bars.findIndex(
    bar => bar.startMs === selectedPeriod.startMs,
  );

  function renderTouchTarget(
    {startMs, feeCentavos}: PeriodFees,
    index: number,
  ) {
    const isSelected = index === selectedIndex;
    const hasLabel = (index - selectedIndex) % 2 === 0;
    return (
      <Touchable
        key={startMs}
        aria-label={`${formatPeriodTitle(unit, startMs, today)}, fees ${formatCentavos(feeCentavos)}`}
        accessibilityState={{selected: isSelected}}
        onPress={() => onSelect(startMs)}
        style={styles.touchTarget}>
        {hasLabel && (
          <AppText
            variant="small"
            color={isSelected ? 'accent' : 'secondaryText'}
            align="center"
            fixedSize
            style={[styles.barLabel, !isSelected && styles.axisLabel]}>
            {dayjs(startMs).format(unit === 'day' ? 'D' : 'MMM')}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {GRID_FRACTIONS.map(fraction => (
          <AppText
            key={fraction}
            variant="small"
            color="secondaryText"
            align="right"
            fixedSize
            style={styles.axisLabel}>
            {`₱${formatAbbreviatedPesos(axisMax * fraction)}`}
          </AppText>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
        <View style={styles.grid}>
          {GRID_FRACTIONS.map(fraction => (
            <View key={fraction} style={styles.gridLine} />
          ))}
        </View>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Suspense>
            <BarCanvas
              width={plotWidth}
              height={PLOT_HEIGHT}
              fractions={bars.map(bar => bar.feeCentavos / axisMax)}
              selectedIndex={selectedIndex}
            />
          </Suspense>
        </View>
        <View style={[StyleSheet.absoluteFill, styles.touchTargets]}>
          {bars.map(renderTouchTarget)}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  chart: {flexDirection: 'row', gap: SPACING.sm},
  valueAxis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    justifyContent: 'space-between',
  },
  axisLabel: {fontFamily: FONTS.regular},
  plot: {
    flex: 1,
    height: PLOT_HEIGHT + SPACING.xs + LABEL_HEIGHT,
    marginTop: LABEL_HEIGHT / 2,
  },
  grid: {height: PLOT_HEIGHT + 1, justifyContent: 'space-between'},
  gridLine: {height: 1, backgroundColor: colors.divider},
  touchTargets: {flexDirection: 'row'},
  touchTarget: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  barLabel: {width: 32},
}));
