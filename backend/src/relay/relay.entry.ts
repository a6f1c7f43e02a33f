import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { z } from 'zod';
import { ConfigurationError } from '../config/settingTypes';
import { relaySettingsShape } from '../config/streamingSettings';
import { runProcess } from '../processLifecycle';
import { createControlServer } from './controlServer';
import { openMediaEndpoint } from './mediaEndpoint';
import type { RelayReadyMessage } from './protocol';
import { Relay } from './relay';

const settingsSchema = z.object({
  ...relaySettingsShape,
  RELAY_PUBLIC_ADDRESS: relaySettingsShape.RELAY_PUBLIC_ADDRESS.unwrap(),
  RELAY_SECRET: relaySettingsShape.RELAY_SECRET.unwrap(),
  RELAY_CONTROL_PORT: z.coerce.number().int().min(0).max(65_535).default(7800),
  RELAY_PROCESS_INDEX: z.coerce.number().int().min(0).default(0),
});

// A child relay ends with its server, even one that was killed.
process.on('disconnect', () => process.exit());

await runProcess(async () => {
  const { data: settings, error } = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)),
  );
  if (!settings) throw new ConfigurationError(z.prettifyError(error));

  const endpoint = await openMediaEndpoint({
    publicHosts: settings.RELAY_PUBLIC_ADDRESS,
    firstPort: settings.RELAY_UDP_PORT,
    processIndex: settings.RELAY_PROCESS_INDEX,
  });
  const relay = new Relay(endpoint, settings.RELAY_MAX_VIEWERS);
  const server = createControlServer(relay, settings.RELAY_SECRET);
  await once(server.listen(settings.RELAY_CONTROL_PORT, settings.RELAY_CONTROL_HOST), 'listening');

  const controlUrl = `http://${settings.RELAY_CONTROL_HOST}:${(server.address() as AddressInfo).port}`;
  if (process.send) process.send({ controlUrl } satisfies RelayReadyMessage);
  else
    process.stdout.write(`Relay listening at ${controlUrl}, media on UDP port ${endpoint.port}\n`);

  return async () => {
    server.close().closeAllConnections();
    relay.closeAllRooms();
    await once(server, 'close');
  };
});
