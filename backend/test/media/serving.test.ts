import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@afterglow/contract/accounts';
import { mediaRoutes } from '@afterglow/contract/media';
import { postRoutes } from '@afterglow/contract/posts';
import { setUpTestServer, sql } from '../../../test/support';
import { downloadFile, listStoredFiles, uploadPhoto } from '../../../test/support/media';
import {
  buildMediaUrl,
  deleteMediaOfOwner,
  holdMedia,
  listStaffMedia,
  releaseMedia,
  setMediaHidden,
} from '../../src/modules/media';

const HOUR_SEC = 3600;

const server = setUpTestServer();
let owner, media;
beforeEach(async () => {
  owner = await server.createUser();
  media = await uploadPhoto(owner);
});

const getStatus = async url => (await fetch(url, { method: 'HEAD' })).status;
const getStaffUrl = async () => (await listStaffMedia(server.context, [media.id]))[0].url;
const deleteUpload = () => owner.call(mediaRoutes.deleteUpload, { params: { id: media.id } });

async function countStoredFiles() {
  await server.waitForJobs();
  return (await listStoredFiles(server.storage, media.id)).length;
}

function publishPost(visibility = 'public') {
  return owner.call(postRoutes.createPost, {
    body: { id: randomUUID(), kind: 'post', mediaIds: [media.id], visibility },
  });
}

function purgeOwner() {
  return server.db.runTransaction(async transaction => {
    await deleteMediaOfOwner(server.context, transaction, owner.id);
    await transaction.execute(sql`DELETE FROM users WHERE id = ${owner.id}`);
  });
}

describe('ranges', () => {
  test.each([
    ['bytes=4-11', 4, 12],
    ['bytes=10-', 10, undefined],
    ['bytes=-5', -5, undefined],
  ])('serves %s', async (range, start, end) => {
    const response = await fetch(media.url, { headers: { range } });
    expect(response.status).toBe(206);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(
      (await downloadFile(media.url)).subarray(start, end),
    );
  });

  test('answers a range past the end with 416', async () => {
    expect((await fetch(media.url, { headers: { range: 'bytes=999999-' } })).status).toBe(416);
  });
});

describe('signatures', () => {
  test.each([
    ['no signature', url => url.split('?')[0]],
    ['a later expiry', url => url.replace('expires=', 'expires=1')],
    ['the staff scope', url => `${url}&scope=staff`],
    ['another id', url => url.replace(media.id, randomUUID())],
  ])('refuses a URL with %s', async (_name, alterUrl) => {
    expect(await getStatus(alterUrl(media.url))).toBe(403);
  });

  test('a URL is valid for 6 to 12 hours', async () => {
    await server.advanceClock(5.9 * HOUR_SEC);
    expect(await getStatus(media.url)).toBe(200);
    await server.advanceClock(6.1 * HOUR_SEC);
    expect(await getStatus(media.url)).toBe(403);
  });

  test('a URL changes once in six hours', () => {
    const hourlyUrls = Array.from({ length: 7 }, (_value, hour) =>
      buildMediaUrl(
        { ...server.context, clock: { now: () => new Date(Date.UTC(2030, 0, 1, hour)) } },
        media.id,
        'image',
      ),
    );
    expect(new Set(hourlyUrls).size).toBe(2);
  });
});

describe('URLs already handed out', () => {
  test('stop while the media is hidden', async () => {
    await setMediaHidden(server.db, [media.id], true);
    expect(await getStatus(media.url)).toBe(404);
    await setMediaHidden(server.db, [media.id], false);
    expect(await getStatus(media.url)).toBe(200);
  });

  test('stop when the owner deletes the account', async () => {
    await owner.http.delete('/me').expect(200);
    expect(await getStatus(media.url)).toBe(404);
  });
});

describe('deletion', () => {
  test('removes every file', async () => {
    await deleteUpload();
    expect(await countStoredFiles()).toBe(0);
  });

  test("follows the purge of the owner's account", async () => {
    await publishPost();
    await purgeOwner();
    expect(await countStoredFiles()).toBe(0);
  });

  test.each([
    ['deletion', deleteUpload],
    ['purge', purgeOwner],
  ])('held media stays for staff only after a %s', async (_name, removeMedia) => {
    await holdMedia(server.db, randomUUID(), [media.id]);
    await removeMedia();
    await server.waitForJobs();
    expect(await getStatus(buildMediaUrl(server.context, media.id, 'image'))).toBe(404);
    expect(await getStatus(await getStaffUrl())).toBe(200);
  });

  test('removes held files when the last hold is released', async () => {
    const holderIds = [randomUUID(), randomUUID()];
    for (const holderId of holderIds) await holdMedia(server.db, holderId, [media.id]);
    await deleteUpload();
    const fileCounts = [];
    for (const holderId of holderIds) {
      await server.db.runTransaction(transaction => releaseMedia(transaction, holderId));
      fileCounts.push(await countStoredFiles());
    }
    expect(fileCounts).toEqual([2, 0]);
  });
});

describe('renewal', () => {
  const renewUrl = (user, id) =>
    user.call(mediaRoutes.renewMediaUrl, { params: { id, rendition: 'image' } });

  test("follows the post's visibility", async () => {
    const [follower, unrelatedUser] = await server.createUsers(2);
    await follower.http.put(`/users/${owner.id}/follow`);
    await publishPost('followers');
    expect(await getStatus((await renewUrl(follower, media.id)).url)).toBe(200);
    await expect(renewUrl(unrelatedUser, media.id)).rejects.toMatchObject({ status: 404 });
  });

  test("is limited to the conversation's members", async () => {
    const [recipient, unrelatedUser] = await server.createUsers(2);
    const { id: mediaId } = await uploadPhoto(owner, 'chat');
    const { body: conversation } = await owner.http
      .post('/conversations')
      .send({ userId: recipient.id });
    const channel = await owner.join(`conversation:${conversation.id}`);
    await channel.push('message:new', { id: randomUUID(), kind: 'image', body: '', mediaId });
    expect(await getStatus((await renewUrl(recipient, mediaId)).url)).toBe(200);
    await expect(renewUrl(unrelatedUser, mediaId)).rejects.toMatchObject({ status: 404 });
  });

  test('of an avatar ends with a block', async () => {
    const viewer = await server.createUser();
    const { id } = await uploadPhoto(owner, 'avatar');
    await owner.call(accountRoutes.updateMe, { body: { avatarMediaId: id } });
    expect(await getStatus((await renewUrl(viewer, id)).url)).toBe(200);
    await owner.http.put(`/users/${viewer.id}/block`);
    await expect(renewUrl(viewer, id)).rejects.toMatchObject({ status: 404 });
  });
});
