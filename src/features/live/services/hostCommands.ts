import type { UserSummary } from '@afterglow/contract/accounts';
import { liveRoutes, type LiveSession, type Participation } from '@afterglow/contract/live';
import { callApi, isApiError } from '#shared/api';
import {
  confirmAction,
  showErrorToast,
  showToast,
  type IconName,
  type SheetAction,
} from '#shared/components';
import { i18n } from '#shared/i18n';
import { queryClient } from '#shared/query';
import { getActiveRoom } from './activeRoom';
import { liveKeys } from './liveCache';

const HOST_COMMANDS = {
  invite: { route: liveRoutes.inviteSpeaker, icon: 'mic-outline' },
  withdrawInvitation: { route: liveRoutes.removeSpeaker, icon: 'close-circle-outline' },
  dismissHand: { route: liveRoutes.removeSpeaker, icon: 'hand-left-outline' },
  muteSpeaker: { route: liveRoutes.muteSpeaker, icon: 'mic-off-outline' },
  unmuteSpeaker: { route: liveRoutes.unmuteSpeaker, icon: 'mic-outline' },
  removeSpeaker: { route: liveRoutes.removeSpeaker, icon: 'arrow-down-circle-outline' },
  muteComments: { route: liveRoutes.muteCommenter, icon: 'chatbubble-outline' },
  unmuteComments: { route: liveRoutes.unmuteCommenter, icon: 'chatbubble-ellipses-outline' },
  removeViewer: { route: liveRoutes.removeViewer, icon: 'exit-outline' },
} satisfies Record<string, { route: unknown; icon: IconName }>;

type HostCommand = keyof typeof HOST_COMMANDS;

function confirmRemoval(name: string): Promise<boolean> {
  return confirmAction({
    title: i18n.t('live:removal.title', { name }),
    message: i18n.t('live:removal.message'),
    confirmLabel: i18n.t('actions.remove'),
    isDestructive: true,
  });
}

export async function runHostCommand(
  command: HostCommand,
  sessionId: string,
  { id: userId, displayName: name }: UserSummary,
): Promise<void> {
  const isRemoval = command === 'removeViewer';
  if (isRemoval && !(await confirmRemoval(name))) return;
  await callApi(HOST_COMMANDS[command].route, { params: { id: sessionId, userId } });
  if (isRemoval) getActiveRoom()?.comments.removeCommentsOf(userId);
  showToast(i18n.t(`live:commands.${command}.done`, { name }), { kind: 'success' });
  await queryClient.invalidateQueries({ queryKey: liveKeys.audiences });
}

function listStageCommands(participation: Participation): HostCommand[] {
  if (participation.seat !== null) {
    return [participation.isMutedByHost ? 'unmuteSpeaker' : 'muteSpeaker', 'removeSpeaker'];
  }
  if (participation.isInvited) return ['withdrawInvitation'];
  return participation.isHandRaised ? ['invite', 'dismissHand'] : ['invite'];
}

/** The list is empty for a user who is no longer admitted to the session. */
export async function fetchHostActions(
  session: LiveSession,
  user: UserSummary,
): Promise<SheetAction[]> {
  const params = { id: session.id, userId: user.id };
  const participation = await callApi(liveRoutes.getParticipation, { params }).catch(
    (error: unknown) => {
      if (!isApiError(error, 'not_found')) showErrorToast(error);
    },
  );
  if (!participation) return [];

  const commands: HostCommand[] = [
    ...(session.mode === 'audio' ? listStageCommands(participation) : []),
    participation.isCommentMuted ? 'unmuteComments' : 'muteComments',
    'removeViewer',
  ];
  return commands.map(command => ({
    label: i18n.t(`live:commands.${command}.label`),
    icon: HOST_COMMANDS[command].icon,
    isDestructive: command === 'removeViewer',
    onPress: () => runHostCommand(command, session.id, user).catch(showErrorToast),
  }));
}
