import { randomUUID } from 'node:crypto';
import { expect, test as baseTest } from '@playwright/test';
import { StreamingServer } from '../../backend/test/relay/support/streamingServer';
import { ImpairedLink } from '../support/streaming/impairedLink';
import { StreamPage } from '../support/streaming/streamPage';

const camera = { width: 640, height: 360 };

const test = baseTest.extend({
  async streaming({ browser }, use) {
    const server = await new StreamingServer().start();
    const link = new ImpairedLink();
    const pages: StreamPage[] = [];
    async function openPage(room, role, { seat = 0, isImpaired = false } = {}) {
      const userId = randomUUID();
      const requestGrant = () => room.issueGrant(role, { userId, seat });
      pages.push(
        await StreamPage.open(browser, {
          pageUrl: server.url,
          requestGrant,
          link: isImpaired ? link : undefined,
        }),
      );
      return pages.at(-1);
    }
    await use({ server, link, openPage });
    await Promise.all(pages.map(({ page }) => page.close()));
    link.close();
    await server.stop();
  },
});

test('the picture returns by itself after the relay is killed', async ({
  streaming: { server, openPage },
}) => {
  const room = server.createRoom('video');
  await (await openPage(room, 'publisher')).publish({ camera });
  const viewer = await (await openPage(room, 'viewer')).play();
  await viewer.waitForEvent('state', { value: 'connected' });

  const killedAtMs = Date.now();
  process.kill((await room.getRelayLoad()).pid, 'SIGKILL');

  const { atMs } = await viewer.waitForEvent('state', {
    value: 'reconnecting',
    sinceMs: killedAtMs,
  });
  await expect.poll(async () => (await viewer.listEvents('frame', atMs)).length).toBeGreaterThan(5);
});

test('a viewer decodes the small video after heavy loss', async ({
  streaming: { server, link, openPage },
}) => {
  const room = server.createRoom('video');
  await (await openPage(room, 'publisher')).publish({ camera });
  const viewer = await (await openPage(room, 'viewer', { isImpaired: true })).play();
  await viewer.waitForEvent('frame');

  link.impairment = { lossRatio: 0.35 };

  await expect
    .poll(async () => (await viewer.listValues('frame')).at(-1))
    .toBeLessThanOrEqual(camera.height / 3);
});

test('a listener is told which seat is speaking', async ({ streaming: { server, openPage } }) => {
  const room = server.createRoom('audio');
  const listener = await (await openPage(room, 'viewer')).play({ mode: 'audio' });

  await (await openPage(room, 'publisher', { seat: 8 })).publish({ mode: 'audio' });

  expect((await listener.waitForEvent('speakingSeats')).value).toBe('8');
});
