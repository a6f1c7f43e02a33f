import { discoverRoutes } from '@afterglow/contract/discover';
import { createTestStorage, setUpTestServer } from '../../../test/support';
import { migrateDatabase, sql } from '../../src/db';

describe('a database with the C locale', () => {
  let storage;
  beforeAll(async () => {
    storage = await createTestStorage(`ENCODING 'UTF8' LOCALE 'C'`);
  });
  const server = setUpTestServer(() => ({ storage }));
  afterAll(() => storage.remove());

  test.each([
    ['Светлана Орлова', 'орлова'],
    ['Οδυσσέας', 'ΟΔΥΣ'],
    ['山田太郎', '太郎'],
    ['Émile', 'emile'],
  ])('finds %s by %s', async (displayName, q) => {
    const person = await server.createUser({ displayName });
    const viewer = await server.createUser();

    const { people } = await viewer.call(discoverRoutes.search, { query: { q } });

    expect(people).toMatchObject([{ id: person.id }]);
  });
});

test('a database that is not UTF8 is refused', async () => {
  const storage = await createTestStorage(`ENCODING 'SQL_ASCII' LOCALE 'C'`);

  const migration = migrateDatabase(storage.databaseUrl, 'production').finally(storage.remove);

  await expect(migration).rejects.toThrow('has the encoding SQL_ASCII');
});

describe('timestamptz columns', () => {
  const server = setUpTestServer();

  test.each([
    ['2026-01-08 12:30:00+00', '2026-01-08T12:30:00.000Z'],
    ['2026-01-08 12:30:00.5+02', '2026-01-08T10:30:00.500Z'],
    ['2026-01-08 12:30:00.123987+00', '2026-01-08T12:30:00.123Z'],
  ])('%s is read as %s', async (text, expectedTimestamp) => {
    const row = await server.db.queryOne(sql`SELECT ${text}::timestamptz AS created_at`);

    expect(row).toEqual({ createdAt: expectedTimestamp });
  });
});
