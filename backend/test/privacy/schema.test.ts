import { setUpTestServer, sql } from '../../../test/support';
import { USER_COLUMNS } from '../../src/modules/privacy/userColumns';

/** Columns that look like a user reference, having a uuid type and no foreign key, but are not. */
const NON_USER_COLUMNS = [
  'ai_messages.request_id',
  'conversations.visibility_salt',
  'gift_room_totals.session_id',
  'gift_sends.session_id',
  'gift_totals.session_id',
  'live_participants.lease_ids',
  'media.lock_id',
  'media_holds.holder_id',
  'messages.reply_to_id',
  'messages.story_id',
  'posts.media_ids',
];

const server = setUpTestServer();

/** Lists the foreign keys that lead to users.id, directly or through another user column. */
function listUserForeignKeys(db) {
  return db.queryRows(sql`
    WITH RECURSIVE user_keys (table_id, column_number, on_delete) AS (
      SELECT attrelid, attnum, 'c'::"char" FROM pg_attribute
      WHERE attrelid = 'users'::regclass AND attname = 'id'
      UNION
      SELECT conrelid, conkey[array_position(confkey, column_number)], confdeltype
      FROM pg_constraint JOIN user_keys ON confrelid = table_id AND column_number = ANY (confkey))
    SELECT table_id::regclass || '.' || attname AS name,
      CASE on_delete WHEN 'n' THEN 'anonymised' ELSE 'purged' END AS on_purge
    FROM user_keys JOIN pg_attribute ON attrelid = table_id AND attnum = column_number`);
}

/** Lists the columns without a foreign key whose type or name could identify a user. */
function listUnconstrainedIdentifiers(db) {
  return db.queryRows(sql`
    SELECT relname || '.' || attname AS name
    FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND attname <> 'id'
      AND (atttypid IN ('uuid'::regtype, 'uuid[]'::regtype)
        OR attname ~ '(email|handle|(user|member|author|owner)_id|_by)s?$')
      AND NOT EXISTS (
        SELECT FROM pg_constraint
        WHERE contype = 'f' AND conrelid = attrelid AND attnum = ANY (conkey))`);
}

async function listUserColumnNames(db) {
  const columns = [...(await listUserForeignKeys(db)), ...(await listUnconstrainedIdentifiers(db))];
  return columns
    .map(column => column.name)
    .filter(name => !NON_USER_COLUMNS.includes(name))
    .sort();
}

test('USER_COLUMNS classes exactly the columns that refer to a user', async () => {
  expect(Object.keys(USER_COLUMNS).sort()).toEqual(await listUserColumnNames(server.db));
});

test('each onPurge class matches the ON DELETE action of its foreign key', async () => {
  const foreignKeys = await listUserForeignKeys(server.db);
  expect(foreignKeys.map(({ name }) => ({ name, onPurge: USER_COLUMNS[name]?.onPurge }))).toEqual(
    foreignKeys,
  );
});

test('a new user column is detected with or without a foreign key', async () => {
  const columnNames = await server.db.runTransaction(async transaction => {
    await transaction.execute(sql`
      CREATE TABLE invitations (inviter uuid REFERENCES users, invitee uuid, invitee_email text)`);
    const names = await listUserColumnNames(transaction);
    await transaction.execute(sql`DROP TABLE invitations`);
    return names;
  });
  expect(columnNames.filter(name => !(name in USER_COLUMNS))).toEqual([
    'invitations.invitee',
    'invitations.invitee_email',
    'invitations.inviter',
  ]);
});
