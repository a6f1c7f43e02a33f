import { accountRoutes, DELETION_GRACE_PERIOD_DAYS } from '@afterglow/contract/accounts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { showErrorToast, showToast } from '#shared/components';
import { i18n } from '#shared/i18n';
import { signOut } from '#shared/session';

async function deleteAccount(): Promise<void> {
  await callApi(accountRoutes.deleteMe);
  await signOut();
  showToast(i18n.t('settings:deletion.done', { days: DELETION_GRACE_PERIOD_DAYS }), {
    kind: 'info',
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation<void>({ mutationFn: deleteAccount, onError: showErrorToast });
}
