import type { Page } from '@playwright/test';

const TRANSITION_DURATION_MS = 1200;

export async function captureScreen(page: Page): Promise<Buffer> {
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  return page.screenshot();
}

export async function waitForVideo(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].some(
      video => !video.paused && video.currentTime > 0 && video.videoWidth > 0,
    ),
  );
}
