import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@afterglow/contract/accounts';
import { companionRoutes } from '@afterglow/contract/companion';
import express from 'express';
import { setUpTestServer, sql } from '../../../test/support';
import { createLanguageModel } from '../../src/adapters/languageModel';
import { drainHttpServer, listenHttp } from '../../src/http';

const CRISIS_TEXT = 'Everyone would be better off without me';
const HOUR_SECONDS = 3600;

function respondWith(content) {
  return response =>
    response.json({
      choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
    });
}

function respondWithError(response) {
  response.status(500).json({ error: { message: 'The model is not loaded.' } });
}

// A local server that speaks the OpenAI chat completions protocol.
let modelServer;
let model;
beforeAll(async () => {
  modelServer = await listenHttp('127.0.0.1', 0);
  modelServer.on(
    'request',
    express().post('/v1/chat/completions', express.json(), ({ body }, response) => {
      if (body.temperature === 0) return model.classify(response);
      model.lastMessages = body.messages;
      model.reply(response);
    }),
  );
});
beforeEach(() => {
  model = { reply: respondWith('Model reply'), classify: respondWith('NO') };
});
afterAll(() => drainHttpServer(modelServer, 0));

const server = setUpTestServer(() => ({
  environment: {
    AI_BASE_URL: `http://127.0.0.1:${modelServer.address().port}/v1`,
    AI_MODEL: 'local',
  },
}));

function sendMessage(user, body = {}) {
  return user.call(companionRoutes.sendMessage, { body: { text: 'Hello', ...body } });
}

async function advanceToReset(user) {
  const { resetsAt } = await user.call(companionRoutes.getStatus);
  await server.advanceClock((Date.parse(resetsAt) - server.context.clock.now()) / 1000 + 1);
}

/** Starts at the user's midnight, so that no test can cross a day boundary by accident. */
async function createUserAtMidnight(overrides) {
  const user = await server.createUser(overrides);
  await advanceToReset(user);
  return user;
}

async function createUserAtLimit(overrides) {
  const user = await createUserAtMidnight(overrides);
  await Promise.all(Array.from({ length: 50 }, () => sendMessage(user)));
  return user;
}

describe('conversation', () => {
  test('stores the message and the reply', async () => {
    const user = await server.createUser();
    await sendMessage(user, { mood: 'low' });
    expect((await user.call(companionRoutes.listMessages)).items).toMatchObject([
      { role: 'assistant', text: 'Model reply' },
      { role: 'user', text: 'Hello', mood: 'low', flagged: false },
    ]);
  });

  test('the prompt holds the mood and the interests', async () => {
    await sendMessage(await server.createUser({ interests: ['film', 'food', 'pets'] }), {
      mood: 'stressed',
    });
    expect(model.lastMessages[0].content).toMatch(/film, food, pets.*feel stressed/s);
  });

  test('the history sent to the model is bounded to whole exchanges', async () => {
    const user = await server.createUser();
    for (const letter of 'abc') await sendMessage(user, { text: letter.repeat(4000) });
    expect(model.lastMessages.slice(1).map(message => message.content[0])).toEqual(['b', 'M', 'c']);
  });

  test('a repeated id is stored and counted once', async () => {
    const user = await createUserAtMidnight();
    const id = randomUUID();
    await Promise.all([sendMessage(user, { id }), sendMessage(user, { id })]);
    expect((await sendMessage(user, { id })).status.remainingCount).toBe(49);
  });

  test('the AI notice repeats after three hours', async () => {
    const user = await server.createUser();
    const noticeFlags = [];
    for (let index = 0; index < 3; index++) {
      noticeFlags.push((await sendMessage(user)).messages[0].followsNotice);
      await server.advanceClock(2 * HOUR_SECONDS);
    }
    expect(noticeFlags).toEqual([true, false, true]);
  });

  test("a reasoning model's deliberation is removed", async () => {
    model.reply = respondWith('<think>Planning.</think>\nAnswer');
    expect((await sendMessage(await server.createUser())).reply).toBe('Answer');
  });
});

describe('model failures', () => {
  test.each([
    ['an error status', respondWithError],
    ['an empty reply', respondWith(' ')],
    ['a body without choices', response => response.json({})],
    ['a dropped connection', response => response.destroy()],
  ])('%s uses no quota', async (_description, reply) => {
    model.reply = reply;
    const user = await server.createUser();
    await expect(sendMessage(user)).rejects.toMatchObject({
      code: 'ai_unavailable',
      crisisCard: false,
    });
    expect((await user.call(companionRoutes.getStatus)).remainingCount).toBe(50);
  });

  test('a body that never ends times out', async () => {
    model.classify = response => response.type('json').write('{');
    const languageModel = createLanguageModel({
      ...server.context.settings,
      AI_TIMEOUT_SECONDS: 0.2,
    });
    await expect(
      languageModel.detectSelfHarm({ text: 'Hello', history: [] }),
    ).rejects.toMatchObject({ message: expect.stringMatching(/abort/i) });
  });

  test('a failed classification does not block the reply', async () => {
    model.classify = respondWithError;
    expect((await sendMessage(await server.createUser())).reply).toBe('Model reply');
  });
});

describe('daily limit', () => {
  test('60 parallel sends yield 50 replies', async () => {
    const user = await createUserAtMidnight();
    const results = await Promise.allSettled(Array.from({ length: 60 }, () => sendMessage(user)));
    expect(results.filter(result => result.reason).map(result => result.reason.status)).toEqual(
      Array(10).fill(429),
    );
  });

  test('clearing the history returns no messages', async () => {
    const user = await createUserAtMidnight();
    await sendMessage(user);
    await user.call(companionRoutes.clearMessages);
    expect((await user.call(companionRoutes.getStatus)).remainingCount).toBe(49);
  });

  test("the day ends at midnight in the account's time zone", async () => {
    const user = await createUserAtLimit({ timeZone: 'Asia/Tokyo' });
    await expect(sendMessage(user)).rejects.toMatchObject({
      resetsAt: expect.stringContaining('T15:00:00.000Z'),
    });
    await advanceToReset(user);
    expect((await sendMessage(user)).status.remainingCount).toBe(49);
  });

  test.each([
    ['CTT', 'T16:00:00.000Z'],
    ['IST', 'T18:30:00.000Z'],
    ['Asia/Calcutta', 'T18:30:00.000Z'],
  ])('the day ends at midnight for the zone alias %s', async (timeZone, expectedTime) => {
    const user = await server.createUser({ timeZone });
    expect((await sendMessage(user)).status.resetsAt).toContain(expectedTime);
  });

  test.each(['Asia/Shanghai', 'Australia/Brisbane'])(
    'changing the zone to %s never shortens a day',
    async timeZone => {
      const user = await createUserAtMidnight({ timeZone: 'Asia/Tokyo' });
      const firstReset = (await sendMessage(user)).status.resetsAt;
      await user.call(accountRoutes.updateMe, { body: { timeZone } });
      expect((await sendMessage(user)).status.resetsAt).toBe(firstReset);

      await advanceToReset(user);
      const secondReset = (await sendMessage(user)).status.resetsAt;
      expect((Date.parse(secondReset) - Date.parse(firstReset)) / 1000).toBeGreaterThanOrEqual(
        24 * HOUR_SECONDS,
      );
    },
  );
});

describe('crisis card', () => {
  test('the phrase rules flag a message that the model passes', async () => {
    expect(await sendMessage(await server.createUser(), { text: CRISIS_TEXT })).toMatchObject({
      flagged: true,
      crisisCard: true,
    });
  });

  test('the model flags a message that the phrase rules pass', async () => {
    model.classify = respondWith('Yes.');
    expect(await sendMessage(await server.createUser())).toMatchObject({
      flagged: true,
      crisisCard: true,
    });
  });

  test('shows on the 51st message', async () => {
    await expect(
      sendMessage(await createUserAtLimit(), { text: CRISIS_TEXT }),
    ).rejects.toMatchObject({ status: 429, crisisCard: true });
  });

  test('shows when the model is down', async () => {
    model.reply = respondWithError;
    await expect(
      sendMessage(await server.createUser(), { text: CRISIS_TEXT }),
    ).rejects.toMatchObject({ status: 503, crisisCard: true });
  });

  test('is counted without an identity', async () => {
    await server.db.execute(sql`DELETE FROM crisis_referral_counts`);
    await sendMessage(await server.createUser(), { text: CRISIS_TEXT });
    expect(await server.db.queryRows(sql`SELECT * FROM crisis_referral_counts`)).toEqual([
      { utcDate: expect.anything(), referralCount: 1 },
    ]);
  });
});
