import { once } from 'node:events';
import { forkEntryPoint } from '../../../src/entryPoints';
import { RelayClient } from '../../../src/streaming/relayClient';

export const RELAY_SECRET = 'relay-secret-for-tests-0123456789abcdef';

export function getRelayLoad(relayUrl: string) {
  return new RelayClient(RELAY_SECRET).sendCommand(relayUrl, 'getLoad', {}, 30_000);
}

export async function startStandaloneRelay(environment: Record<string, string> = {}) {
  const child = forkEntryPoint('relay/relay', {
    env: {
      RELAY_SECRET,
      RELAY_PUBLIC_ADDRESS: '127.0.0.1',
      RELAY_CONTROL_PORT: '0',
      ...environment,
    },
  });
  const [{ controlUrl }] = await once(child, 'message');
  return {
    url: controlUrl as string,
    async kill() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
  };
}
