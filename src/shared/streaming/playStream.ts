import { HOST_SEAT, SEAT_COUNT, type StreamMode } from '@afterglow/contract/streaming';
import type { RtcPeerConnection, RtcStream } from '../device/rtc';
import { ReconnectingStream } from './reconnectingStream';
import { SpeechDetector } from './speechDetector';
import { StallDetector } from './stallDetector';
import type { MediaHandler } from './streamSession';
import type { StreamOptions } from './types';

const HOST_TIMEOUT_MS = 1500;

interface PlayStreamOptions extends StreamOptions {
  mode: StreamMode;
  /** Called again with a new stream after each reconnect. */
  onStream(stream: RtcStream): void;
  onSpeakingSeatsChange?(seats: number[]): void;
}

export interface StreamPlayer {
  close(): void;
}

function attachReceivers(
  peerConnection: RtcPeerConnection,
  options: PlayStreamOptions,
): MediaHandler {
  const addReceiver = (kind: string) =>
    peerConnection.addTransceiver(kind, { direction: 'recvonly' });
  const seats = Array.from({ length: options.mode === 'audio' ? SEAT_COUNT : 1 }, (_, seat) => ({
    seat,
    transceiver: addReceiver('audio'),
    speech: new SpeechDetector(),
  }));
  const audioTransceivers = seats.map(({ transceiver }) => transceiver);
  const videoTransceivers = options.mode === 'video' ? [addReceiver('video')] : [];
  const hostTransceivers = [
    ...audioTransceivers.slice(HOST_SEAT, HOST_SEAT + 1),
    ...videoTransceivers,
  ];
  const hostStall = new StallDetector();
  const listSpeakingSeats = () =>
    seats.filter(({ speech }) => speech.isSpeaking).map(({ seat }) => seat);

  return {
    handleAnswer() {
      const tracks = [...audioTransceivers, ...videoTransceivers].flatMap(
        ({ receiver }) => receiver.track ?? [],
      );
      options.onStream(options.rtc.createStream(tracks));
    },

    handleStats({ inboundByMid }) {
      const changes = seats.map(({ speech, transceiver }) =>
        speech.recordSample(inboundByMid.get(transceiver.mid)),
      );
      if (changes.includes(true)) options.onSpeakingSeatsChange?.(listSpeakingSeats());

      const hostPacketCount = hostTransceivers.reduce(
        (count, { mid }) => count + (inboundByMid.get(mid)?.packetCount ?? 0),
        0,
      );
      if (hostStall.recordSample(hostPacketCount) >= HOST_TIMEOUT_MS) return false;
      return hostPacketCount > 0 ? true : undefined;
    },

    handleClose() {
      if (listSpeakingSeats().length > 0) options.onSpeakingSeatsChange?.([]);
    },
  };
}

/** Plays a room through WHEP. An audio room's stream has one track for each seat. */
export function playStream(options: PlayStreamOptions): StreamPlayer {
  const stream = new ReconnectingStream(options, peerConnection =>
    attachReceivers(peerConnection, options),
  );
  return { close: () => stream.close() };
}
