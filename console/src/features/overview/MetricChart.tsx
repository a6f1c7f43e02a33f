import type { OverviewDay } from '@afterglow/contract/moderation';
import type { ReactElement } from 'react';
import {
  Bar,
  CartesianGrid,
  ComposedChart,
  Line,
  ResponsiveContainer,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import { colors } from '../../../../src/shared/theme';
import { formatDay, formatMetric, type Metric } from './metrics';

const AXIS_PROPS = { axisLine: false, tickLine: false, tick: { fill: colors.muted, fontSize: 11 } };
const TOOLTIP_STYLE = { background: colors.surfaceHighest, border: 0, borderRadius: 8 };

export function MetricChart({
  metric,
  days,
}: {
  metric: Metric;
  days: OverviewDay[];
}): ReactElement {
  const { key, label, color, isDuration } = metric;
  const seriesProps = { dataKey: key, name: label, isAnimationActive: false };
  const formatValue = (value: unknown): string => formatMetric(metric, Number(value));
  return (
    <ResponsiveContainer>
      <ComposedChart data={days} aria-label={`${label} by day`} margin={{ top: 8, right: 8 }}>
        <CartesianGrid vertical={false} stroke={colors.glass} />
        <XAxis {...AXIS_PROPS} dataKey="date" tickFormatter={formatDay} minTickGap={32} />
        <YAxis
          {...AXIS_PROPS}
          width={42}
          tickCount={4}
          allowDecimals={false}
          tickFormatter={formatValue}
        />
        <Tooltip
          isAnimationActive={false}
          separator=": "
          cursor={{ stroke: colors.outline }}
          contentStyle={TOOLTIP_STYLE}
          itemStyle={{ color: colors.foreground }}
          formatter={formatValue}
          labelFormatter={date => formatDay(String(date))}
        />
        {isDuration ? (
          <Line
            {...seriesProps}
            connectNulls
            stroke={color}
            strokeWidth={2}
            dot={{ r: 1.5, fill: color }}
          />
        ) : (
          <Bar {...seriesProps} fill={color} radius={[3, 3, 0, 0]} maxBarSize={24} />
        )}
      </ComposedChart>
    </ResponsiveContainer>
  );
}
