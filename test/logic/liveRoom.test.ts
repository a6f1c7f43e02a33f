import { MAX_SCHEDULE_DAYS } from '@afterglow/contract/live';
import { jest } from '@jest/globals';
import {
  COMMENT_HISTORY_LENGTH,
  CommentBuffer,
} from '../../src/features/live/services/commentBuffer';
import { ReactionExchange } from '../../src/features/live/services/reactionExchange';
import { listScheduleDays, listTimeSlots } from '../../src/features/live/services/scheduleSlots';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the comment buffer', () => {
  const createComment = (id, userId = 'author') => ({ id, userId });

  function createBuffer() {
    const reports = [];
    const buffer = new CommentBuffer(comments => reports.push(comments.map(({ id }) => id)));
    return { buffer, reports };
  }

  test('reports the first comment at once and groups those that follow', () => {
    const { buffer, reports } = createBuffer();

    for (const id of [1, 2, 3]) buffer.addComments([createComment(id)]);
    jest.runAllTimers();

    expect(reports).toEqual([[1], [3, 2, 1]]);
  });

  test("shows the author's own comment once", () => {
    const { buffer, reports } = createBuffer();

    buffer.addOwnComment(createComment(1));
    buffer.addComments([createComment(1)]);
    jest.runAllTimers();

    expect(reports).toEqual([[1]]);
  });

  test('keeps only the newest comments', () => {
    const { buffer, reports } = createBuffer();

    buffer.addComments(Array.from({ length: 500 }, (_, id) => createComment(id)));

    expect(reports[0]).toHaveLength(COMMENT_HISTORY_LENGTH);
    expect(reports[0][0]).toBe(499);
  });

  test("drops a blocked user's comments", () => {
    const { buffer, reports } = createBuffer();
    buffer.addComments([createComment(1, 'blocked'), createComment(2)]);

    buffer.removeCommentsOf('blocked');

    expect(reports.at(-1)).toEqual([2]);
  });
});

describe('reactions', () => {
  function tapHeart(tapCount, pushReactions = jest.fn(async () => {})) {
    const exchange = new ReactionExchange(pushReactions);
    for (let index = 0; index < tapCount; index++) exchange.sendReaction('heart');
    const bursts = [];
    exchange.subscribe(burst => bursts.push(burst));
    return { exchange, pushReactions, bursts };
  }

  test('quick taps share one push', () => {
    const { pushReactions } = tapHeart(3);

    jest.runAllTimers();

    expect(pushReactions.mock.calls).toEqual([[{ kind: 'heart', count: 3 }]]);
  });

  test("the echo of the user's own taps is not shown again", () => {
    const { exchange, bursts } = tapHeart(3);
    jest.runAllTimers();

    exchange.receiveCounts({ heart: 5 });

    expect(bursts).toEqual([{ kind: 'heart', count: 2, isOwn: false }]);
  });

  test("a failed push hides none of the room's reactions", async () => {
    const { exchange, bursts } = tapHeart(3, () => Promise.reject(new Error('Offline')));
    await jest.runAllTimersAsync();

    exchange.receiveCounts({ heart: 2 });

    expect(bursts).toMatchObject([{ count: 2 }]);
  });
});

describe('schedule slots', () => {
  test("today's first slot is at least five minutes away", () => {
    const now = new Date(2030, 0, 10, 14, 27);

    expect(listTimeSlots(now, now)[0]).toEqual(new Date(2030, 0, 10, 15, 0));
  });

  test('a day without a remaining slot is not offered', () => {
    const days = listScheduleDays(new Date(2030, 0, 10, 23, 45));

    expect(days[0]).toEqual(new Date(2030, 0, 11));
    expect(days).toHaveLength(MAX_SCHEDULE_DAYS - 1);
  });
});
