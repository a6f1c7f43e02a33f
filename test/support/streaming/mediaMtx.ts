import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import { waitUntil } from '../waitUntil';

export function isLoopbackOnly(): boolean {
  return Object.values(networkInterfaces())
    .flat()
    .every(address => address.internal);
}

/** Starts MediaMTX on its default ports of the loopback address `host`. */
export async function startMediaMtx(host: string, configuration: object) {
  if (!isLoopbackOnly()) {
    throw new Error(
      'MediaMTX opens mDNS sockets on every interface. Run it through test/support/withLoopbackOnly.sh.',
    );
  }
  const directory = await mkdtemp(join(tmpdir(), 'afterglow-mediamtx-'));
  const configurationPath = join(directory, 'mediamtx.yml');
  await writeFile(
    configurationPath,
    JSON.stringify({
      logLevel: 'error',
      rtsp: false,
      rtmp: false,
      hls: false,
      srt: false,
      api: true,
      apiAddress: `${host}:9997`,
      webrtcAddress: `${host}:8889`,
      webrtcLocalUDPAddress: `${host}:8189`,
      webrtcIPsFromInterfaces: false,
      webrtcAdditionalHosts: [host],
      ...configuration,
    }),
  );
  const child = spawn('mediamtx', [configurationPath], { cwd: directory, stdio: 'ignore' });
  await once(child, 'spawn');
  await waitUntil(() => fetch(`http://${host}:9997`, { method: 'OPTIONS' }).catch(() => false));
  return {
    url: `http://${host}:8889`,
    pid: child.pid,
    async stop() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
      await rm(directory, { recursive: true, force: true });
    },
  };
}
