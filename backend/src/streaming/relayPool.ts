import { setTimeout as sleep } from 'node:timers/promises';
import type { Settings } from '../config';
import { AppError } from '../errors';
import type { Logger } from '../logger';
import type { RelayLoad } from '../relay/protocol';
import { ChildRelay } from './childRelay';
import type { RelayClient } from './relayClient';

// A dead machine must not delay the choice among the standalone relays that answer.
const STANDALONE_LOAD_TIMEOUT_MS = 1000;
const CHILD_EXIT_DELAY_MS = 1000;

type Candidate = RelayLoad & { getUrl(): Promise<string> | string };

function createChildEnvironment(
  settings: Settings,
  secret: string,
  processIndex: number,
): NodeJS.ProcessEnv {
  const publicHost = new URL(settings.PUBLIC_URL).hostname.replace(/^\[|\]$/g, '');
  return {
    RELAY_PUBLIC_ADDRESS: settings.RELAY_PUBLIC_ADDRESS.join(',') || publicHost,
    RELAY_UDP_PORT: String(settings.RELAY_UDP_PORT ?? ''),
    RELAY_CONTROL_HOST: settings.RELAY_CONTROL_HOST,
    RELAY_CONTROL_PORT: '0',
    RELAY_MAX_VIEWERS: String(settings.RELAY_MAX_VIEWERS),
    RELAY_PROCESS_INDEX: String(processIndex),
    RELAY_SECRET: secret,
  };
}

/** The relays on which this server places rooms: those in RELAY_URLS, or else its own children. */
export class RelayPool {
  private readonly standaloneUrls: string[];
  private readonly children: ChildRelay[];

  constructor(
    settings: Settings,
    secret: string,
    private readonly client: RelayClient,
    private readonly logger: Logger,
  ) {
    this.standaloneUrls = settings.RELAY_URLS;
    this.children = Array.from(
      { length: this.standaloneUrls.length > 0 ? 0 : settings.RELAY_PROCESS_COUNT },
      (_, index) => new ChildRelay(createChildEnvironment(settings, secret, index), client, logger),
    );
  }

  warmUp(): void {
    this.children[0]?.startInBackground();
  }

  /** Returns the URL of the least loaded relay that answers. */
  async selectRelay(): Promise<string> {
    const results = await Promise.allSettled([
      ...this.standaloneUrls.map(url => this.queryCandidate(url, STANDALONE_LOAD_TIMEOUT_MS)),
      ...this.children.map(child => this.queryChildCandidate(child)),
    ]);
    const candidates: Candidate[] = [];
    for (const result of results) {
      if (result.status === 'fulfilled') candidates.push(result.value);
      else this.logger.warn('Relay is unavailable', { error: result.reason });
    }
    const [leastLoaded] = candidates.sort(
      (a, b) => Number(a.isOverloaded) - Number(b.isOverloaded) || a.sessionCount - b.sessionCount,
    );
    if (!leastLoaded)
      throw new AppError('service_unavailable', { message: 'No relay is available.' });
    return leastLoaded.getUrl();
  }

  async close(): Promise<void> {
    await Promise.all(this.children.map(child => child.close()));
  }

  private async queryCandidate(url: string, timeoutMs?: number): Promise<Candidate> {
    return { ...(await this.client.sendCommand(url, 'getLoad', {}, timeoutMs)), getUrl: () => url };
  }

  private async queryChildCandidate(child: ChildRelay): Promise<Candidate> {
    if (!child.isStarted)
      return { sessionCount: 0, isOverloaded: false, getUrl: () => child.start() };
    return this.queryCandidate(await child.start()).catch(async () => {
      // A crashed child closes its sockets a moment before its exit triggers the restart.
      await sleep(CHILD_EXIT_DELAY_MS);
      return this.queryCandidate(await child.start());
    });
  }
}
