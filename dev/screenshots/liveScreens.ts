import { liveRoutes, type LiveSetup } from '@afterglow/contract/live';
import { sendGift } from '../../test/support/coins';
import { startLive } from '../../test/support/live';
import { PERSON_KEYS, type PersonKey } from '../server/sampleData/content/people';
import { captureScreen, waitForVideo } from './capture';
import type { SampleApp } from './sampleApp';

const VIEWER_KEY = 'kenji';

/** The host publishes from one phone, the viewer watches on another, and the rest join by socket. */
async function openRoom(
  { users, openPhone }: SampleApp,
  hostKey: PersonKey,
  setup: Partial<LiveSetup>,
) {
  const live = await startLive(users[hostKey], setup);
  const channels = Object.fromEntries(
    await Promise.all(PERSON_KEYS.map(async key => [key, await users[key].join(live.topic)])),
  );
  const hostPhone = await openPhone({ user: users[hostKey] });
  await hostPhone.page.getByRole('button', { name: 'Resume', exact: true }).click();
  const { page } = await openPhone({ user: users[VIEWER_KEY], link: `/l/${live.id}` });
  await page.getByRole('textbox', { name: 'Comment' }).waitFor();

  async function sendComments(comments: [author: PersonKey, text: string][]): Promise<void> {
    for (const [author, text] of comments) {
      await channels[author].push('live:comment', { text });
      await page.getByText(text).waitFor();
    }
  }
  return { live, page, channels, sendComments };
}

export async function captureVideoLive(app: SampleApp): Promise<Buffer> {
  const { live, page, channels, sendComments } = await openRoom(app, 'rafa', {
    title: 'Sunset from the boat',
    mode: 'video',
  });
  await waitForVideo(page);
  await sendComments([
    ['imani', 'That sky can’t be real'],
    ['margaux', 'Magnifique !'],
    ['wren', 'follow that boat'],
  ]);
  await channels.noor.push('live:reaction', { kind: 'heart', count: 6 });
  await sendGift(app.users.solveig, live, 'lantern');
  await page.getByTestId('gift-overlay').waitFor();
  return captureScreen(page);
}

export async function captureAudioRoom(app: SampleApp): Promise<Buffer> {
  const { live, page, sendComments } = await openRoom(app, 'teo', {
    title: 'Demo night: bring 30 seconds',
    mode: 'audio',
  });
  const { imani, noor, rafa, wren, solveig, margaux } = app.users;
  for (const speaker of [imani, noor, rafa, wren, solveig]) await live.addSpeaker(speaker);
  await rafa.call(liveRoutes.setSelfMuted, { ...live.request, body: { isSelfMuted: true } });
  await margaux.call(liveRoutes.raiseHand, live.request);
  await page.getByTestId('speaking-ring-0').waitFor();
  await sendComments([
    ['odile', 'Play the second one again, please.'],
    ['dex', 'Keep the kalimba. Cut nothing.'],
    ['margaux', 'J’ai des frissons'],
  ]);
  return captureScreen(page);
}
