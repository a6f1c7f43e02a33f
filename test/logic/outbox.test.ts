import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { createApiError, UnreachableError } from '#shared/api';
import { MAX_RETRY_COUNT, Outbox, PermanentSendError } from '#shared/outbox';
import { createMemoryStorage } from './support/memoryStorage';

const RETRY_DELAY_MS = 100;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

async function openOutbox(handlerOverrides = {}, options = {}) {
  const handler = {
    kind: 'message',
    getLane: payload => payload.lane ?? 'default',
    send: jest.fn(async () => 'stored'),
    ...handlerOverrides,
  };
  const storage = options.storage ?? createMemoryStorage();
  const outbox = new Outbox();
  await outbox.open({
    handlers: [handler],
    getRetryDelayMs: () => RETRY_DELAY_MS,
    ...options,
    storage,
  });
  outbox.resume();
  return { outbox, handler, storage };
}

const advanceRetryDelays = count => jest.advanceTimersByTimeAsync(count * RETRY_DELAY_MS);
const getSentTexts = handler => handler.send.mock.calls.map(([payload]) => payload.text);
const createPendingSend = () => jest.fn(() => new Promise(() => {}));
const createFailingSend = error => jest.fn().mockRejectedValue(error);

describe('ordering', () => {
  test('sends the items of a lane in order', async () => {
    const { outbox, handler } = await openOutbox();
    handler.send.mockRejectedValueOnce(new UnreachableError());
    for (const text of ['a', 'b', 'c']) await outbox.enqueue(handler, { text });
    await advanceRetryDelays(1);
    expect(getSentTexts(handler)).toEqual(['a', 'a', 'b', 'c']);
  });

  test('a running send blocks its own lane only', async () => {
    const { outbox, handler } = await openOutbox({ send: createPendingSend() });
    await outbox.enqueue(handler, { text: 'a' });
    await outbox.enqueue(handler, { text: 'b' });
    await outbox.enqueue(handler, { text: 'c', lane: 'other' });
    expect(getSentTexts(handler)).toEqual(['a', 'c']);
  });

  test('resume() does not repeat a running send', async () => {
    const { outbox, handler } = await openOutbox({ send: createPendingSend() });
    await outbox.enqueue(handler, { text: 'a' });
    outbox.resume();
    expect(handler.send).toHaveBeenCalledTimes(1);
  });

  test('onSent runs while the item is still listed', async () => {
    const observations = [];
    const { outbox, handler } = await openOutbox({
      onSent: result => observations.push([result, outbox.getItems().length]),
    });
    await outbox.enqueue(handler, { text: 'a' });
    await advanceRetryDelays(0);
    expect(observations).toEqual([['stored', 1]]);
    expect(outbox.getItems()).toEqual([]);
  });
});

describe('coalescing', () => {
  const keepNewPayload = (_queuedPayload, newPayload) => newPayload;

  test('sends only the last of several queued toggles', async () => {
    const { outbox, handler } = await openOutbox({ coalesce: keepNewPayload });
    outbox.pause();
    for (const text of ['on', 'off', 'on again']) await outbox.enqueue(handler, { text });
    outbox.resume();
    await advanceRetryDelays(1);
    expect(getSentTexts(handler)).toEqual(['on again']);
  });

  test('leaves an item that is being sent unchanged', async () => {
    const { outbox, handler } = await openOutbox({
      coalesce: keepNewPayload,
      send: createPendingSend(),
    });
    for (const text of ['on', 'off']) await outbox.enqueue(handler, { text });
    expect(outbox.getItems().map(item => item.payload.text)).toEqual(['on', 'off']);
  });
});

describe('errors', () => {
  test('a server error fails the item after 3 retries', async () => {
    const send = createFailingSend(createApiError('internal_error'));
    const { outbox, handler } = await openOutbox({ send });
    await outbox.enqueue(handler, { text: 'a' });
    await advanceRetryDelays(20);
    expect(send).toHaveBeenCalledTimes(4);
    expect(outbox.getItems()).toMatchObject([{ status: 'failed' }]);
  });

  test.each([
    new UnreachableError(),
    createApiError('unauthorized'),
    createApiError('rate_limited'),
    createApiError('service_unavailable'),
  ])('$code uses no retry', async error => {
    const { outbox, handler } = await openOutbox({ send: createFailingSend(error) });
    await outbox.enqueue(handler, { text: 'a' });
    await advanceRetryDelays(20);
    expect(outbox.getItems()).toMatchObject([{ status: 'queued', retryCount: 0 }]);
  });

  test('nothing is attempted while paused', async () => {
    const { outbox, handler } = await openOutbox({ send: createFailingSend(new Error('reset')) });
    await outbox.enqueue(handler, { text: 'a' });
    outbox.pause();
    await advanceRetryDelays(20);
    expect(handler.send).toHaveBeenCalledTimes(1);
  });

  test.each([createApiError('forbidden'), new PermanentSendError('file_missing')])(
    '$code keeps the payload and the reason, and unblocks the lane',
    async error => {
      const { outbox, handler } = await openOutbox();
      handler.send.mockRejectedValueOnce(error);
      for (const text of ['a', 'b']) await outbox.enqueue(handler, { text });
      await advanceRetryDelays(20);
      expect(getSentTexts(handler)).toEqual(['a', 'b']);
      expect(outbox.getItems()).toMatchObject([
        { status: 'failed', payload: { text: 'a' }, failure: { code: error.code } },
      ]);
    },
  );

  test('retry() sends a failed item again', async () => {
    const { outbox, handler } = await openOutbox();
    handler.send.mockRejectedValueOnce(createApiError('forbidden'));
    await outbox.enqueue(handler, { text: 'a' });
    await advanceRetryDelays(0);
    await outbox.retry(outbox.getItems()[0].id);
    await advanceRetryDelays(0);
    expect(getSentTexts(handler)).toEqual(['a', 'a']);
    expect(outbox.getItems()).toEqual([]);
  });

  test('discardOnFailure reports the failure and removes the item', async () => {
    const { outbox, handler } = await openOutbox({
      send: createFailingSend(createApiError('not_found')),
      onFailed: jest.fn(),
      discardOnFailure: true,
    });
    await outbox.enqueue(handler, { text: 'a' });
    await advanceRetryDelays(0);
    expect(handler.onFailed.mock.calls).toMatchObject([[{ code: 'not_found' }, { text: 'a' }]]);
    expect(outbox.getItems()).toEqual([]);
  });

  test('discard() aborts the running send and releases the payload', async () => {
    const onDiscarded = jest.fn();
    const { outbox, handler } = await openOutbox({ send: createPendingSend(), onDiscarded });
    await outbox.enqueue(handler, { text: 'a' });
    await outbox.discard(outbox.getItems()[0].id);
    expect(handler.send.mock.calls[0][1].signal.aborted).toBe(true);
    expect(onDiscarded).toHaveBeenCalledWith({ text: 'a' }, undefined);
  });

  test('each new checkpoint restores the retries', async () => {
    const chunkCount = MAX_RETRY_COUNT * 3;
    const { outbox, handler } = await openOutbox({
      async send(_payload, { checkpoint = 0, saveCheckpoint }) {
        if (checkpoint === chunkCount) return;
        await saveCheckpoint(checkpoint + 1);
        throw createApiError('internal_error');
      },
    });
    await outbox.enqueue(handler, { text: 'upload' });
    await advanceRetryDelays(chunkCount);
    expect(outbox.getItems()).toEqual([]);
  });
});

describe('persistence', () => {
  test('an interrupted send resumes from its checkpoint after a restart', async () => {
    const firstRun = await openOutbox({
      send: (_payload, { saveCheckpoint }) => saveCheckpoint(4096).then(createPendingSend()),
    });
    await firstRun.outbox.enqueue(firstRun.handler, { text: 'upload' });
    await advanceRetryDelays(0);

    const { handler } = await openOutbox({}, { storage: firstRun.storage });
    expect(handler.send.mock.calls).toMatchObject([[{ text: 'upload' }, { checkpoint: 4096 }]]);
  });

  test('close() keeps the items in storage', async () => {
    const firstRun = await openOutbox({ send: createPendingSend() });
    await firstRun.outbox.enqueue(firstRun.handler, { text: 'a' });
    await firstRun.outbox.close();

    const { handler } = await openOutbox({}, { storage: firstRun.storage });
    expect(getSentTexts(handler)).toEqual(['a']);
  });

  test('a full storage is freed and the write is repeated', async () => {
    const freeStorage = jest.fn();
    const { outbox, handler, storage } = await openOutbox({}, { freeStorage });
    outbox.pause();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await outbox.enqueue(handler, { text: 'unsent text' });
    expect(freeStorage).toHaveBeenCalledTimes(1);
    expect(storage.values.get('outbox')).toContain('unsent text');
  });

  test('an item that cannot be stored is reported and stays queued', async () => {
    const onStorageError = jest.fn();
    const { outbox, handler, storage } = await openOutbox({}, { onStorageError });
    outbox.pause();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await outbox.enqueue(handler, { text: 'a' });
    expect(onStorageError).toHaveBeenCalledTimes(1);
    expect(outbox.getItems()).toMatchObject([{ status: 'queued' }]);
  });
});
