import { Readable } from 'node:stream';
import {
  EXPORT_ARCHIVE_PATH,
  EXPORT_RETENTION_DAYS,
  privacyRoutes,
} from '@afterglow/contract/privacy';
import { notificationRoutes } from '@afterglow/contract/notifications';
import { jest } from '@jest/globals';
import { setUpTestServer, sql, waitUntil } from '../../../test/support';
import { createHub, insertMessages } from '../../../test/support/chat';
import { downloadFile, insertReadyMedia, listStoredFiles } from '../../../test/support/media';
import { setSuspended } from '../../../test/support/people';
import {
  createExport,
  getExport,
  parseRecords,
  readArchive,
  waitForExport,
} from '../../../test/support/privacy';
import { createMemberWithAllData, MEMBER_TEXT } from './support';

const DAY_SECONDS = 86_400;

const server = setUpTestServer(() => ({ environment: { LOG_LEVEL: 'silent' } }));

afterEach(() => jest.restoreAllMocks());

async function listNotificationKinds(user) {
  return (await user.call(notificationRoutes.listNotifications)).items.map(item => item.kind);
}

/** Skips the backoff of the export job once it has failed. */
function retryExportJob({ isLastAttempt = false } = {}) {
  return waitUntil(() =>
    server.db.execute(sql`
      SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => now(),
        attempts => CASE WHEN ${isLastAttempt} THEN max_attempts - 1 END)
      FROM graphile_worker.jobs
      WHERE task_identifier = 'privacy.buildExport' AND last_error IS NOT NULL`),
  );
}

/** Requests an export whose only media file is read from `createSource()`. */
async function requestExportWithSource(createSource) {
  const user = await server.createUser();
  await insertReadyMedia(server.db, user.id, 'post');
  const readFile = jest
    .spyOn(server.context.adapters.mediaStore, 'readFile')
    .mockImplementation(async () => createSource());
  const dataExport = await user.call(privacyRoutes.requestExport);
  await waitUntil(() => readFile.mock.calls.length > 0);
  return { user, dataExport };
}

describe('the archive of a member who has used every feature', () => {
  let data, files, archiveText;

  beforeAll(async () => {
    data = await createMemberWithAllData(server);
    await createExport(data.member);
    files = await readArchive(server.url, data.member);
    archiveText = Object.values(files).join('\n');
  });

  test('has records in every record file', () => {
    const recordPaths = Object.keys(files).filter(path => path.startsWith('records/'));
    expect(recordPaths).toContain('records/account.json');
    expect(recordPaths.filter(path => JSON.parse(files[path]).length === 0)).toEqual([]);
  });

  test('names the recipient of a direct message', () => {
    expect(parseRecords(files, 'messages')).toContainEqual(
      expect.objectContaining({
        body: MEMBER_TEXT,
        to_handle: data.peer.handle,
        media_id: data.chatPhoto.id,
      }),
    );
  });

  test('holds a photo byte for byte', async () => {
    const path = Object.keys(files).find(name => name.startsWith(`media/post/${data.photo.id}.`));
    expect(files[path].equals(await downloadFile(data.photo.url))).toBe(true);
  });

  test('links every file from its index', () => {
    const linkedPaths = files['index.html'].toString().match(/(?<=href=")[^"]+/g);
    expect([...linkedPaths, 'index.html'].sort()).toEqual(Object.keys(files).sort());
  });

  test.each(['reporter', 'blocker'])('does not identify the %s of its owner', role => {
    expect(archiveText).not.toContain(data[role].id);
    expect(archiveText).not.toContain(`"${data[role].handle}"`);
  });

  test.each(['Note of the reporter', 'Message of the friend', 'dismissed'])(
    'omits "%s", which another member or staff wrote',
    text => {
      expect(archiveText).not.toContain(text);
    },
  );

  test('holds no token', async () => {
    const rows = await server.db.queryRows(sql`
      SELECT token FROM push_tokens
      UNION SELECT encode(token_hash, 'hex') FROM sessions
      UNION SELECT store_transaction_id FROM coin_purchases`);
    const tokens = [data.member.token, ...rows.map(row => row.token)];
    expect(tokens.filter(token => archiveText.includes(token))).toEqual([]);
  });

  test('is not served to another member', () =>
    data.peer.http.get(EXPORT_ARCHIVE_PATH).expect(404));

  test('is not served without a token', () => server.http.get(EXPORT_ARCHIVE_PATH).expect(401));
});

test('records spanning several cursor batches are complete and in order', async () => {
  const user = await server.createUser();
  await insertMessages(server.db, (await createHub(user)).id, [user.id], 2500);
  await createExport(user);
  const messages = parseRecords(await readArchive(server.url, user), 'messages');
  expect(messages.map(message => message.body)).toEqual(
    Array.from({ length: 2500 }, (_, index) => `Message ${index + 1}`),
  );
});

test('the index is in the language of its owner and escapes their name', async () => {
  const user = await server.createUser({ language: 'fr', displayName: '<b>Zoé</b>' });
  await createExport(user);
  const index = (await readArchive(server.url, user))['index.html'].toString();
  expect(index).toContain('Vos données Afterglow');
  expect(index).toContain('&lt;b&gt;Zoé');
});

test('a missing media file is named in the index', async () => {
  const user = await server.createUser();
  const mediaId = await insertReadyMedia(server.db, user.id, 'post');
  expect(await createExport(user)).toMatchObject({ status: 'ready', missingFileCount: 1 });
  const index = (await readArchive(server.url, user))['index.html'].toString();
  expect(index).toMatch(new RegExp(`Missing files.*${mediaId}`, 's'));
});

test('the owner is notified when the export is ready', async () => {
  const user = await server.createUser();
  await createExport(user);
  expect(await listNotificationKinds(user)).toEqual(['exportReady']);
});

test('a suspended member can export', async () => {
  const user = await server.createUser();
  await setSuspended(server, user, true);
  await createExport(user);
  expect(parseRecords(await readArchive(server.url, user), 'account')).toMatchObject([
    { email: user.email, status: 'suspended' },
  ]);
});

test('a repeated request returns the pending export', async () => {
  const source = new Readable({ read() {} });
  const { user, dataExport } = await requestExportWithSource(() => source);
  expect(await user.call(privacyRoutes.requestExport)).toEqual(dataExport);
  source.push(null);
  await waitForExport(user);
});

test('a second export within a day is refused', async () => {
  const user = await server.createUser();
  await createExport(user);
  await expect(createExport(user)).rejects.toMatchObject({ code: 'export_too_recent' });
});

test('a new export deletes the previous archive', async () => {
  const user = await server.createUser();
  const previous = await createExport(user);
  await server.advanceClock(DAY_SECONDS);
  await createExport(user);
  await server.waitForJobs();
  expect(await listStoredFiles(server.storage, previous.id)).toEqual([]);
});

test('an expired export is removed with its archive and its notification', async () => {
  const user = await server.createUser();
  const { id } = await createExport(user);
  await server.advanceClock((EXPORT_RETENTION_DAYS - 1) * DAY_SECONDS);
  await user.http.get(EXPORT_ARCHIVE_PATH).expect(200);

  await server.advanceClock(DAY_SECONDS);
  await server.waitForJobs();
  expect(await getExport(user)).toBeNull();
  expect(await listStoredFiles(server.storage, id)).toEqual([]);
  expect(await listNotificationKinds(user)).toEqual([]);
});

test('an export whose media cannot be read fails, and can be requested again', async () => {
  const { user } = await requestExportWithSource(
    () =>
      new Readable({
        read() {
          this.destroy(new Error('Simulated read failure.'));
        },
      }),
  );
  await retryExportJob({ isLastAttempt: true });
  expect((await waitForExport(user)).status).toBe('failed');

  jest.restoreAllMocks();
  expect((await createExport(user)).status).toBe('ready');
});

test('an export is retried after the store fails to write it', async () => {
  const user = await server.createUser();
  jest
    .spyOn(server.context.adapters.mediaStore, 'writeFile')
    .mockRejectedValueOnce(new Error('Simulated write failure.'));
  expect((await createExport(user)).status).toBe('ready');
});

test('an export interrupted by a restart is completed afterwards', async () => {
  const { user } = await requestExportWithSource(() => new Readable({ read() {} }));
  await server.restart();
  await waitForExport(user);
  expect(parseRecords(await readArchive(server.url, user), 'account')).toMatchObject([
    { id: user.id },
  ]);
});
