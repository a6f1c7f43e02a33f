import type { UserSummary } from '@afterglow/contract/accounts';
import { showErrorToast } from '#shared/components';
import { getDevice } from '#shared/device';
import { i18n } from '#shared/i18n';
import { buildProfileLink } from '#shared/navigation';

export function shareProfile({ handle, displayName }: UserSummary): void {
  const message = i18n.t('profile:shareMessage', { name: displayName });
  getDevice()
    .shareSheet.shareLink({ url: buildProfileLink(handle), message })
    .catch(showErrorToast);
}
