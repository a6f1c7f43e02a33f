import type { Locator, Page } from '@playwright/test';
import { getButton } from './locators';

export const toPhotoFile = (buffer: Buffer) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer,
});
export const toVideoFile = (buffer: Buffer) => ({
  name: 'video.mp4',
  mimeType: 'video/mp4',
  buffer,
});

export async function openComposer(page: Page, kindName: string): Promise<void> {
  await getButton(page, 'Create').click();
  await page.getByRole('dialog').getByRole('button', { name: kindName }).click();
}

export async function chooseFromLibrary(
  page: Page,
  files: ReturnType<typeof toPhotoFile>[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(files);
}

/** `whilePressed` runs between the press and the move. */
export async function dragHorizontally(
  target: Locator,
  distance: number,
  whilePressed?: () => Promise<unknown>,
): Promise<void> {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const { mouse } = target.page();
  await mouse.down();
  await whilePressed?.();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 6 });
  await mouse.up();
}
