import { once } from 'node:events';
import { startTestServer } from '../../support';
import { seedFixtures } from './seedFixtures';

const disconnection = once(process, 'disconnect');
const server = await startTestServer();
try {
  process.send(await seedFixtures(server));
  await disconnection;
} finally {
  await server.stop();
}
process.exit();
