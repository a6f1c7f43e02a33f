import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Database } from '../../backend/src/db';
import { createLogger } from '../../backend/src/logger';
import { ServerHandle } from './serverHandle';
import type { TestServerOptions } from './testServer';
import { createTestStorage, type TestStorage } from './testStorage';

const ENTRY_PATH = fileURLToPath(new URL('serverProcess.entry.ts', import.meta.url));

type ServerProcessOptions = Pick<TestServerOptions, 'environment' | 'rateLimits' | 'storage'> & {
  /** Extra Node options, for example `--cpu-prof`. */
  execArgv?: string[];
};

/** The dev server as a child process, which can be killed and measured. */
export class ServerProcess extends ServerHandle {
  child: ChildProcess;
  private serverUrl = 'http://localhost:0';
  private readonly database: Database;

  constructor(
    readonly storage: TestStorage,
    private readonly options: ServerProcessOptions,
  ) {
    super();
    this.database = Database.connect(storage.databaseUrl, 4, createLogger('silent'));
  }

  get url() {
    return this.serverUrl;
  }

  get db() {
    return this.database;
  }

  /** After `kill`, it starts again on the same port. */
  async start(): Promise<this> {
    const { environment, rateLimits, execArgv = [] } = this.options;
    const serverOptions = {
      databaseUrl: this.storage.databaseUrl,
      rateLimits,
      environment: {
        PORT: new URL(this.serverUrl).port,
        LOG_LEVEL: 'error',
        MEDIA_DIRECTORY: this.storage.mediaDirectory,
        ...environment,
      },
    };
    this.child = fork(ENTRY_PATH, [JSON.stringify(serverOptions)], {
      execArgv: ['--import', 'tsx', '--expose-gc', ...execArgv],
    });
    this.serverUrl = await new Promise((resolve, reject) => {
      this.child.once('message', ({ url }) => resolve(url));
      this.child.once('exit', exitCode =>
        reject(new Error(`Server exited with code ${exitCode}.`)),
      );
    });
    return this;
  }

  async readResourceUsage({ collectGarbage = false } = {}): Promise<{
    cpuUsage: NodeJS.CpuUsage;
    memoryUsage: NodeJS.MemoryUsage;
  }> {
    this.child.send({ collectGarbage });
    const [usage] = await once(this.child, 'message');
    return usage;
  }

  async kill(): Promise<void> {
    this.child.kill('SIGKILL');
    await once(this.child, 'exit');
  }

  async stop(): Promise<void> {
    this.disconnectSockets();
    if (this.child.exitCode === null && this.child.signalCode === null) {
      this.child.disconnect();
      await once(this.child, 'exit');
    }
    await this.database.close();
    if (!this.options.storage) await this.storage.remove();
  }
}

export async function startServerProcess(
  options: ServerProcessOptions = {},
): Promise<ServerProcess> {
  return new ServerProcess(options.storage ?? (await createTestStorage()), options).start();
}
