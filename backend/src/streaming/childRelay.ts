import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { forkEntryPoint } from '../entryPoints';
import type { Logger } from '../logger';
import type { RelayReadyMessage } from '../relay/protocol';
import type { RelayClient } from './relayClient';

const HEALTH_CHECK_INTERVAL_MS = 5000;
const HEALTH_CHECK_TIMEOUT_MS = 15_000;

/** A relay process that starts on first use, and is restarted when it exits or stops answering. */
export class ChildRelay {
  private running: { child: ChildProcess; controlUrl: Promise<string> } | undefined;
  private isClosed = false;

  constructor(
    private readonly environment: NodeJS.ProcessEnv,
    private readonly client: RelayClient,
    private readonly logger: Logger,
  ) {}

  get isStarted(): boolean {
    return this.running !== undefined;
  }

  /** Resolves with the control URL once the process listens. */
  async start(): Promise<string> {
    if (this.isClosed) throw new Error('The child relay is closed.');
    if (!this.running) {
      const child = forkEntryPoint('relay/relay', { env: this.environment });
      this.running = { child, controlUrl: this.supervise(child) };
    }
    return this.running.controlUrl;
  }

  startInBackground(): void {
    this.start().catch((error: unknown) => {
      if (!this.isClosed) this.logger.error('Relay failed to start', { error });
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    const child = this.running?.child;
    // A relay holds nothing to save, and SIGKILL also ends one that hangs.
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  private supervise(child: ChildProcess): Promise<string> {
    return new Promise((resolve, reject) => {
      let healthCheckTimer: NodeJS.Timeout | undefined;
      child.once('message', ({ controlUrl }: RelayReadyMessage) => {
        healthCheckTimer = setInterval(() => {
          this.client
            .sendCommand(controlUrl, 'getLoad', {}, HEALTH_CHECK_TIMEOUT_MS)
            .catch(() => child.kill('SIGKILL'));
        }, HEALTH_CHECK_INTERVAL_MS);
        resolve(controlUrl);
      });
      child.on('error', error => {
        this.running = undefined;
        reject(error);
      });
      child.once('exit', (exitCode, signal) => {
        clearInterval(healthCheckTimer);
        this.running = undefined;
        reject(new Error(`The relay exited with ${signal ?? exitCode} before it was ready.`));
        // A failed start is retried on the next use, so that a bad setting causes no restart loop.
        const hasCrashed = healthCheckTimer !== undefined && exitCode !== 0 && !this.isClosed;
        if (!hasCrashed) return;
        this.logger.warn('Relay exited and is being restarted', { exitCode, signal });
        this.startInBackground();
      });
    });
  }
}
