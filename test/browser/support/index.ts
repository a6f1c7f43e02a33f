import { test as baseTest, expect } from '@playwright/test';
import type { TestServer, TestServerOptions } from '../../support';
import { createPhone, type Phone, type PhoneOptions } from './phone';
import { startWebServer } from './webBuild';

interface Fixtures {
  serverOptions: TestServerOptions;
  /** Each test has its own server, database and clock. */
  server: TestServer;
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startWebServer(serverOptions);
    await use(server);
    await server.stop();
  },

  async openPhone({ browser, server }, use) {
    const phones: Phone[] = [];
    await use(async options => {
      const phone = await createPhone(browser, server.url, options);
      phones.push(phone);
      return phone;
    });
    const uncaughtErrors = phones.flatMap(phone => phone.errors);
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
export type { Phone };
