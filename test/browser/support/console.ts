import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createStaff } from '../../support/moderation';
import { expect } from './index';
import { test as postsTest } from './posts';

/** Adds a moderator's API client, and a desktop page that has the same cookie. */
export const test = postsTest.extend({
  staff: async ({ server }, use) => use(await createStaff(server, 'moderator@example.com')),

  async consolePage({ browser, server, staff }, use) {
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: { width: 1440, height: 900 },
    });
    const [name, value] = staff.headers.Cookie.split('=');
    await context.addCookies([{ name, value, url: server.url }]);
    const page = await context.newPage();
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await use(page);
    await context.close();
    expect(uncaughtErrors, 'uncaught errors in the console').toEqual([]);
  },
});

export async function expectNoAxeViolations(page: Page): Promise<void> {
  // Legacy mode avoids opening a page for each run. It skips cross-origin frames; there are none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
  expect.soft(descriptions, `axe violations at ${page.url()}`).toEqual([]);
}

/** Opens the dialog of the action called `buttonName`, and confirms it with its defaults. */
export async function confirmConsoleAction(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
