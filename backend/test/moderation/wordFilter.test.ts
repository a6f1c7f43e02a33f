import { randomUUID } from 'node:crypto';
import { consoleRoutes, MAX_FILTER_WORD_COUNT } from '@afterglow/contract/moderation';
import { startTestServer, waitUntil } from '../../../test/support';
import { createHub, openDirectConversation, sendText } from '../../../test/support/chat';
import { startLive } from '../../../test/support/live';
import { listCaseIds } from '../../../test/support/moderation';
import { updateAccount } from '../../../test/support/people';
import { createComment, createPost } from '../../../test/support/posts';
import { WordMatcher } from '../../src/modules/moderation/wordMatcher';
import { setUpModeration } from './support';

describe('WordMatcher', () => {
  const matcher = new WordMatcher(['scam', 'free coins', 'crétin', '詐欺', 'احتيال', '🔪', 'a.b']);

  test.each([
    ['What a SCAM!', 'scam'],
    ['#scam', 'scam'],
    ['ｓｃａｍ', 'scam'],
    ['𝐬𝐜𝐚𝐦', 'scam'],
    ['sc\u200bam', 'scam'],
    ['free free\n  coins', 'free coins'],
    ['free-coins', 'free coins'],
    ['quel CRETIN', 'crétin'],
    ['l’cre\u0301tin', 'crétin'],
    ['これは詐欺です', '詐欺'],
    ['هذا احتِيـال', 'احتيال'],
    ['you🔪\ufe0f', '🔪'],
  ])('matches %j', (text, expectedWord) => {
    expect(matcher.findMatches(text)).toEqual([expectedWord]);
  });

  test.each(['scampi', 'free gold coins', 'axb', ''])('does not match %j', text => {
    expect(matcher.findMatches(text)).toEqual([]);
  });
});

describe('the filter', () => {
  const { server, staff, getLatestCase } = setUpModeration();
  const TEXT = 'Get FREE coins';
  const addWords = words => staff.call(consoleRoutes.addFilterWords, { body: { words } });
  beforeAll(() => addWords(['free coins']));

  test.each([
    ['post', author => createPost(server, author, { caption: TEXT })],
    ['comment', async author => createComment(author, await createPost(server, author), TEXT)],
    ['message', async author => sendText(author, (await createHub(author)).id, TEXT)],
    ['hub', author => createHub(author, [], { description: TEXT })],
    ['session', author => startLive(author, { title: TEXT })],
    ['user', author => updateAccount(author, { bio: TEXT })],
  ])('sends a matching %s to the queue', async (targetType, createTarget) => {
    const author = await server.createUser();
    const target = await createTarget(author);
    expect(await getLatestCase(target.id)).toMatchObject({
      targetType,
      author: { id: author.id },
      reports: [{ reporter: null, reason: 'wordFilter', note: 'free coins' }],
    });
  });

  test('files a viewer’s repeated live comment once, against the viewer', async () => {
    const [host, viewer] = await server.createUsers(2);
    const live = await startLive(host);
    const channel = await viewer.join(live.topic);
    await channel.push('live:comment', { id: randomUUID(), text: TEXT });
    await channel.push('live:comment', { id: randomUUID(), text: TEXT });
    expect(await listCaseIds(server, live.id)).toHaveLength(1);
    expect(await getLatestCase(live.id)).toMatchObject({
      targetType: 'liveComment',
      author: { id: viewer.id },
      reportCount: 1,
    });
  });

  test('ignores direct messages', async () => {
    const [author, recipient] = await server.createUsers(2);
    const message = await sendText(
      author,
      (await openDirectConversation(author, recipient)).id,
      TEXT,
    );
    expect(await listCaseIds(server, message.id)).toEqual([]);
  });

  test('stops matching a removed word', async () => {
    await addWords(['temporary']);
    const author = await server.createUser();
    const { items } = await staff.call(consoleRoutes.listFilterWords);
    const { id } = items.find(word => word.text === 'temporary');
    await staff.call(consoleRoutes.removeFilterWord, { params: { id } });
    const post = await createPost(server, author, { caption: 'temporary' });
    expect(await listCaseIds(server, post.id)).toEqual([]);
  });

  test('applies a new word on another server', async () => {
    const otherServer = await startTestServer({ storage: server.storage });
    try {
      const author = await otherServer.createUser();
      await addWords(['giveaway']);
      const caseId = await waitUntil(async () => {
        const post = await createPost(otherServer, author, { caption: 'giveaway' });
        return (await listCaseIds(server, post.id))[0];
      });
      expect(caseId).toBeDefined();
    } finally {
      await otherServer.stop();
    }
  });

  test('skips variants of a listed word', async () => {
    expect(await addWords([' Free  Coins ', 'Lottery', 'lottery'])).toEqual({ addedCount: 1 });
  });

  test('refuses an entry that can match nothing', async () => {
    await expect(addWords(['***'])).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('refuses entries above the limit', async () => {
    const words = Array.from({ length: MAX_FILTER_WORD_COUNT }, (_, index) => `word${index}`);
    await expect(addWords(words)).rejects.toMatchObject({ code: 'too_many_filter_words' });
  });
});
