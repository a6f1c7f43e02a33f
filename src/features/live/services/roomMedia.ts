import { liveRoutes, type LiveSession } from '@afterglow/contract/live';
import type { StreamGrant } from '@afterglow/contract/streaming';
import { callApi, isApiError, isRefusal } from '#shared/api';
import { showErrorToast } from '#shared/components';
import { getDevice } from '#shared/device';
import { i18n } from '#shared/i18n';
import {
  playStream,
  publishStream,
  type StreamPlayer,
  type StreamPublisher,
  type StreamState,
} from '#shared/streaming';
import { useRoomStore, type RoomExitReason } from '../store/roomStore';
import { OPPOSITE_FACING, type Capture } from './capture';

type GrantRoute = typeof liveRoutes.joinLive | typeof liveRoutes.publishLive;

export interface RoomListener {
  onEnded(session: LiveSession): void;
  /** The server refused the channel or a stream grant. */
  onRefused(error: unknown): void;
  onExit(reason: RoomExitReason): void;
}

/** The sound and picture that this device plays and publishes in a room. */
export class RoomMedia {
  private player: StreamPlayer | null = null;
  private publisher: StreamPublisher | null = null;
  private lastMuteReport: Promise<void> = Promise.resolve();

  constructor(
    private readonly session: LiveSession,
    private readonly listener: RoomListener,
  ) {}

  startPlayback(): void {
    useRoomStore.setState({ playbackState: 'connecting' });
    this.updateCallSession();
    this.player = playStream({
      rtc: getDevice().rtc,
      mode: this.session.mode,
      requestGrant: () => this.requestGrant(liveRoutes.joinLive),
      onStream: remoteStream => useRoomStore.setState({ remoteStream }),
      onSpeakingSeatsChange: speakingSeats => useRoomStore.setState({ speakingSeats }),
      onStateChange: playbackState => {
        if (playbackState === 'unsupported') this.listener.onExit(playbackState);
        else useRoomStore.setState({ playbackState });
      },
    });
  }

  /** Takes ownership of the capture. */
  startPublishing({ stream, facing }: Capture, initialGrant?: StreamGrant): void {
    this.closePublisher();
    useRoomStore.setState({
      localStream: stream,
      cameraFacing: facing,
      publishState: 'connecting',
    });
    this.publisher = publishStream({
      rtc: getDevice().rtc,
      localStream: stream,
      initialGrant,
      requestGrant: () => this.requestGrant(liveRoutes.publishLive),
      onSpeakingChange: isSpeaking => useRoomStore.setState({ isSpeaking }),
      onStateChange: state => this.handlePublishState(state),
    });
    this.setMicrophoneOn(true);
    this.updateCallSession();
  }

  stopPublishing(): void {
    if (!this.publisher) return;
    this.closePublisher();
    this.updateCallSession();
  }

  setMicrophoneOn(isMicrophoneOn: boolean): void {
    const tracks = useRoomStore.getState().localStream?.getAudioTracks() ?? [];
    for (const track of tracks) track.enabled = isMicrophoneOn;
    useRoomStore.setState({ isMicrophoneOn });
    this.reportMuteState();
  }

  /** Reports are sent in order. A failed one is repeated when the channel rejoins. */
  reportMuteState(): void {
    if (!this.publisher) return;
    const body = { isSelfMuted: !useRoomStore.getState().isMicrophoneOn };
    this.lastMuteReport = this.lastMuteReport
      .then(() => callApi(liveRoutes.setSelfMuted, { params: { id: this.session.id }, body }))
      .catch(() => undefined);
  }

  async flipCamera(): Promise<void> {
    const { localStream, cameraFacing } = useRoomStore.getState();
    if (!localStream) return;
    const nextFacing = OPPOSITE_FACING[cameraFacing];
    const track = await getDevice().rtc.switchCamera(localStream, nextFacing);
    if (!this.publisher) return track.stop();
    useRoomStore.setState({ cameraFacing: nextFacing });
    await this.publisher.replaceTrack(track);
  }

  close(): void {
    this.player?.close();
    this.closePublisher();
    getDevice().callSession.stop().catch(showErrorToast);
  }

  private handlePublishState(publishState: StreamState): void {
    const hasFailed = publishState === 'replaced' || publishState === 'unsupported';
    if (hasFailed) this.listener.onExit(publishState);
    else if (publishState === 'closed') this.stopPublishing();
    else useRoomStore.setState({ publishState });
  }

  private closePublisher(): void {
    const { localStream } = useRoomStore.getState();
    this.publisher?.close();
    this.publisher = null;
    useRoomStore.setState({ localStream: null, publishState: null, isMicrophoneOn: false });
    if (localStream) getDevice().rtc.releaseStream(localStream);
  }

  private async requestGrant(route: GrantRoute): Promise<StreamGrant | null> {
    try {
      const { stream } = await callApi(route, { params: { id: this.session.id } });
      return stream;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (!isApiError(error, 'not_on_stage')) this.listener.onRefused(error);
      return null;
    }
  }

  private updateCallSession(): void {
    const usesMicrophone = this.publisher !== null;
    const notification = {
      title: this.session.title,
      body: usesMicrophone ? i18n.t('live:bar.onAir') : this.session.host.displayName,
      channelName: i18n.t('live:notificationChannel'),
    };
    getDevice().callSession.start({ usesMicrophone, notification }).catch(showErrorToast);
  }
}
