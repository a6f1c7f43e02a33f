import type { Locator, Page } from '@playwright/test';

export async function openHubChat(page: Page, hubName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Hubs' }).click();
  await page.getByRole('button', { name: new RegExp(`^${hubName},`) }).click();
  await getComposer(page).waitFor();
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

function getMessageBody(page: Page, text: string): Locator {
  return page.getByTestId('message-body').filter({ has: page.getByText(text, { exact: true }) });
}

export function getMessage(page: Page, text: string): Locator {
  return page.getByTestId('message').filter({ has: getMessageBody(page, text) });
}

/** Long-presses a message and returns its menu. */
export async function openMessageMenu(page: Page, text: string): Promise<Locator> {
  const menu = page.getByRole('dialog');
  await menu.waitFor({ state: 'detached' });
  await getMessageBody(page, text).hover();
  await page.mouse.down();
  await menu.waitFor();
  await page.mouse.up();
  return menu;
}

/** Top to bottom. The list recycles its rows, so their DOM order is not their order on screen. */
export function listDisplayedMessages(page: Page): Promise<string[]> {
  return page
    .getByTestId('message-body')
    .evaluateAll(elements =>
      elements
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map(element => element.textContent),
    );
}
