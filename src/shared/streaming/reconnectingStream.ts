import type { StreamGrant } from '@afterglow/contract/streaming';
import { waitForDelay } from '../timers';
import { getSignalingErrorCode } from './signaling';
import { type AttachMedia, StreamSession } from './streamSession';
import type { StreamOptions, StreamState } from './types';

const MIN_RETRY_DELAY_MS = 200;
const MAX_RETRY_DELAY_MS = 3000;
const FULL_RETRY_DELAY_MS = 8000;

/** Keeps one session alive, opening a new one with a fresh grant whenever it is lost. */
export class ReconnectingStream {
  private state: StreamState = 'connecting';
  private session: StreamSession | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isStopped = false;

  constructor(
    private readonly options: StreamOptions,
    private readonly attachMedia: AttachMedia,
  ) {
    void this.run();
  }

  close(): void {
    this.isStopped = true;
    void this.session?.close();
  }

  private async run(): Promise<void> {
    await this.runAttempt(this.options.initialGrant);
    while (!this.isStopped) {
      const delayMs = this.state === 'full' ? FULL_RETRY_DELAY_MS : this.retryDelayMs;
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      // Jitter spreads the reconnects of a whole room.
      await waitForDelay(delayMs * (0.5 + Math.random()));
      if (!this.isStopped) await this.runAttempt(undefined);
    }
  }

  private async runAttempt(knownGrant: StreamGrant | undefined): Promise<void> {
    try {
      const grant = knownGrant ?? (await this.options.requestGrant());
      if (!grant) this.stop('closed');
      else if (!this.isStopped) await this.runSession(grant);
    } catch (error) {
      const code = getSignalingErrorCode(error);
      if (code === 'invalid_offer') this.stop('unsupported');
      else this.setState(code === 'room_full' ? 'full' : 'reconnecting');
    }
    // Without this check, two devices of one host would replace each other forever.
    if ((await this.session?.close())?.wasReplaced) this.stop('replaced');
  }

  private async runSession(grant: StreamGrant): Promise<void> {
    this.session = new StreamSession(this.options.rtc, grant);
    await this.session.run(this.attachMedia, isFlowing => {
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      this.setState(isFlowing ? 'connected' : 'reconnecting');
    });
    this.setState('reconnecting');
  }

  private setState(state: StreamState): void {
    if (this.isStopped || state === this.state) return;
    this.state = state;
    this.options.onStateChange(state);
  }

  private stop(finalState: StreamState): void {
    this.setState(finalState);
    this.isStopped = true;
  }
}
