import { fileURLToPath } from 'node:url';
import type { StreamGrant } from '@afterglow/contract/streaming';
import type { Browser, Page } from '@playwright/test';
import { build } from 'esbuild';
import { waitUntil } from '../waitUntil';
import type { ImpairedLink } from './impairedLink';

const CANDIDATE_PORT_PATTERN = /\d+(?= typ host)/g;

let scriptPromise: Promise<string> | undefined;

async function buildScript(): Promise<string> {
  const entryPath = fileURLToPath(new URL('streamPage.entry.ts', import.meta.url));
  const { outputFiles } = await build({ entryPoints: [entryPath], bundle: true, write: false });
  return outputFiles[0].text;
}

export interface StreamPageOptions {
  /** Any loopback URL that answers. It gives the page a secure context. */
  pageUrl: string;
  requestGrant(): Promise<StreamGrant | null>;
  /** Carries the page's media. */
  link?: ImpairedLink;
}

/** A Chromium page that runs one publisher or player of the app's stream client. */
export class StreamPage {
  private constructor(readonly page: Page) {}

  static async open(
    browser: Browser,
    { pageUrl, requestGrant, link }: StreamPageOptions,
  ): Promise<StreamPage> {
    const page = await browser.newPage({ bypassCSP: true, viewport: { width: 200, height: 200 } });
    await page.exposeFunction('requestGrant', requestGrant);
    if (link) {
      await page.exposeFunction('rerouteAnswer', async (sdp: string) => {
        const port = await link.forwardTo(Number(sdp.match(CANDIDATE_PORT_PATTERN)[0]));
        return sdp.replace(CANDIDATE_PORT_PATTERN, String(port));
      });
    }
    await page.goto(pageUrl);
    await page.addScriptTag({ content: await (scriptPromise ??= buildScript()) });
    return new StreamPage(page);
  }

  async publish(options = {}): Promise<this> {
    await this.callPage('publish', options);
    await this.waitForEvent('state', { value: 'connected' });
    return this;
  }

  async play(options = {}): Promise<this> {
    await this.callPage('play', options);
    return this;
  }

  closeClient(): Promise<void> {
    return this.callPage('closeClient');
  }

  listEvents(type: string, sinceMs = 0): Promise<{ value; atMs: number }[]> {
    return this.callPage('listEvents', { type, sinceMs });
  }

  async listValues(type: string, sinceMs = 0) {
    return (await this.listEvents(type, sinceMs)).map(event => event.value);
  }

  /** Without `value`, any event of `type` matches. */
  waitForEvent(type: string, { value = undefined, sinceMs = 0 } = {}) {
    return waitUntil(async () =>
      (await this.listEvents(type, sinceMs)).find(event => event.value === (value ?? event.value)),
    );
  }

  async listStats(type: string, kind?: string) {
    return (await this.callPage('listStats')).filter(
      stats => stats.type === type && stats.kind === kind,
    );
  }

  private callPage(method: string, argument?: object) {
    return this.page.evaluate(([name, value]) => window.streamPage[name](value), [
      method,
      argument,
    ] as const);
  }
}
