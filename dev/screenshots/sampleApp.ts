import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../test/browser/support/chromium';
import { createPhone, type Phone, type PhoneOptions } from '../../test/browser/support/phone';
import { buildWebApps, startWebServer } from '../../test/browser/support/webBuild';
import type { TestServer, TestServerOptions, TestUser } from '../../test/support';
import { loadSampleData } from '../server/sampleData';
import { getSampleEmail } from '../server/sampleData/accounts';
import { PERSON_KEYS, type PersonKey } from '../server/sampleData/content/people';

const ACTION_TIMEOUT_MS = 60_000;

export interface SampleApp {
  server: TestServer;
  users: Record<PersonKey, TestUser>;
  openPhone(options?: PhoneOptions): Promise<Phone>;
  closePhones(): Promise<void>;
}

interface SampleAppOptions extends Pick<TestServerOptions, 'storage'> {
  chromiumArguments?: string[];
}

/** Runs `callback` with Chromium and a throwaway server that holds the sample data. */
export async function runWithSampleApp<Result>(
  callback: (app: SampleApp) => Promise<Result>,
  { chromiumArguments = [], storage }: SampleAppOptions = {},
): Promise<Result> {
  const { executablePath, args = [] } = getChromiumLaunchOptions();
  await buildWebApps();
  const server = await startWebServer({ storage, environment: { LOG_LEVEL: 'warn' } });
  try {
    await loadSampleData(server, new AbortController().signal);
    const userEntries = await Promise.all(
      PERSON_KEYS.map(async key => [key, await server.signIn(getSampleEmail(key))]),
    );
    const browser = await chromium.launch({
      executablePath,
      args: [...args, ...chromiumArguments],
    });
    return await callback({
      server,
      users: Object.fromEntries(userEntries),
      async openPhone(options) {
        const phone = await createPhone(browser, server.url, options);
        phone.page.setDefaultTimeout(ACTION_TIMEOUT_MS);
        return phone;
      },
      async closePhones() {
        await Promise.all(browser.contexts().map(context => context.close()));
      },
    }).finally(() => browser.close());
  } finally {
    await server.stop();
  }
}
