import { collectDefaultMetrics, Gauge } from 'prom-client';
import type { ServerContext } from './context';
import { sql, type Database } from './db';
import { listenHttp } from './http';

interface GaugeDefinition {
  name: string;
  help: string;
  /** Returns one value, or one for each value of the `state` label. */
  read(context: ServerContext): Promise<GaugeReading> | GaugeReading;
}

type GaugeReading = number | Record<string, number>;

const IS_JOB_PENDING = sql`locked_at IS NULL AND attempts < max_attempts`;

function countJobsByState(db: Database): Promise<Record<string, number>> {
  return db.queryOne(sql`
    SELECT count(*) FILTER (WHERE ${IS_JOB_PENDING} AND run_at <= now()) AS due,
      count(*) FILTER (WHERE ${IS_JOB_PENDING} AND run_at > now()) AS delayed,
      count(locked_at) AS running,
      count(*) FILTER (WHERE locked_at IS NULL AND attempts >= max_attempts) AS failed
    FROM graphile_worker.jobs`);
}

async function getLongestJobWaitSeconds(db: Database): Promise<number> {
  const { waitSeconds } = await db.queryOne<{ waitSeconds: number }>(sql`
    SELECT coalesce(extract(epoch FROM now() - min(run_at)), 0)::float8 AS wait_seconds
    FROM graphile_worker.jobs WHERE ${IS_JOB_PENDING} AND run_at <= now()`);
  return waitSeconds;
}

const GAUGES: GaugeDefinition[] = [
  {
    name: 'afterglow_socket_connections',
    help: 'Open WebSocket connections.',
    read: ({ sockets }) => sockets.countConnections(),
  },
  {
    name: 'afterglow_database_connections',
    help: 'Connections of the query pool.',
    read: ({ db: { pool } }) => ({ busy: pool.totalCount - pool.idleCount, idle: pool.idleCount }),
  },
  {
    name: 'afterglow_database_waiting_queries',
    help: 'Queries that wait for a connection of the pool.',
    read: ({ db }) => db.pool.waitingCount,
  },
  {
    name: 'afterglow_jobs',
    help: 'Jobs in the queue that all processes share.',
    read: ({ db }) => countJobsByState(db),
  },
  {
    name: 'afterglow_job_longest_wait_seconds',
    help: 'How long the oldest due job has waited for a worker.',
    read: ({ db }) => getLongestJobWaitSeconds(db),
  },
];

function registerGauge(context: ServerContext, { name, help, read }: GaugeDefinition): void {
  new Gauge({
    name,
    help,
    labelNames: ['state'],
    registers: [context.metrics],
    async collect() {
      try {
        const reading = await read(context);
        if (typeof reading === 'number') this.set(reading);
        else for (const [state, value] of Object.entries(reading)) this.set({ state }, value);
      } catch (error) {
        // The other metrics stay available during a database outage.
        this.reset();
        context.logger.warn('Metric collection failed', { name, error });
      }
    },
  });
}

/** Metrics have their own listener, so that the public origin never exposes them. */
export async function serveMetrics(context: ServerContext): Promise<void> {
  const { settings, metrics } = context;
  if (!settings.METRICS_PORT) return;
  collectDefaultMetrics({ register: metrics });
  for (const gauge of GAUGES) registerGauge(context, gauge);

  const httpServer = await listenHttp(settings.METRICS_HOST, settings.METRICS_PORT, 'METRICS_PORT');
  httpServer.on('request', (_request, response) => {
    metrics.metrics().then(
      text => response.setHeader('Content-Type', metrics.contentType).end(text),
      () => response.writeHead(500).end(),
    );
  });
}
