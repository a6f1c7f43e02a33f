import { execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { findFreePorts } from '../../support/freePorts';
import { ServiceProcess } from '../../support/serviceProcess';
import type { TestStorage } from '../../support/testStorage';

function readOutput(program: string, ...programArguments: string[]): string {
  return execFileSync(program, programArguments, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getServerAccount(): { uid: number; gid: number } {
  const { uid, gid } = userInfo();
  if (uid !== 0) return { uid, gid };
  return {
    uid: Number(readOutput('id', '-u', 'postgres')),
    gid: Number(readOutput('id', '-g', 'postgres')),
  };
}

/** Starts a throwaway PostgreSQL cluster on loopback. `storage.remove` stops and deletes it. */
export async function startPostgresServer(): Promise<ServiceProcess & { storage: TestStorage }> {
  const binDirectory = readOutput('pg_config', '--bindir');
  const directory = await mkdtemp(join(tmpdir(), 'afterglow-postgres-'));
  const spawnOptions = { ...getServerAccount(), cwd: directory, env: { LC_ALL: 'C' } };
  await chown(directory, spawnOptions.uid, spawnOptions.gid);
  execFileSync(
    join(binDirectory, 'initdb'),
    ['--pgdata=data', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync'],
    spawnOptions,
  );

  const [port] = await findFreePorts(1);
  const postgres = new ServiceProcess(
    [
      join(binDirectory, 'postgres'),
      '-Ddata',
      `--port=${port}`,
      '--listen_addresses=127.0.0.1',
      '--unix_socket_directories=',
      '--fsync=off',
    ],
    { ...spawnOptions, readyText: 'ready to accept connections' },
  );
  const storage = {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    mediaDirectory: join(directory, 'media'),
    async remove() {
      await postgres.stop('SIGQUIT');
      await rm(directory, { recursive: true });
    },
  };
  return Object.assign(await postgres.start(), { storage });
}
