import type { Locator, Page } from '@playwright/test';

export function getButton(parent: Page | Locator, name: string | RegExp): Locator {
  return parent.getByRole('button', { name, exact: true });
}
