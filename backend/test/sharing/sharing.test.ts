import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@afterglow/contract/accounts';
import { setUpTestServer } from '../../../test/support';
import { startLive } from '../../../test/support/live';
import { createPost } from '../../../test/support/posts';

const server = setUpTestServer(() => ({
  environment: { IOS_APP_ID: 'TEAM.app.afterglow.mobile' },
}));

async function getPage(path, expectedStatus = 200) {
  return (await server.http.get(path).expect(expectedStatus)).text;
}

test("a public post's page has a preview image", async () => {
  const post = await createPost(server, await server.createUser());
  expect(await getPage(`/p/${post.id}`)).toContain('property="og:image"');
});

test('markup in a profile stays text', async () => {
  const user = await server.createUser({ displayName: '"><script>alert(1)</script>' });
  const page = await getPage(`/u/${user.handle}`);
  expect(page).toContain('&quot;&gt;&lt;script&gt;');
  expect(page).not.toContain('<script>');
});

test("a hub's page links to the app", async () => {
  const owner = await server.createUser();
  const { body: hub } = await owner.http
    .post('/hubs')
    .send({ name: 'Tape loops', topic: 'music', description: '', rules: '' });
  expect(await getPage(`/h/${hub.id}`)).toContain(`href="afterglow://h/${hub.id}"`);
});

test("a live session's page follows Accept-Language", async () => {
  const session = await startLive(await server.createUser());
  const { text } = await server.http.get(`/l/${session.id}`).set('Accept-Language', 'fr-CA,fr');
  expect(text).toMatch(/En direct.*Evening session/s);
});

test('a followers-only post has the same page as a missing one', async () => {
  const post = await createPost(server, await server.createUser(), { visibility: 'followers' });
  const missingId = randomUUID();
  expect((await getPage(`/p/${post.id}`, 404)).replace(post.id, missingId)).toBe(
    await getPage(`/p/${missingId}`, 404),
  );
});

test('going private removes the previews of the profile, its posts and its live session', async () => {
  const user = await server.createUser();
  const paths = [
    `/u/${user.handle}`,
    `/p/${(await createPost(server, user)).id}`,
    `/l/${(await startLive(user)).id}`,
  ];
  await user.call(accountRoutes.updateMe, { body: { isPrivate: true } });
  for (const path of paths) expect(await getPage(path, 404)).not.toContain(user.displayName);
});

test('the Apple association file names the configured app', async () => {
  const { body } = await server.http.get('/.well-known/apple-app-site-association');
  expect(body.applinks.details[0].appIDs).toEqual(['TEAM.app.afterglow.mobile']);
});
