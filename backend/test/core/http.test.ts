import { ROUTES } from '@afterglow/contract';
import { setUpTestServer } from '../../../test/support';
import { parseSettings } from '../../src/config';
import { migrateDatabase } from '../../src/db';

const server = setUpTestServer(() => ({ rateLimits: { signInRequestsPerTenMinutesPerIp: 2 } }));

test('GET /health reports ok', async () => {
  await server.http.get('/health').expect(200, { status: 'ok' });
});

test('the OpenAPI document lists every contract route', async () => {
  const { body } = await server.http.get('/openapi.json').expect(200);
  expect(Object.values(body.paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);
});

test('an unknown route returns the JSON error format', async () => {
  expect((await server.http.get('/unknown').expect(404)).body.error.code).toBe('not_found');
});

test('malformed JSON returns invalid_request', async () => {
  const user = await server.createUser();
  const { body } = await user.http.patch('/me').type('json').send('{"bio":').expect(400);
  expect(body.error.code).toBe('invalid_request');
});

test('a body of another content type is refused, naming the header', async () => {
  const user = await server.createUser();
  const { body } = await user.http.patch('/me').type('text').send('{"isPrivate":true}').expect(400);
  expect(body.error.message).toContain('Content-Type');
});

test('a body over the limit returns an error that names the limit', async () => {
  const user = await server.createUser();
  const { body } = await user.http
    .patch('/me')
    .send({ bio: 'x'.repeat(300_000) })
    .expect(413);
  expect(body.error.message).toContain('256 KB');
});

test('X-Forwarded-For from an untrusted client does not reset the per-IP limit', async () => {
  const statuses = [];
  for (const address of ['127.0.0.2', '127.0.0.3', '127.0.0.4']) {
    const response = await server.http
      .post('/auth/code')
      .set('X-Forwarded-For', address)
      .send({ email: `${address}@example.com` });
    statuses.push(response.status);
  }
  expect(statuses).toEqual([204, 204, 429]);
});

test('a missing setting is reported by name', () => {
  expect(() => parseSettings({ SERVER_SECRET: ' ' })).toThrow('SERVER_SECRET is not set');
});

test('production refuses a database that development has used', async () => {
  await expect(migrateDatabase(server.storage.databaseUrl, 'production')).rejects.toThrow(
    'used by a development server',
  );
});
