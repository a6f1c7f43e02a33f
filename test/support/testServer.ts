import { startDevServer, type DevServer, type DevServerOptions } from '../../dev/server/devServer';
import { ServerHandle } from './serverHandle';
import { createTestStorage, type TestStorage } from './testStorage';

export interface TestServerOptions extends Partial<Omit<DevServerOptions, 'databaseUrl'>> {
  /** Another server's storage, to run two servers on one database. Its creator removes it. */
  storage?: TestStorage;
}

/** The dev server in this process, on a throwaway database. */
export class TestServer extends ServerHandle {
  storage: TestStorage;
  private options: TestServerOptions;
  private devServer: DevServer;

  get url() {
    return this.devServer.url;
  }

  get context() {
    return this.devServer.context;
  }

  get db() {
    return this.context.db;
  }

  get standIns() {
    return this.devServer.standIns;
  }

  async start(options: TestServerOptions = {}): Promise<this> {
    this.options = options;
    this.storage = options.storage ?? (await createTestStorage());
    await this.listen('0');
    return this;
  }

  /** Restarts on the same port and storage. `runWhileStopped` runs in between. */
  async restart(runWhileStopped?: () => Promise<unknown>): Promise<void> {
    await this.devServer.stop();
    await runWhileStopped?.();
    await this.listen(new URL(this.url).port);
  }

  async stop(): Promise<void> {
    this.disconnectSockets();
    await this.devServer?.stop();
    if (!this.options.storage) await this.storage?.remove();
  }

  private async listen(port: string): Promise<void> {
    this.devServer = await startDevServer({
      ...this.options,
      databaseUrl: this.storage.databaseUrl,
      environment: {
        PORT: port,
        LOG_LEVEL: 'error',
        MEDIA_DIRECTORY: this.storage.mediaDirectory,
        ...this.options.environment,
      },
    });
  }
}

export function startTestServer(options?: TestServerOptions): Promise<TestServer> {
  return new TestServer().start(options);
}

/** Starts a server before the tests of the enclosing Jest scope, and stops it after them. */
export function setUpTestServer(getOptions: () => TestServerOptions = () => ({})): TestServer {
  const server = new TestServer();
  beforeAll(() => server.start(getOptions()));
  afterAll(() => server.stop());
  return server;
}
