import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { httpUrlSetting, listSetting } from './settingTypes';

const MAX_DEFAULT_RELAY_PROCESS_COUNT = 8;

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return listSetting.pipe(z.array(itemSchema)).default([]);
}

const portSchema = z.coerce.number().int().min(1).max(65_535);

/** The settings that a relay process reads. A server passes them on to its child relays. */
export const relaySettingsShape = {
  /** IP addresses or host names at which phones reach the relay. Default: PUBLIC_URL's host. */
  RELAY_PUBLIC_ADDRESS: createListSchema(z.union([z.ipv4(), z.ipv6(), z.hostname()])),
  /** The media port of the first relay process. Default: 7900, or a free port on loopback. */
  RELAY_UDP_PORT: portSchema.optional(),
  /** The private address on which the relay accepts requests from servers and edges. */
  RELAY_CONTROL_HOST: z
    .hostname()
    .refine(host => host !== '0.0.0.0', 'Expected an address that other machines can connect to')
    .default('127.0.0.1'),
  RELAY_MAX_VIEWERS: z.coerce.number().int().min(0).default(200),
  /** Authenticates servers to relays. Default for child relays: derived from SERVER_SECRET. */
  RELAY_SECRET: z.string().min(32).optional(),
};

export const streamingSettingsShape = {
  ...relaySettingsShape,
  RELAY_PROCESS_COUNT: z.coerce
    .number()
    .int()
    .min(1)
    .default(Math.min(Math.ceil(availableParallelism() / 2), MAX_DEFAULT_RELAY_PROCESS_COUNT)),
  /** Control URLs of standalone relays. When set, the server starts no child relay. */
  RELAY_URLS: createListSchema(httpUrlSetting),
  /** WebRTC URLs of MediaMTX edges, with credentials: `http://user:password@host:8889`. */
  EDGE_URLS: createListSchema(httpUrlSetting),
  EDGE_API_PORT: portSchema.default(9997),
  EDGE_MAX_VIEWERS: z.coerce.number().int().min(1).default(500),
  TURN_URLS: createListSchema(z.string().regex(/^turns?:\S+$/, 'Expected a turn: or turns: URL')),
  /** coturn's `static-auth-secret`. */
  TURN_SECRET: z.string().min(16).optional(),
};
