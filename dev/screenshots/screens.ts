import { companionRoutes } from '@afterglow/contract/companion';
import { openHubChat } from '../../test/browser/support/chat';
import { HUBS } from '../server/sampleData/content/conversations';
import { captureScreen, waitForVideo } from './capture';
import type { SampleApp } from './sampleApp';

export async function captureHome({ users, openPhone }: SampleApp): Promise<Buffer> {
  const { page } = await openPhone({ user: users.imani });
  await page.getByText('Up at four for this').waitFor();
  return captureScreen(page);
}

export async function captureReel({ users, openPhone }: SampleApp): Promise<Buffer> {
  const { page } = await openPhone({ user: users.imani, link: `/u/${users.imani.handle}` });
  await page
    .getByLabel(/My first animation/)
    .last()
    .click();
  await waitForVideo(page);
  return captureScreen(page);
}

export async function captureHubChat({ users, openPhone }: SampleApp): Promise<Buffer> {
  const { page } = await openPhone({ user: users.imani });
  await openHubChat(page, HUBS[0].fields.name);
  await page.getByTestId('message').getByText('backing vocals').waitFor();
  return captureScreen(page);
}

export async function captureCompanion({ users, openPhone }: SampleApp): Promise<Buffer> {
  await users.imani.call(companionRoutes.sendMessage, {
    body: { text: 'Print fair on Saturday and nothing is ready', mood: 'stressed' },
  });
  await users.imani.call(companionRoutes.sendMessage, {
    body: { text: 'A reel to tell people about it. Any ideas?' },
  });
  const { page } = await openPhone({ user: users.imani });
  await page.getByRole('button', { name: /Wisp/ }).click();
  await page.getByText('Three you could make today').waitFor();
  return captureScreen(page);
}
