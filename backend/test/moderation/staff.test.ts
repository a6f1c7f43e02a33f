import { accountRoutes } from '@afterglow/contract/accounts';
import { companionRoutes } from '@afterglow/contract/companion';
import { STAFF_COOKIE_NAME } from '@afterglow/contract/core';
import { consoleRoutes, overviewSchema } from '@afterglow/contract/moderation';
import { signInStaff } from '../../../dev/server/staffClient';
import { setUpTestServer } from '../../../test/support';
import { createHub } from '../../../test/support/chat';
import { startLive } from '../../../test/support/live';
import {
  createStaff,
  dismissCase,
  listCaseIds,
  submitReport,
  suspendMember,
} from '../../../test/support/moderation';
import { getIds, listAllItems } from '../../../test/support/posts';
import { runStaffCommand } from '../../src/modules/moderation';

const HOUR_SECONDS = 3600;
const server = setUpTestServer();
const runCommand = (...commandArguments) => runStaffCommand(server.context, commandArguments);

async function getSessionStatus(headers) {
  return (await server.http.get(consoleRoutes.getCurrentStaff.path).set(headers)).status;
}

describe('signing in', () => {
  async function verifyLatestCode(email) {
    const code = await server.anonymous.readLatestEmailCode(email);
    return server.http.post(consoleRoutes.verifyStaffCode.path).send({ email, code });
  }

  test('sets an HttpOnly, SameSite=Strict cookie and returns no token', async () => {
    const email = 'cookie@example.com';
    await runCommand('grant', email);
    await server.anonymous.call(consoleRoutes.requestStaffCode, { body: { email } });
    const { headers, body } = await verifyLatestCode(email);
    expect(headers['set-cookie'][0]).toMatch(/Path=\/console\/api;.*HttpOnly; SameSite=Strict/);
    expect(body).toEqual({ id: expect.any(String), name: email });
  });

  test('refuses an address without the role', async () => {
    const { email } = await server.createUser();
    await server.anonymous.call(consoleRoutes.requestStaffCode, { body: { email } });
    expect((await verifyLatestCode(email)).body.error.code).toBe('not_staff');
  });

  test('refuses a code that was requested for the app', async () => {
    const email = 'app-code@example.com';
    await runCommand('grant', email);
    await server.anonymous.call(accountRoutes.requestCode, { body: { email } });
    expect((await verifyLatestCode(email)).body.error.code).toBe('invalid_code');
  });

  test('refuses an address that the moderator later set in the app', async () => {
    const member = await server.createUser();
    await runCommand('grant', member.email);
    const email = 'changed@example.com';
    await member.call(accountRoutes.requestEmailChange, { body: { email } });
    await member.call(accountRoutes.changeEmail, {
      body: { email, code: await member.readLatestEmailCode(email) },
    });
    await expect(signInStaff(server.url, email)).rejects.toThrow('403');
  });
});

describe('a console session', () => {
  test('is not opened by a moderator’s member token', async () => {
    const member = await server.createUser();
    await runCommand('grant', member.email);
    expect(await getSessionStatus(member.headers)).toBe(401);
    expect(await getSessionStatus({ Cookie: `${STAFF_COOKIE_NAME}=${member.token}` })).toBe(401);
  });

  test.each([
    [{ 'Sec-Fetch-Site': 'same-origin' }, 200],
    [{ 'Sec-Fetch-Site': 'same-site' }, 403],
    [{ 'Sec-Fetch-Site': 'cross-site' }, 403],
    [{ Origin: 'https://other.example' }, 403],
  ])('answers %j with %d', async (headers, expectedStatus) => {
    const staff = await createStaff(server);
    expect(await getSessionStatus({ ...staff.headers, ...headers })).toBe(expectedStatus);
  });

  test.each([
    ['sign-out', ({ staff }) => staff.call(consoleRoutes.signOutStaff)],
    ['revocation of the role', ({ member }) => runCommand('revoke', member.email)],
    ['deletion of the account', ({ member }) => member.call(accountRoutes.deleteMe)],
    ['expiry', () => server.advanceClock(12 * HOUR_SECONDS)],
  ])('ends on %s', async (_name, endSession) => {
    const member = await server.createUser();
    const staff = await createStaff(server, member.email);
    await endSession({ staff, member });
    expect(await getSessionStatus(staff.headers)).toBe(401);
  });
});

describe('the operator’s command', () => {
  test('lists an address from its grant to its revocation', async () => {
    await runCommand('grant', ' Listed@Example.com ');
    expect((await runCommand('list')).output).toContain('listed@example.com\tactive');
    await runCommand('revoke', 'LISTED@example.com');
    expect((await runCommand('list')).output).not.toContain('listed@example.com');
  });

  test.each([
    [[], 2],
    [['grant'], 2],
    [['grant', 'not-an-address'], 2],
    [['promote', 'a@example.com'], 2],
    [['revoke', 'unknown@example.com'], 1],
  ])('%j exits with %d', async (commandArguments, expectedExitCode) => {
    expect((await runCommand(...commandArguments)).exitCode).toBe(expectedExitCode);
  });
});

describe('search', () => {
  let staff, zoe;
  beforeAll(async () => {
    staff = await createStaff(server);
    zoe = await server.createUser({
      handle: 'zoe',
      displayName: 'Zoé Müller',
      email: 'zm@mail.example',
    });
    await server.createUser({ handle: 'zoe_fan' });
    await suspendMember(staff, (await server.createUser({ handle: 'zoexfan' })).id);
  });

  async function searchHandles(query) {
    const members = await listAllItems(staff, consoleRoutes.searchMembers, {
      query: { ...query, limit: 1 },
    });
    return members.map(member => member.handle);
  }

  test.each([
    [{ q: ' @Zoe ' }, ['zoe', 'zoexfan', 'zoe_fan']],
    [{ q: 'muller' }, ['zoe']],
    [{ q: 'ZM@mail.example' }, ['zoe']],
    [{ q: 'zoe_' }, ['zoe_fan']],
    [{ q: '％' }, []],
    [{ scope: 'suspended' }, ['zoexfan']],
  ])('for people with %j finds %j', async (query, expectedHandles) => {
    expect(await searchHandles(query)).toEqual(expectedHandles);
  });

  test('finds a member by id', async () => {
    expect(await searchHandles({ q: zoe.id })).toEqual(['zoe']);
  });

  test('finds a closed hub', async () => {
    const hub = await createHub(zoe, [], { name: 'Café closed' });
    await createHub(zoe, [], { name: 'Café open' });
    await staff.call(consoleRoutes.removeTarget, {
      params: { targetType: 'hub', targetId: hub.id },
      body: { reason: 'scam' },
    });
    const hubs = await listAllItems(staff, consoleRoutes.searchHubs, {
      query: { q: 'cafe', scope: 'closed' },
    });
    expect(getIds(hubs)).toEqual([hub.id]);
  });
});

test('the overview counts the activity of each UTC day', async () => {
  const hoursUntilDayAfterTomorrow = 48 - server.context.clock.now().getUTCHours();
  await server.advanceClock(hoursUntilDayAfterTomorrow * HOUR_SECONDS);
  const staff = await createStaff(server);
  const [first, second] = await server.createUsers(2);
  await startLive(first);
  await first.call(companionRoutes.sendMessage, { body: { text: 'I want to kill myself' } });
  await submitReport(first, 'user', second.id);
  await submitReport(second, 'user', first.id, { reason: 'selfHarm' });
  await server.advanceClock(2 * HOUR_SECONDS);
  await dismissCase(staff, (await listCaseIds(server, second.id))[0]);

  const overview = overviewSchema.parse(
    await staff.call(consoleRoutes.getOverview, { query: { dayCount: 2 } }),
  );
  expect(overview).toMatchObject({
    openCaseCount: 1,
    urgentCaseCount: 1,
    days: [
      { reportCount: 0, newMemberCount: 0, medianDecisionSeconds: null },
      { reportCount: 2, decisionCount: 1, newMemberCount: 2, liveCount: 1, crisisReferralCount: 1 },
    ],
  });
  expect(Math.round(overview.days[1].medianDecisionSeconds / HOUR_SECONDS)).toBe(2);
});
