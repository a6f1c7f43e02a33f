export { sql } from '../../backend/src/db';
export { ApiClient } from '../../dev/server/apiClient';
export type { ServerHandle } from './serverHandle';
export { startServerProcess, type ServerProcess } from './serverProcess';
export {
  setUpTestServer,
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';
export { TestSocket, type TestChannel } from './testSocket';
export { createTestStorage } from './testStorage';
export { TestUser } from './testUser';
export { waitUntil } from './waitUntil';
