import dayjs from 'dayjs';

import {EmptyState} from '../../components/feedback/EmptyState';
import {RenderErrorBoundary} from '../../components/feedback/RenderErrorBoundary';
import {AppButton} from '../../components/inputs/AppButton';
import {Card} from '../../components/layout/Card';
import {useToday} from '../../context/TodayProvider';
import {formatShortDate} from '../../domain/dateText';
import {containsInstant, type TimeRange} from '../../domain/period';
import {formatCount} from '../../domain/text';
import {BarChart, type BarChartProps} from './BarChart';

function formatChartTitle(
  {unit, bars}: BarChartProps,
  today: TimeRange,
): string {
  const lastBar = bars.at(-1) ?? today;
  const duration = formatCount(bars.length, unit);
  if (containsInstant(lastBar, today.startMs)) {
    return `Last ${duration}`;
  }
  const lastPeriod =
    unit === 'day'
      ? formatShortDate(lastBar.startMs, today)
      : dayjs(lastBar.startMs).format('MMM YYYY');
  return `${duration} to ${lastPeriod}`;
}

function renderChartError(_error: Error, resetError: () => void) {
  return (
    <EmptyState
      icon="bar-chart"
      tone="error"
      title="Could not draw the chart"
      message="The totals on this screen are still correct.">
      <AppButton variant="outline" label="Retry" onPress={resetError} />
    </EmptyState>
  );
}

export function ChartCard(chartProps: BarChartProps) {
  const today = useToday();
  return (
    <Card title={formatChartTitle(chartProps, today)}>
      <RenderErrorBoundary renderFallback={renderChartError}>
        <BarChart {...chartProps} />
      </RenderErrorBoundary>
    </Card>
  );
}
