import { consoleRoutes } from '@afterglow/contract/moderation';
import type { StreamGrant, StreamMode } from '@afterglow/contract/streaming';
import { AudioLines } from 'lucide-react';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { playStream, type StreamRtc, type StreamState } from '../../../../src/shared/streaming';
import { callApi, isRefusal } from '../../api/client';

const browserRtc: StreamRtc = {
  createPeerConnection: configuration => new RTCPeerConnection(configuration),
  createStream: (tracks: MediaStreamTrack[]) => new MediaStream(tracks),
};

const STATE_MESSAGES: Record<StreamState, string> = {
  connecting: 'Connecting…',
  connected: 'Connected. The room can’t see you.',
  reconnecting: 'Waiting for the host’s signal…',
  full: 'The room is full. Retrying…',
  replaced: 'The stream has stopped.',
  unsupported: 'This browser can’t play the stream.',
  closed: 'The stream has stopped.',
};

async function requestGrant(sessionId: string): Promise<StreamGrant | null> {
  try {
    return (await callApi(consoleRoutes.watchLive, { params: { id: sessionId } })).stream;
  } catch (error) {
    if (isRefusal(error)) return null;
    throw error;
  }
}

function TrackPlayer({ track }: { track: MediaStreamTrack }): ReactElement {
  const elementRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (elementRef.current) elementRef.current.srcObject = new MediaStream([track]);
  }, [track]);

  if (track.kind === 'audio') return <audio ref={elementRef} autoPlay />;
  return (
    <video
      ref={elementRef}
      autoPlay
      playsInline
      muted
      aria-label="Live video"
      className="absolute inset-0 size-full"
    />
  );
}

export function LivePlayer({
  sessionId,
  mode,
}: {
  sessionId: string;
  mode: StreamMode;
}): ReactElement {
  const [state, setState] = useState<StreamState>('connecting');
  const [tracks, setTracks] = useState<MediaStreamTrack[]>([]);
  const [isSpeaking, setIsSpeaking] = useState(false);

  useEffect(() => {
    const player = playStream({
      rtc: browserRtc,
      mode,
      requestGrant: () => requestGrant(sessionId),
      onStateChange: setState,
      onStream: stream => setTracks((stream as MediaStream).getTracks()),
      onSpeakingSeatsChange: seats => setIsSpeaking(seats.length > 0),
    });
    return () => player.close();
  }, [sessionId, mode]);

  return (
    <>
      {tracks.map(track => (
        <TrackPlayer key={track.id} track={track} />
      ))}
      {mode === 'audio' && (
        <AudioLines size={48} className={isSpeaking ? 'text-live' : 'text-muted'} />
      )}
      <p
        role="status"
        className="absolute bottom-3 left-3 rounded-full bg-surface px-3 py-1 text-xs"
      >
        {STATE_MESSAGES[state]}
      </p>
    </>
  );
}
