import { createSocket } from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import { IceUdpMuxListener } from 'node-datachannel';
import { ConfigurationError } from '../config/settingTypes';

const DEFAULT_UDP_PORT = 7900;

/** The one UDP port that carries every peer of this process. */
export interface MediaEndpoint {
  /** Undefined binds every interface, because behind NAT the public address is not a local one. */
  bindAddress: string | undefined;
  publicAddresses: string[];
  port: number;
  /** Keeps the port bound while no peer is connected. */
  listener: IceUdpMuxListener;
}

async function findFreeUdpPort(address: string): Promise<number> {
  const socket = createSocket('udp4').bind(0, address);
  await once(socket, 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

async function selectPort(
  firstPort: number | undefined,
  processIndex: number,
  loopbackAddress: string | undefined,
): Promise<number> {
  if (firstPort === undefined && loopbackAddress) return findFreeUdpPort(loopbackAddress);
  return (firstPort ?? DEFAULT_UDP_PORT) + processIndex;
}

export async function openMediaEndpoint(options: {
  publicHosts: string[];
  firstPort: number | undefined;
  processIndex: number;
}): Promise<MediaEndpoint> {
  const records = await Promise.all(options.publicHosts.map(host => lookup(host, { all: true })));
  const addresses = [...new Set(records.flat().map(record => record.address))];
  const loopbackAddress = addresses.find(address => address.startsWith('127.'));
  const port = await selectPort(options.firstPort, options.processIndex, loopbackAddress);
  try {
    return {
      bindAddress: loopbackAddress,
      publicAddresses: loopbackAddress ? [loopbackAddress] : addresses,
      port,
      listener: new IceUdpMuxListener(port, loopbackAddress),
    };
  } catch (cause) {
    throw new ConfigurationError(
      `Cannot bind UDP port ${port}. Set RELAY_UDP_PORT to a free port.`,
      { cause },
    );
  }
}
