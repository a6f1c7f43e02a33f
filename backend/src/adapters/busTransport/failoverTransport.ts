import type { BusListener, BusTransport } from './busTransport';
import type { RedisTransport } from './redisTransport';

const FAILOVER_REQUEST = 'failover';
const FAILOVER_REQUEST_INTERVAL_MS = 250;
const FAILOVER_LEASE_MS = 5000;

/**
 * Sends through `primary`, and through `standby` while any process is disconnected from `primary`.
 * That process keeps requesting the failover through `standby`, on which every process listens.
 * The two messages on either side of a switch can arrive in either order.
 */
export class FailoverTransport implements BusTransport {
  private failoverEndsAtMs = 0;
  private hasRequestedFailover = false;
  private isClosed = false;
  private checkTimer?: NodeJS.Timeout;

  constructor(
    private readonly primary: RedisTransport,
    private readonly standby: BusTransport,
  ) {}

  async listen(listener: BusListener): Promise<void> {
    await this.primary.listen(listener);
    await this.standby.listen({
      onMessage: text => {
        if (text === FAILOVER_REQUEST) this.extendFailover(FAILOVER_LEASE_MS);
        else listener.onMessage(text);
      },
      onReconnect: () => {
        this.extendFailover(FAILOVER_LEASE_MS);
        listener.onReconnect();
      },
    });
    // A failover may be in progress whose next request has not arrived yet.
    this.extendFailover(2 * FAILOVER_REQUEST_INTERVAL_MS);
    await this.checkPrimary(listener);
  }

  /** A failed send is not repeated on the other transport, because it may have been delivered. */
  send(text: string): Promise<void> {
    const isFailoverActive = !this.primary.isConnected || performance.now() < this.failoverEndsAtMs;
    return (isFailoverActive ? this.standby : this.primary).send(text);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.checkTimer);
    await Promise.all([this.primary.close(), this.standby.close()]);
  }

  private extendFailover(durationMs: number): void {
    this.failoverEndsAtMs = Math.max(this.failoverEndsAtMs, performance.now() + durationMs);
  }

  /** Returns false if `standby` is down too, which it logs itself. */
  private requestFailover(): Promise<boolean> {
    return this.standby.send(FAILOVER_REQUEST).then(
      () => true,
      () => false,
    );
  }

  private async checkPrimary(listener: BusListener): Promise<void> {
    const isFailoverRequested = !this.primary.isConnected && (await this.requestFailover());
    if (this.isClosed) return;
    // Messages sent between the disconnection and the first request were missed.
    if (isFailoverRequested && !this.hasRequestedFailover) listener.onReconnect();
    this.hasRequestedFailover = isFailoverRequested;
    this.checkTimer = setTimeout(
      () => void this.checkPrimary(listener),
      FAILOVER_REQUEST_INTERVAL_MS,
    );
  }
}
