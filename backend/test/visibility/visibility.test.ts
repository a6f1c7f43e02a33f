import fc from 'fast-check';
import { setUpTestServer, sql } from '../../../test/support';
import { createHub } from '../../../test/support/chat';
import { startLive } from '../../../test/support/live';
import { commandArbitrary, runCommand } from './commands';
import type { Model, ModelUser } from './model';
import { listExpectedReads, type ExpectedRead } from './reads';

const USER_COUNT = 5;
const HUB_MEMBER_COUNT = 3;
const COMMAND_COUNT = 70;
const TEST_TIMEOUT_MS = 300_000;
// Shrinking would replay hundreds of runs. The failed assertion already names the route.
const RUN_OPTIONS = { seed: 20_240_611, numRuns: 12, endOnFailure: true };

const server = setUpTestServer();

async function createModel(): Promise<Model> {
  await server.db.execute(sql`DELETE FROM hubs`);
  await server.db.execute(sql`DELETE FROM users`);
  const clients = await server.createUsers(USER_COUNT);
  const users = clients.map((client, index): ModelUser => ({
    id: client.id,
    client,
    status: 'active',
    isPrivate: false,
    isHubMember: index < HUB_MEMBER_COUNT,
    follows: new Map(),
    blockedUsers: new Set(),
  }));
  return { users, posts: [], lives: [] };
}

/** Runs after the commands, because advancing the clock ends a session without a connected host. */
async function startLives(model: Model, hosts: ModelUser[]): Promise<void> {
  const [owner, ...members] = hosts.filter(host => host.isHubMember).map(host => host.client);
  const hub = owner && (await createHub(owner, members));
  for (const host of hosts) {
    const isInHub = host.isHubMember && host.client !== owner;
    const { id } = await startLive(host.client, { hubId: isInHub ? hub.id : undefined });
    model.lives.push({ id, host, isInHub });
  }
}

async function performRead(viewer: ModelUser, { route, params, query }: ExpectedRead) {
  try {
    const reply = await viewer.client.call(route, { params, query });
    const records = reply.items ?? reply.people;
    return { ...reply, keys: records?.map(record => record.id ?? record.author.id).sort() };
  } catch (error) {
    return { errorStatus: error.status };
  }
}

test(
  'every read agrees with the model of the visibility rules',
  async () => {
    const commandsArbitrary = fc.array(commandArbitrary, {
      minLength: COMMAND_COUNT,
      maxLength: COMMAND_COUNT,
    });
    const property = fc.asyncProperty(commandsArbitrary, async commands => {
      const model = await createModel();
      for (const command of commands) await runCommand(server, model, command);
      const activeUsers = model.users.filter(user => user.status === 'active');
      await startLives(model, activeUsers);

      for (const viewer of activeUsers) {
        for (const read of listExpectedReads(model, viewer)) {
          const { path } = read.route;
          expect({ [path]: await performRead(viewer, read) }).toMatchObject({
            [path]: read.expected,
          });
        }
      }
    });
    await fc.assert(property, { ...RUN_OPTIONS, includeErrorInReport: true });
  },
  TEST_TIMEOUT_MS,
);
