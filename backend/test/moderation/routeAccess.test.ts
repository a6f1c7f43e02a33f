import { randomUUID } from 'node:crypto';
import { ROUTES } from '@afterglow/contract';
import { buildRoutePath } from '@afterglow/contract/core';
import { CONSOLE_API_PATH, consoleRoutes } from '@afterglow/contract/moderation';
import { setUpTestServer } from '../../../test/support';
import { createStaff, suspendMember } from '../../../test/support/moderation';

// These lists, not the contract's `access` field, define the expected result. A route that is in
// neither must require an active member or, under the console's path, staff.
const PUBLIC_ROUTES = [
  'GET /config',
  'GET /health',
  'GET /openapi.json',
  'POST /auth/apple',
  'POST /auth/code',
  'POST /auth/google',
  'POST /auth/verify',
  'POST /coins/notifications/apple',
  'POST /console/api/auth/code',
  'POST /console/api/auth/verify',
];
const ROUTES_OPEN_WHILE_SUSPENDED = [
  'DELETE /me',
  'GET /handles/:handle',
  'GET /me',
  'GET /me/export',
  'POST /auth/sign-out',
  'POST /me/export',
  'POST /me/onboarding',
  'POST /me/restore',
];

const NO_HANDLER_STATUS = 501;
const ACCESS_ERROR_CODES = ['unauthorized', 'account_suspended'];

const server = setUpTestServer(() => ({
  handlePageRequest: (_request, response) => response.sendStatus(NO_HANDLER_STATUS),
}));

function getRouteName({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

function getExpectedAccess(route) {
  if (PUBLIC_ROUTES.includes(getRouteName(route))) return 'public';
  if (ROUTES_OPEN_WHILE_SUSPENDED.includes(getRouteName(route))) return 'account';
  return route.path.startsWith(CONSOLE_API_PATH) ? 'staff' : 'member';
}

/** `admitted` includes a request that validation or the handler then rejects. */
async function getAccessResult(route, headers) {
  const parameterNames = route.path.match(/(?<=:)\w+/g) ?? [];
  const params = Object.fromEntries(parameterNames.map(name => [name, randomUUID()]));
  const { status, body } = await server.http[route.method](buildRoutePath(route, params)).set(
    headers,
  );
  if (status === NO_HANDLER_STATUS) return 'no handler';
  if (status === 500) return 'server error';
  return ACCESS_ERROR_CODES.includes(body.error?.code) ? body.error.code : 'admitted';
}

/** Signing out and deleting the account end a session, so such routes get their own client. */
async function expectAccessResults(createClient, expectedResultsByAccess) {
  const sharedClient = await createClient();
  const results = {};
  const expectedResults = {};
  for (const route of ROUTES) {
    const mayEndSession = route.access === 'account' || route === consoleRoutes.signOutStaff;
    const { headers } = mayEndSession ? await createClient() : sharedClient;
    results[getRouteName(route)] = await getAccessResult(route, headers);
    expectedResults[getRouteName(route)] = expectedResultsByAccess[getExpectedAccess(route)];
  }
  expect(results).toEqual(expectedResults);
}

test.each([
  ['public', PUBLIC_ROUTES],
  ['account', ROUTES_OPEN_WHILE_SUSPENDED],
])('the routes with %s access are exactly the listed ones', (access, expectedNames) => {
  const routeNames = ROUTES.filter(route => route.access === access).map(getRouteName);
  expect(routeNames.toSorted()).toEqual(expectedNames.toSorted());
});

test('no two routes share a method and path', () => {
  const patterns = ROUTES.map(route => getRouteName(route).replace(/:\w+/g, ':'));
  expect(patterns).toEqual([...new Set(patterns)]);
});

test('an anonymous client is admitted only to public routes', () =>
  expectAccessResults(() => server.anonymous, {
    public: 'admitted',
    account: 'unauthorized',
    member: 'unauthorized',
    staff: 'unauthorized',
  }));

test('a member is admitted to every route but those of the console', () =>
  expectAccessResults(() => server.createUser(), {
    public: 'admitted',
    account: 'admitted',
    member: 'admitted',
    staff: 'unauthorized',
  }));

test('a suspended member is admitted only to public routes and their own account', async () => {
  const staff = await createStaff(server);
  async function createSuspendedMember() {
    const member = await server.createUser();
    await suspendMember(staff, member.id);
    return member;
  }
  await expectAccessResults(createSuspendedMember, {
    public: 'admitted',
    account: 'admitted',
    member: 'account_suspended',
    staff: 'unauthorized',
  });
});

test('the staff cookie is admitted only to public routes and the console', () =>
  expectAccessResults(() => createStaff(server), {
    public: 'admitted',
    account: 'unauthorized',
    member: 'unauthorized',
    staff: 'admitted',
  }));

test('the walk detects a route without a handler', async () => {
  expect(await getAccessResult({ method: 'get', path: '/unhandled' }, {})).toBe('no handler');
});
