import { formatDate } from '@garbi/shared';
import type { DailyTotal } from '@garbi/shared/admin/overview';
import type { ReactNode } from 'react';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';

const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-text-secondary)', fontSize: 12 },
};
const TOOLTIP_STYLE = {
  border: 0,
  borderRadius: 'var(--radius-field)',
  backgroundColor: 'var(--color-inverse-surface)',
  color: 'var(--color-inverse-text-secondary)',
};

interface DailyChartProps {
  title: string;
  /** Oldest first; the last one is today's. */
  totals: DailyTotal[];
  metric: 'tripCount' | 'revenueCents';
  formatValue: (value: number) => string;
  formatTick: (value: number) => string;
}

export function DailyChart({ title, totals, metric, formatValue, formatTick }: DailyChartProps): ReactNode {
  const today = totals.at(-1);
  const bars = totals.map((total) => ({
    day: formatDate(total.date, 'dayMonth', 'en'),
    value: total[metric],
    fill: total === today ? 'var(--color-tertiary)' : 'var(--color-secondary)',
  }));
  const periodTotal = bars.reduce((sum, { value }) => sum + value, 0);

  return (
    <Card
      title={title}
      description={`${formatValue(periodTotal)} in the last ${totals.length} days`}
      actions={today && <Badge tone="warning" label={`${formatValue(today[metric])} today`} />}
    >
      <BarChart responsive width="100%" height={190} data={bars} aria-label={title} barCategoryGap="16%">
        <CartesianGrid vertical={false} stroke="var(--color-border)" />
        <XAxis dataKey="day" minTickGap={36} {...AXIS_PROPS} />
        <YAxis width="auto" allowDecimals={false} tickFormatter={formatTick} {...AXIS_PROPS} />
        <Tooltip
          cursor={{ fill: 'var(--color-surface)' }}
          contentStyle={TOOLTIP_STYLE}
          itemStyle={{ color: 'var(--color-inverse-text)', fontWeight: 600 }}
          formatter={(value) => [formatValue(Number(value))]}
        />
        <Bar dataKey="value" radius={[4, 4, 0, 0]} isAnimationActive={false} />
      </BarChart>
    </Card>
  );
}
