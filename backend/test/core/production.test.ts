import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { dirname, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { accountRoutes } from '@afterglow/contract/accounts';
import { parse as parseEnvironmentFile } from 'dotenv';
import supertest from 'supertest';
import { startMailInbox } from '../../../dev/server/standIns/mailInbox';
import { ApiClient, createTestStorage, TestUser } from '../../../test/support';
import { findFreePorts } from '../../../test/support/freePorts';
import { startLive } from '../../../test/support/live';
import { downloadFile, uploadPhoto } from '../../../test/support/media';
import { ServiceProcess } from '../../../test/support/serviceProcess';
import { settingsSchema } from '../../src/config/settings';
import { resolveRepositoryPath } from '../../src/entryPoints';
import { TestPeer, TestPublisher } from '../relay/support';

const BUILD_TIMEOUT_MS = 240_000;
const DIST_DIRECTORY = resolveRepositoryPath('backend/dist');
const EMAIL = 'member@example.com';

let storage, inbox, environment, metricsUrl, server, worker, http, emailCode, user;

// The working directory holds no .env, so a developer's settings are not read.
function startEntryPoint(fileName: string, readyText: string, overrides = {}) {
  return new ServiceProcess([process.execPath, resolve(DIST_DIRECTORY, fileName)], {
    cwd: storage.mediaDirectory,
    env: { ...environment, ...overrides },
    readyText,
  }).start();
}

function startServer(overrides) {
  return startEntryPoint('main.js', 'Server listening', { RUN_JOBS: 'false', ...overrides });
}

async function signIn() {
  const client = new ApiClient(environment.PUBLIC_URL);
  await client.call(accountRoutes.requestCode, { body: { email: EMAIL } });
  [emailCode] = inbox.listMail(EMAIL)[0].text.match(/\d{6}/);
  const session = await client.call(accountRoutes.verifyCode, {
    body: { email: EMAIL, code: emailCode },
  });
  const target = { url: environment.PUBLIC_URL, openSockets: [] };
  user = new TestUser(target, { ...session.user, token: session.token });
  await user.call(accountRoutes.completeOnboarding, {
    body: { handle: 'first_member', displayName: 'Member', interests: ['music', 'art', 'film'] },
  });
}

beforeAll(async () => {
  await promisify(execFile)('npm', ['run', 'build'], {
    cwd: resolveRepositoryPath(''),
    env: { ...process.env, NODE_ENV: 'production' },
  });
  [storage, inbox] = await Promise.all([createTestStorage(), startMailInbox()]);
  const [port, metricsPort] = await findFreePorts(2);
  const { PATH, HOME, USER, PGPASSWORD } = process.env;
  environment = {
    PATH,
    HOME,
    USER,
    PGPASSWORD,
    DATABASE_URL: storage.databaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SERVER_SECRET: 'server-secret-for-tests-0123456789abcdef',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Afterglow <no-reply@example.com>',
    OPERATOR_NAME: 'Example Operator',
    OPERATOR_EMAIL: 'support@example.com',
    HOST: '127.0.0.1',
    PORT: port,
    LOG_LEVEL: 'debug',
  };
  server = await startServer({ METRICS_PORT: metricsPort });
  worker = await startEntryPoint('worker.entry.js', 'Job worker started');
  metricsUrl = `http://127.0.0.1:${metricsPort}`;
  http = supertest(environment.PUBLIC_URL);
  await signIn();
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  TestPeer.closeAll();
  await Promise.all([server?.stop('SIGKILL'), worker?.stop('SIGKILL'), inbox?.close()]);
  await storage?.remove();
});

test('.env.example names every setting', async () => {
  const text = await readFile(resolveRepositoryPath('.env.example'), 'utf8');
  const documentedSettings = parseEnvironmentFile(text.replace(/^# (?=\w+=)/gm, ''));

  expect(Object.keys(documentedSettings).toSorted()).toEqual(
    Object.keys(settingsSchema.shape).toSorted(),
  );
});

test('the build holds no code from dev/ or a test directory', async () => {
  const fileNames = await readdir(DIST_DIRECTORY, { recursive: true });
  const sourcePaths = [];
  for (const fileName of fileNames.filter(name => name.endsWith('.map'))) {
    const mapPath = resolve(DIST_DIRECTORY, fileName);
    for (const source of JSON.parse(await readFile(mapPath, 'utf8')).sources)
      sourcePaths.push(relative(resolveRepositoryPath(''), resolve(dirname(mapPath), source)));
  }

  expect(sourcePaths).toContain('backend/src/main.ts');
  expect(sourcePaths.filter(path => /^(dev|bench|test|\w+\/test)\//.test(path))).toEqual([]);
});

test('a missing setting stops the server with its name', async () => {
  await expect(startServer({ SERVER_SECRET: '' })).rejects.toThrow(
    /^Exited with code 1: SERVER_SECRET is not set\. See docs\/operations\.md\.\n$/,
  );
});

test('the worker processes a photo that the server then serves', async () => {
  const { url } = await uploadPhoto(user);

  expect((await downloadFile(url)).toString('latin1', 8, 12)).toBe('WEBP');
});

test('a host publishes to a child relay', async () => {
  const { stream } = await startLive(user);

  expect((await TestPublisher.connect(stream)).answer).toContain('a=recvonly');
});

test('the console and its script are served', async () => {
  const page = await http.get('/console').redirects(1).expect(200);
  const [scriptPath] = page.text.match(/\/console\/assets\/[\w-]+\.js/);

  await http
    .get(scriptPath)
    .expect(200)
    .expect('Content-Type', /javascript/);
});

test('the terms name the operator', async () => {
  await http.get('/terms').expect(200, /Example Operator/);
});

test.each([
  ['get', '/dev/mail'],
  ['get', '/dev/accounts'],
  ['post', '/dev/clock'],
  ['post', '/dev/store/purchases'],
  ['get', '/metrics'],
])('%s %s does not exist on the public port', async (method, path) => {
  await http[method](path).expect(404);
});

test('the metrics port reports the job queue', async () => {
  await supertest(metricsUrl)
    .get('/metrics')
    .expect(200, /^afterglow_jobs\{state="failed"\} 0$/m);
});

test('the logs hold no secret, code, token or e-mail address', () => {
  const output = server.output + worker.output;
  const { SERVER_SECRET, DATABASE_URL } = environment;

  expect(output).toContain('/auth/verify');
  expect(output).not.toMatch(new RegExp(`(?<![\\w.])${emailCode}\\b`));
  for (const secret of [SERVER_SECRET, DATABASE_URL, user.token, EMAIL])
    expect(output).not.toContain(secret);
});

test('SIGTERM stops the worker, and the server with its sockets and relay', async () => {
  const socket = user.connectSocket();
  await socket.join(`user:${user.id}`);

  const exitCodes = await Promise.all([server.stop('SIGTERM'), worker.stop('SIGTERM')]);
  socket.disconnect();

  expect(exitCodes).toEqual([0, 0]);
  expect(server.output + worker.output).not.toMatch(/"level":"(warn|error)"/);
});
