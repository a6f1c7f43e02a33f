import { ROUTES } from '@afterglow/contract';
import { buildRoutePath, type Route } from '@afterglow/contract/core';
import { setUpTestServer, type ApiClient } from '../../../test/support';
import { createStaff } from '../../../test/support/moderation';
import { createFixture } from './fixture';
import { generateRequests, generateValidRequest } from './requests';

const FIRST_SEED = 1;
const REJECTION_CODES = ['invalid_request', 'unauthorized'];

const server = setUpTestServer();
let readOnlyFixture, readOnlyStaff;

beforeAll(async () => {
  // With two fixtures, the lists of hubs, cases and posts have a second page.
  await createFixture(server);
  readOnlyFixture = await createFixture(server);
  readOnlyStaff = await createStaff(server);
});

function toUrlText(value: unknown): string {
  return typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));
}

async function sendRequest(client: ApiClient, route: Route, { params, query, body }) {
  const textParams = Object.entries(params).map(([name, value]) => [name, toUrlText(value)]);
  const url = new URL(buildRoutePath(route, Object.fromEntries(textParams)), server.url);
  for (const [name, values = []] of Object.entries(query)) {
    for (const value of [values].flat()) url.searchParams.append(name, toUrlText(value));
  }
  const response = await fetch(url, {
    method: route.method.toUpperCase(),
    headers: { ...client.headers, 'Content-Type': 'application/json' },
    body: route.method === 'get' ? undefined : JSON.stringify(body),
  });
  return { status: response.status, reply: JSON.parse((await response.text()) || '{}') };
}

/** Writes are sent one at a time, so that a failure can be reproduced. */
async function sendRequests(client: ApiClient, route: Route, requests) {
  const getResult = async request => ({ request, ...(await sendRequest(client, route, request)) });
  if (route.method === 'get') return Promise.all(requests.map(getResult));
  const results = [];
  for (const request of requests) results.push(await getResult(request));
  return results;
}

/** A route that writes gets its own records, which it may change or delete. */
async function prepareRoute(route: Route) {
  const isReadOnly = route.method === 'get';
  const fixture = isReadOnly ? readOnlyFixture : await createFixture(server);
  if (route.access !== 'staff') return { fixture, client: fixture.member };
  return { fixture, client: isReadOnly ? readOnlyStaff : await createStaff(server) };
}

async function findValidCursor(client: ApiClient, route: Route, request) {
  if (!route.query?.shape.cursor) return undefined;
  const query = { ...request.query, limit: 1 };
  return (await sendRequest(client, route, { ...request, query })).reply.nextCursor;
}

// The local store accepts no App Store notification, which that route reports as a 503.
function isServerError({ status, reply }): boolean {
  return status >= 500 && reply.error?.code !== 'store_unavailable';
}

function hasReachedHandler({ status, reply }): boolean {
  return status < 300 || (reply.error && !REJECTION_CODES.includes(reply.error.code));
}

test.each(ROUTES.map((route, index) => [route.method, route.path, route, FIRST_SEED + index]))(
  '%s %s answers malformed input without a server error',
  async (_method, _path, route, seed) => {
    const { fixture, client } = await prepareRoute(route);
    const validRequest = generateValidRequest(route, fixture, seed);
    const validCursor = await findValidCursor(client, route, validRequest);

    const requests = generateRequests(route, fixture, { seed, validCursor });
    const results = await sendRequests(client, route, requests);

    const failedRequests = results
      .filter(isServerError)
      .map(({ status, request }) => `${status} ${JSON.stringify(request).slice(0, 300)}`);
    expect(failedRequests).toEqual([]);
    expect(results.some(hasReachedHandler)).toBe(true);
  },
);
