import pg from 'pg';
import type { Logger } from '../../logger';
import type { BusListener, BusTransport } from './busTransport';

const RECONNECT_DELAY_MS = 500;
const TIMEOUT_MS = 10_000;
// A NOTIFY payload must be shorter than 8,000 bytes.
const CHUNK_PATTERN = /.{1,7900}/g;

/** Each chunk is `<number of chunks that follow>:<base64>`. */
function splitIntoChunks(text: string): string[] {
  const parts = Buffer.from(text).toString('base64').match(CHUNK_PATTERN) ?? [];
  return parts.map((part, index) => `${parts.length - index - 1}:${part}`);
}

export class PostgresTransport implements BusTransport {
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
    private readonly channelName = 'afterglow_events',
  ) {}

  async listen(listener: BusListener): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: this.channelName,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: TIMEOUT_MS,
    });
    this.client = client;

    let receivedBase64 = '';
    client.on('notification', ({ payload = '' }) => {
      const [remainingCount, part] = payload.split(':');
      receivedBase64 += part;
      if (remainingCount !== '0') return;
      const text = Buffer.from(receivedBase64, 'base64').toString();
      receivedBase64 = '';
      listener.onMessage(text);
    });
    client.on('error', error => this.logger.warn('Event bus connection failed', { error }));
    client.once('end', () => this.scheduleReconnect(listener));

    try {
      await client.connect();
      await client.query(`LISTEN ${this.channelName}`);
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async send(text: string): Promise<void> {
    // PostgreSQL delivers the notifications of one statement together and in order.
    await this.client?.query({
      name: 'publish_events',
      text: `SELECT pg_notify('${this.channelName}', chunk) FROM unnest($1::text[]) AS chunk`,
      values: [splitIntoChunks(text)],
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
    this.client = undefined;
  }

  private scheduleReconnect(listener: BusListener): void {
    if (this.isClosed) return;
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => {
      this.listen(listener).then(listener.onReconnect, () => this.scheduleReconnect(listener));
    }, RECONNECT_DELAY_MS);
  }
}
