import { isShortEmojiText } from '../../src/features/chat/services/emoji';
import { completeMention, findMentionPrefix } from '../../src/features/chat/services/mentions';
import { buildMessageRows } from '../../src/features/chat/services/messageRows';
import {
  applyActivity,
  applyReadState,
  applyVisibilityChange,
} from '../../src/features/hubs/services/joinedHubs';

describe('message rows', () => {
  const createMessage = (id, authorId, localTime) => ({
    id,
    authorId,
    reactions: [],
    createdAt: new Date(localTime).toISOString(),
  });
  const buildRows = (messages, sources = {}) =>
    buildMessageRows({
      timeline: { messages, hasOlder: false },
      outboxItems: [],
      queuedReactions: [],
      firstUnreadId: null,
      currentUser: { id: 'viewer' },
      ...sources,
    });

  test('a day starts at local midnight', () => {
    const times = ['2027-03-01T23:58', '2027-03-01T23:59', '2027-03-02T00:00'];
    const rows = buildRows(times.map(time => createMessage(time, 'author', time)));
    expect(rows.map(row => row.startsDay)).toEqual([true, false, true]);
  });

  test('a group ends with another author or a pause', () => {
    const rows = buildRows([
      createMessage('a', 'first', '2027-03-01T10:00'),
      createMessage('b', 'first', '2027-03-01T10:01'),
      createMessage('c', 'second', '2027-03-01T10:02'),
      createMessage('d', 'second', '2027-03-01T10:30'),
    ]);
    expect(rows.map(row => row.startsGroup)).toEqual([true, false, true, true]);
  });

  test('a stored message that still awaits its acknowledgement is listed once', () => {
    const rows = buildRows([createMessage('a', 'viewer', '2027-03-01T10:00')], {
      outboxItems: [{ payload: { id: 'a' } }],
    });
    expect(rows).toHaveLength(1);
  });

  test('a queued reaction that the server already has is counted once', () => {
    const reactions = [{ emoji: '👍', count: 2, includesViewer: true }];
    const message = { ...createMessage('a', 'author', '2027-03-01T10:00'), reactions };
    const [row] = buildRows([message], {
      queuedReactions: [{ messageId: 'a', emoji: '👍', isAdded: true }],
    });
    expect(row.message.reactions).toEqual(reactions);
  });
});

describe('mention completion', () => {
  test.each([
    ['@', ''],
    ['hi @An', 'An'],
    ['(＠an', 'an'],
    ['mail@an', null],
    ['@an ', null],
  ])('the prefix of %j is %j', (text, expectedPrefix) => {
    expect(findMentionPrefix(text, text.length)).toBe(expectedPrefix);
  });

  test('completing in the middle of a mention replaces all of it', () => {
    expect(completeMention('hi @anx there', 6, 'ana')).toBe('hi @ana there');
  });
});

describe('joined hubs', () => {
  const hub = { readSequence: 8, lastSequence: 10, unreadCount: 2, lastMessage: { sequence: 10 } };

  test('activity that overlaps the fetched list counts only the new messages', () => {
    const activity = {
      afterSequence: 9,
      lastSequence: 11,
      receivedSequences: [10, 11],
      lastMessage: { sequence: 11 },
    };
    expect(applyActivity(hub, activity)).toMatchObject({
      unreadCount: 3,
      lastMessage: { sequence: 11 },
    });
  });

  test('activity after a gap requires a fetch', () => {
    expect(applyActivity(hub, { afterSequence: 11, lastSequence: 12 })).toBeNull();
  });

  test('a read state that predates counted messages requires a fetch', () => {
    expect(applyReadState(hub, { readSequence: 9, lastSequence: 9, unreadCount: 0 })).toBeNull();
  });

  test('a removal requires a fetch only if the message was unread', () => {
    expect([8, 9].map(sequence => applyVisibilityChange(hub, sequence))).toEqual([hub, null]);
  });
});

test.each([
  ['❤️', true],
  ['👩🏽‍🎨🇫🇷🎉', true],
  ['🎉🎉🎉🎉', false],
  ['ok🎉', false],
  ['12', false],
])('isShortEmojiText("%s") is %s', (text, expected) => {
  expect(isShortEmojiText(text)).toBe(expected);
});
