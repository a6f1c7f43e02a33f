import { consoleRoutes } from '@afterglow/contract/moderation';
import { postRoutes } from '@afterglow/contract/posts';
import { loadSampleData } from '../../../dev/server/sampleData';
import { SAMPLE_ACCOUNTS } from '../../../dev/server/sampleData/accounts';
import { DIRECT_CONVERSATIONS, HUBS } from '../../../dev/server/sampleData/content/conversations';
import { PHOTO_POSTS, STORIES } from '../../../dev/server/sampleData/content/photoPosts';
import { REELS, VOICE_NOTES } from '../../../dev/server/sampleData/content/recordedPosts';
import { SAMPLE_STAFF_EMAIL } from '../../../dev/server/sampleData/staffEmail';
import { signInStaff } from '../../../dev/server/staffClient';
import { setUpTestServer, waitUntil } from '../../../test/support';
import { DAY_MS, SECOND_MS } from '../../src/clock';
import { sql } from '../../src/db';

const LOAD_TIMEOUT_MS = 300_000;
const SESSION_EXPIRY_SECONDS = (91 * DAY_MS) / SECOND_MS;

const server = setUpTestServer();
const runLoader = () => loadSampleData(server, new AbortController().signal);

function countRows() {
  return server.db.queryOne(sql`
    SELECT (SELECT count(*) FROM users) AS users,
      (SELECT count(*) FROM follows) AS follows,
      (SELECT count(*) FROM posts WHERE status = 'ready') AS posts,
      (SELECT count(*) FROM comments) AS comments,
      (SELECT count(*) FROM likes) AS likes,
      (SELECT count(*) FROM hubs) AS hubs,
      (SELECT count(*) FROM messages) AS messages,
      (SELECT count(*) FROM live_sessions) AS lives,
      (SELECT count(*) FROM coin_purchases) AS purchases,
      (SELECT count(*) FROM reports) AS reports`);
}

beforeAll(async () => {
  const loading = runLoader();
  await waitUntil(async () => (await countRows()).follows > 0);
  await server.advanceClock(SESSION_EXPIRY_SECONDS);
  await loading;
}, LOAD_TIMEOUT_MS);

test('everything loads, although the clock moved meanwhile', async () => {
  const posts = [...PHOTO_POSTS, ...STORIES, ...VOICE_NOTES, ...REELS];

  expect(await countRows()).toMatchObject({
    users: SAMPLE_ACCOUNTS.length + 1,
    posts: posts.length,
    comments: posts.flatMap(post => post.comments ?? []).length,
    hubs: HUBS.length,
    messages: [...HUBS, ...DIRECT_CONVERSATIONS].flatMap(({ messages }) => messages).length,
    lives: HUBS.filter(hub => hub.scheduledLive).length,
  });
});

test('the feed spans several days', async () => {
  const user = await server.signIn(SAMPLE_ACCOUNTS[0].email);

  const { items } = await user.call(postRoutes.getFollowingFeed, { query: { limit: 20 } });

  expect(new Set(items.map(post => post.createdAt.slice(0, 10))).size).toBeGreaterThan(3);
});

test('the staff account has open cases to review', async () => {
  const staff = await signInStaff(server.url, SAMPLE_STAFF_EMAIL);

  const { items } = await staff.call(consoleRoutes.listCases);

  expect(items.map(item => item.targetType).sort()).toEqual(['comment', 'message', 'post']);
});

test('steps that were interrupted run again without duplicates', async () => {
  const expectedCounts = await countRows();
  const stepNames = [
    'profile/imani',
    'follows/imani',
    'coins/imani',
    'post/vases',
    'hub/prints',
    'direct/menu',
  ];
  expect(
    await server.db.execute(sql`DELETE FROM dev_sample_steps WHERE name = ANY(${stepNames})`),
  ).toBe(stepNames.length);

  await runLoader();

  expect(await countRows()).toEqual(expectedCounts);
});

test('a second run adds nothing, not even what was removed', async () => {
  await server.db.execute(sql`DELETE FROM likes`);
  const expectedCounts = await countRows();

  await runLoader();

  expect(await countRows()).toEqual(expectedCounts);
});
