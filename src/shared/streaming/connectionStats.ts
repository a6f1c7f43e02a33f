import type { RtcPeerConnection, RtcStats } from '../device/rtc';

/** Counters since the connection started. */
export interface MediaCounters {
  packetCount: number;
  audioEnergy: number;
  audioSeconds: number;
}

export interface ConnectionStats {
  /** Media and RTCP. The relay sends something at least twice a second. */
  receivedByteCount: number;
  isClosedByPeer: boolean;
  inboundByMid: Map<string | null, MediaCounters>;
  microphone: MediaCounters | undefined;
}

function readCounters(stats: RtcStats): MediaCounters {
  return {
    packetCount: Number(stats.packetsReceived ?? 0),
    audioEnergy: Number(stats.totalAudioEnergy ?? 0),
    audioSeconds: Number(stats.totalSamplesDuration ?? 0),
  };
}

export async function readConnectionStats(
  peerConnection: RtcPeerConnection,
): Promise<ConnectionStats> {
  const result: ConnectionStats = {
    receivedByteCount: 0,
    isClosedByPeer: false,
    inboundByMid: new Map(),
    microphone: undefined,
  };
  (await peerConnection.getStats()).forEach(stats => {
    if (stats.type === 'transport') {
      result.receivedByteCount += Number(stats.bytesReceived ?? 0);
      result.isClosedByPeer = stats.dtlsState === 'closed';
    } else if (stats.type === 'inbound-rtp') {
      result.inboundByMid.set(String(stats.mid), readCounters(stats));
    } else if (stats.type === 'media-source' && stats.kind === 'audio') {
      result.microphone = readCounters(stats);
    }
  });
  return result;
}
