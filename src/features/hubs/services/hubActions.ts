import type { UserSummary } from '@afterglow/contract/accounts';
import { hasHigherRole, type MemberRole } from '@afterglow/contract/chat';
import { hubRoutes, type Hub, type HubMember } from '@afterglow/contract/hubs';
import { callApi } from '#shared/api';
import {
  confirmAction,
  showActionSheet,
  showErrorToast,
  showToast,
  type SheetAction,
} from '#shared/components';
import { getDevice } from '#shared/device';
import { i18n } from '#shared/i18n';
import { buildHubLink } from '#shared/navigation';
import { refreshHub } from './hubCache';

export function shareHub({ id, name }: Pick<Hub, 'id' | 'name'>): void {
  getDevice()
    .shareSheet.shareLink({ url: buildHubLink(id), message: i18n.t('hubs:shareMessage', { name }) })
    .catch(showErrorToast);
}

async function reportOutcome(
  hubId: string,
  request: Promise<void>,
  successMessage: string,
): Promise<void> {
  await request.then(() => showToast(successMessage), showErrorToast);
  await refreshHub(hubId);
}

function changeRole(
  hubId: string,
  { id: userId, displayName: name }: UserSummary,
  role: MemberRole,
): Promise<void> {
  const request = callApi(hubRoutes.setHubMemberRole, {
    params: { id: hubId, userId },
    body: { role },
  });
  return reportOutcome(hubId, request, i18n.t(`hubs:members.roleChanged.${role}`, { name }));
}

async function transferHubOwnership(hubId: string, member: UserSummary): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('hubs:handOver.title', { name: member.displayName }),
    message: i18n.t('hubs:handOver.message'),
    confirmLabel: i18n.t('hubs:handOver.action'),
    isDestructive: true,
  });
  if (isConfirmed) await changeRole(hubId, member, 'owner');
}

async function banMember(
  hubId: string,
  { id: userId, displayName: name }: UserSummary,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('hubs:ban.title', { name }),
    message: i18n.t('hubs:ban.message'),
    confirmLabel: i18n.t('actions.remove'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const request = callApi(hubRoutes.banHubMember, { params: { id: hubId, userId } });
  await reportOutcome(hubId, request, i18n.t('hubs:ban.done', { name }));
}

export function unbanMember(
  hubId: string,
  { id: userId, displayName: name }: UserSummary,
): Promise<void> {
  const request = callApi(hubRoutes.unbanHubMember, { params: { id: hubId, userId } });
  return reportOutcome(hubId, request, i18n.t('hubs:bans.allowed', { name }));
}

/** Returns null unless the viewer's role is higher than the member's. */
export function createBanAction(
  hubId: string,
  viewerRole: MemberRole,
  member: UserSummary & { role: MemberRole },
): SheetAction | null {
  if (!hasHigherRole(viewerRole, member.role)) return null;
  return {
    label: i18n.t('hubs:ban.action'),
    icon: 'person-remove-outline',
    isDestructive: true,
    onPress: () => banMember(hubId, member),
  };
}

export function showMemberMenu(hubId: string, viewerRole: MemberRole, member: HubMember): void {
  const isOwner = viewerRole === 'owner';
  const isModerator = member.role === 'moderator';
  showActionSheet({
    title: member.displayName,
    actions: [
      isOwner && {
        label: i18n.t(isModerator ? 'hubs:members.demote' : 'hubs:members.promote'),
        icon: isModerator ? 'shield-outline' : 'shield-checkmark-outline',
        onPress: () => changeRole(hubId, member, isModerator ? 'member' : 'moderator'),
      },
      isOwner && {
        label: i18n.t('hubs:handOver.action'),
        icon: 'key-outline',
        onPress: () => transferHubOwnership(hubId, member),
      },
      createBanAction(hubId, viewerRole, member),
    ],
  });
}
