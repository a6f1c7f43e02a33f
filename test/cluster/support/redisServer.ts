import { tmpdir } from 'node:os';
import { findFreePorts } from '../../support/freePorts';
import { ServiceProcess } from '../../support/serviceProcess';

/** Starts `redis-server` on loopback, without persistence. */
export async function startRedisServer(): Promise<ServiceProcess & { url: string }> {
  const [port] = await findFreePorts(1);
  const redis = new ServiceProcess(
    ['redis-server', '--bind', '127.0.0.1', '--port', String(port), '--save', ''],
    { cwd: tmpdir(), readyText: 'Ready to accept connections' },
  );
  return Object.assign(await redis.start(), { url: `redis://127.0.0.1:${port}` });
}
