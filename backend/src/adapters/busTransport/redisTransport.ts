import type { Redis } from 'ioredis';
import type { Logger } from '../../logger';
import type { BusListener, BusTransport } from './busTransport';

export class RedisTransport implements BusTransport {
  private readonly subscriber: Redis;
  private readonly channelName: string;

  constructor(
    private readonly publisher: Redis,
    private readonly logger: Logger,
  ) {
    this.subscriber = publisher.duplicate({ autoResubscribe: false });
    this.subscriber.on('error', error => logger.warn('Event bus connection failed', { error }));
    // The subscriber sends no commands, so it cannot detect that Redis has stopped answering.
    publisher.on('close', () => {
      if (this.subscriber.status === 'ready') this.subscriber.disconnect(true);
    });
    // Redis channels ignore the database number, which separates deployments on one server.
    this.channelName = `afterglow:events:${publisher.options.db}`;
  }

  get isConnected(): boolean {
    return this.publisher.status === 'ready' && this.subscriber.status === 'ready';
  }

  async listen(listener: BusListener): Promise<void> {
    this.subscriber.on('message', (_channelName, text) => listener.onMessage(text));
    await this.subscriber.connect();
    await this.subscriber.subscribe(this.channelName);
    this.subscriber.on('ready', () => {
      this.subscriber.subscribe(this.channelName).then(listener.onReconnect, (error: unknown) => {
        this.logger.warn('Event bus resubscription failed', { error });
        this.subscriber.disconnect(true);
      });
    });
  }

  async send(text: string): Promise<void> {
    await this.publisher.publish(this.channelName, text);
  }

  async close(): Promise<void> {
    this.subscriber.disconnect();
  }
}
