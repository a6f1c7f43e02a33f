import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { waitUntil } from '../../support';
import { findFreePorts } from '../../support/freePorts';

const HOST = '127.0.0.1';
const BUCKET = 'afterglow';
const START_TIMEOUT_MS = 120_000;
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap(name => [
  `${name}.port`,
  `${name}.port.grpc`,
]);

/** Starts SeaweedFS (`weed` on PATH) on loopback, with one empty bucket. */
export async function startS3Server() {
  const directory = await mkdtemp(join(tmpdir(), 'afterglow-s3-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = {
    name: 'test',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = await findFreePorts(PORT_FLAGS.length);
  const flags = {
    ...Object.fromEntries(PORT_FLAGS.map((flag, index) => [flag, ports[index]])),
    dir: directory,
    ip: HOST,
    'ip.bind': HOST,
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 128,
    'volume.max': 32,
    'filer.localSocket': join(directory, 'filer.sock'),
    s3: true,
    's3.config': 's3.json',
    's3.localSocket': join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const flagArguments = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const child = spawn('weed', ['server', ...flagArguments], { cwd: directory, stdio: 'ignore' });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  const endpoint = `http://${HOST}:${ports[0]}`;
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
    forcePathStyle: true,
    defaultsMode: 'standard',
  });

  async function stopServer() {
    client.destroy();
    child.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true });
  }

  await waitUntil(
    () => client.createBucket({ Bucket: BUCKET }).catch(() => false),
    START_TIMEOUT_MS,
  ).catch(async error => {
    await stopServer();
    throw error;
  });

  return {
    stop: stopServer,
    environment: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    /** Lists the objects and unfinished multipart uploads whose key contains `text`. */
    async listKeys(text: string): Promise<string[]> {
      const { Contents = [] } = await client.listObjectsV2({ Bucket: BUCKET });
      const { Uploads = [] } = await client.listMultipartUploads({ Bucket: BUCKET });
      return [...Contents, ...Uploads].map(({ Key }) => Key).filter(key => key.includes(text));
    },
  };
}
