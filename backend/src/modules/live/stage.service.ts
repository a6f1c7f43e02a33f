import type { Participation, Stage } from '@afterglow/contract/live';
import { HOST_SEAT, SEAT_COUNT } from '@afterglow/contract/streaming';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import { toUserSummary } from '../accounts';
import type { ParticipantKey } from './access.queries';
import {
  assignSeat,
  clearStageStatus,
  listFirstRaisedHandRows,
  listSpeakerRows,
  updateFlag,
  updateHandRaisedAt,
} from './participants.queries';
import { changeParticipant, getParticipation } from './participants.service';

const RAISED_HAND_PREVIEW_COUNT = 5;

export async function getStage(context: ServerContext, sessionId: string): Promise<Stage> {
  const [speakerRows, handRows] = await Promise.all([
    listSpeakerRows(context.db, sessionId),
    listFirstRaisedHandRows(context.db, sessionId, RAISED_HAND_PREVIEW_COUNT),
  ]);
  return {
    speakers: speakerRows.map(row => ({ ...row, user: toUserSummary(context, row.user) })),
    raisedHands: handRows.map(row => toUserSummary(context, row.user)),
    raisedHandCount: handRows[0]?.totalCount ?? 0,
  };
}

/** Returns `stage` itself when nobody is hidden, so that its frame is encoded once. */
export function hideBlockedUsers(stage: Stage, blockedUserIds: ReadonlySet<string>): Stage {
  const hiddenSpeakers = stage.speakers.filter(({ user }) => blockedUserIds.has(user.id));
  const hiddenHands = stage.raisedHands.filter(user => blockedUserIds.has(user.id));
  if (hiddenSpeakers.length === 0 && hiddenHands.length === 0) return stage;
  return {
    speakers: stage.speakers.filter(speaker => !hiddenSpeakers.includes(speaker)),
    raisedHands: stage.raisedHands.filter(user => !hiddenHands.includes(user)),
    raisedHandCount: stage.raisedHandCount - hiddenHands.length,
  };
}

async function requireFreeSeat(transaction: Transaction, sessionId: string): Promise<number> {
  const speakers = await listSpeakerRows(transaction, sessionId);
  for (let seat = HOST_SEAT + 1; seat < SEAT_COUNT; seat++) {
    if (!speakers.some(speaker => speaker.seat === seat)) return seat;
  }
  throw new AppError('stage_full');
}

export function setHandRaised(
  context: ServerContext,
  listener: ParticipantKey,
  isHandRaised: boolean,
): Promise<void> {
  return changeParticipant(context, listener, async (transaction, current, mode) => {
    if (mode !== 'audio') throw new AppError('stage_unavailable');
    if (current.seat !== null || current.isHandRaised === isHandRaised) return;
    await updateHandRaisedAt(transaction, listener, isHandRaised ? context.clock.now() : null);
  });
}

export function inviteSpeaker(context: ServerContext, listener: ParticipantKey): Promise<void> {
  return changeParticipant(context, listener, async (transaction, current, mode) => {
    if (mode !== 'audio') throw new AppError('stage_unavailable');
    if (current.seat !== null) return;
    await requireFreeSeat(transaction, listener.sessionId);
    await updateFlag(transaction, listener, 'isInvited', true);
  });
}

export async function takeSeat(
  context: ServerContext,
  listener: ParticipantKey,
): Promise<Participation> {
  await changeParticipant(context, listener, async (transaction, current) => {
    if (current.seat !== null) return;
    if (!current.isInvited) throw new AppError('not_invited');
    await assignSeat(transaction, listener, await requireFreeSeat(transaction, listener.sessionId));
  });
  return getParticipation(context.db, listener);
}

/** Clears the participant's seat, invitation and raised hand. */
export function leaveStage(context: ServerContext, participant: ParticipantKey): Promise<void> {
  return changeParticipant(context, participant, async (transaction, current) => {
    if (current.seat === HOST_SEAT) throw new AppError('forbidden');
    await clearStageStatus(transaction, participant);
  });
}

export function setSpeakerMuted(
  context: ServerContext,
  speaker: ParticipantKey,
  flag: 'isSelfMuted' | 'isMutedByHost',
  isMuted: boolean,
): Promise<void> {
  return changeParticipant(context, speaker, async (transaction, current) => {
    if (current.seat === null) throw new AppError('not_on_stage');
    await updateFlag(transaction, speaker, flag, isMuted);
  });
}
