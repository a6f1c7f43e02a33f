import type {
  LiveComment,
  LiveEvents,
  LiveJoinReply,
  LiveSession,
  Participation,
} from '@afterglow/contract/live';
import { showToast, triggerHaptic } from '#shared/components';
import { i18n } from '#shared/i18n';
import { socket, type ChannelSubscription } from '#shared/socket';
import { useRoomStore } from '../store/roomStore';
import { CommentBuffer } from './commentBuffer';
import { ReactionExchange } from './reactionExchange';
import { RoomMedia, type RoomListener } from './roomMedia';

/** Synchronizes the room store with one session's channel and media. */
export class RoomConnection {
  readonly media: RoomMedia;
  readonly comments = new CommentBuffer(comments => useRoomStore.setState({ comments }));
  readonly reactions = new ReactionExchange(payload => this.channel.push('live:reaction', payload));
  private readonly channel: ChannelSubscription;

  constructor(session: LiveSession, listener: RoomListener) {
    this.media = new RoomMedia(session, listener);
    this.channel = socket.join<LiveEvents, LiveJoinReply>(session.roomName, {
      onJoin: reply => this.applyJoinReply(reply),
      onRefused: listener.onRefused,
      events: {
        'live:comment': ({ items }) => this.comments.addComments(items),
        'live:reaction': ({ counts }) => this.reactions.receiveCounts(counts),
        'live:viewers': ({ viewerCount }) => useRoomStore.setState({ viewerCount }),
        'live:stage': stage => useRoomStore.setState({ stage }),
        'live:participation': participation => this.applyParticipation(participation),
        'live:ended': listener.onEnded,
      },
    });
  }

  async sendComment(comment: Pick<LiveComment, 'id' | 'text'>): Promise<void> {
    this.comments.addOwnComment(await this.channel.push<LiveComment>('live:comment', comment));
  }

  close(): void {
    this.channel.leave();
    this.comments.cancelUpdate();
    this.media.close();
  }

  private applyJoinReply({ session, stage, participation }: LiveJoinReply): void {
    useRoomStore.setState({ session, stage, viewerCount: session.viewerCount });
    this.applyParticipation(participation);
    this.media.reportMuteState();
  }

  private applyParticipation(participation: Participation): void {
    const previous = useRoomStore.getState().participation;
    useRoomStore.setState({ participation });

    if (participation.isInvited && !previous.isInvited) triggerHaptic('success');
    if (participation.seat === null && previous.seat !== null) {
      this.media.stopPublishing();
      showToast(i18n.t('live:stage.backInAudience'));
    }
    // The speaker's own switch goes off too, so that the host cannot reopen their microphone.
    if (participation.isMutedByHost && !previous.isMutedByHost) {
      this.media.setMicrophoneOn(false);
      showToast(i18n.t('live:stage.mutedByHost'));
    }
    if (participation.seat !== null && previous.isMutedByHost && !participation.isMutedByHost) {
      showToast(i18n.t('live:stage.canUnmute'));
    }
  }
}
