import {
  consoleRoutes,
  MAX_OVERVIEW_DAYS,
  type Overview,
  type OverviewDay,
} from '@afterglow/contract/moderation';
import { lazy, Suspense, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useRouteQuery } from '../../api/hooks';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Table, type Column } from '../../components/Table';
import { useUrlFilters } from '../../components/useUrlFilters';
import { formatDuration, formatNumber } from '../../format';
import { formatDay, formatMetric, getPeriodValue, METRICS, type Metric } from './metrics';

// The chart library is as large as the rest of the console, and only this page needs it.
const MetricChart = lazy(async () => ({ default: (await import('./MetricChart')).MetricChart }));

const PERIOD_OPTIONS = [7, 30, MAX_OVERVIEW_DAYS].map(dayCount => ({
  value: String(dayCount),
  label: `${dayCount} days`,
}));
const VALUE_CLASS_NAME = 'mr-1 font-display text-2xl font-extrabold tracking-tight text-foreground';

const DAY_COLUMNS: Column<OverviewDay>[] = [
  { header: 'Day', renderCell: day => formatDay(day.date) },
  ...METRICS.map(metric => ({
    header: metric.label,
    renderCell: (day: OverviewDay) => formatMetric(metric, day[metric.key]),
    isRightAligned: true,
  })),
];

function CurrentTotals({ overview }: { overview: Overview }): ReactElement {
  const { openCaseCount, urgentCaseCount, longestWaitSeconds, memberCount, suspendedMemberCount } =
    overview;
  const totals = [
    {
      label: 'Open cases',
      value: formatNumber(openCaseCount),
      caption: `of which ${formatNumber(urgentCaseCount)} urgent`,
      path: '/queue',
    },
    {
      label: 'Longest wait',
      value: longestWaitSeconds === null ? '–' : formatDuration(longestWaitSeconds),
      caption: 'among open cases',
      path: '/queue',
    },
    {
      label: 'Members',
      value: formatNumber(memberCount),
      caption: `and ${formatNumber(suspendedMemberCount)} suspended`,
      path: '/people',
    },
    {
      label: 'Live now',
      value: formatNumber(overview.runningLiveCount),
      caption: 'audio and video',
      path: '/lives',
    },
  ];
  return (
    <div className="grid gap-3 sm:grid-cols-2 xl:grid-cols-4">
      {totals.map(({ label, value, caption, path }) => (
        <Link
          key={label}
          to={path}
          className="card grid gap-1 px-5 py-4 transition-colors hover:bg-surface"
        >
          <span className="font-medium text-secondary">{label}</span>
          <span className="text-xs text-muted">
            <span className={VALUE_CLASS_NAME}>{value}</span> {caption}
          </span>
        </Link>
      ))}
    </div>
  );
}

function MetricCard({ metric, overview }: { metric: Metric; overview: Overview }): ReactElement {
  return (
    <figure className="card min-w-0 px-5 py-4">
      <figcaption className="grid gap-1">
        <span className="font-medium text-secondary">{metric.label}</span>
        <span className="text-xs text-muted">
          <span className={VALUE_CLASS_NAME}>
            {formatMetric(metric, getPeriodValue(metric, overview))}
          </span>{' '}
          {metric.caption}
        </span>
      </figcaption>
      <div className="-ml-2 mt-3 h-40">
        <Suspense>
          <MetricChart metric={metric} days={overview.days} />
        </Suspense>
      </div>
    </figure>
  );
}

export function OverviewPage(): ReactElement {
  const [filters, setFilter] = useUrlFilters(consoleRoutes.getOverview.query);
  const query = useRouteQuery(
    consoleRoutes.getOverview,
    { query: filters },
    { shouldKeepPrevious: true },
  );
  return (
    <Page
      title="Overview"
      controls={
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={String(filters.dayCount)}
          onChange={value => setFilter('dayCount', value)}
        />
      }
    >
      <QueryView query={query}>
        {overview => (
          <div className="flex flex-col gap-6 p-6">
            <Section title="Right now">
              <CurrentTotals overview={overview} />
            </Section>
            <Section title={`Last ${overview.days.length} days (UTC)`}>
              <div className="grid grid-cols-1 gap-3 md:grid-cols-2 xl:grid-cols-3">
                {METRICS.map(metric => (
                  <MetricCard key={metric.key} metric={metric} overview={overview} />
                ))}
              </div>
            </Section>
            <details>
              <summary className="w-fit cursor-pointer rounded py-1 font-medium text-secondary">
                Show as a table
              </summary>
              <Table
                label="Daily figures"
                columns={DAY_COLUMNS}
                rows={overview.days.toReversed().map(day => ({ ...day, id: day.date }))}
              />
            </details>
          </div>
        )}
      </QueryView>
    </Page>
  );
}
