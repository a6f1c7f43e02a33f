import { accountRoutes, type User } from '@afterglow/contract/accounts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { showErrorToast } from '#shared/components';
import { updateCurrentUser } from '#shared/session';

/** The response's status selects the session phase, and with it the navigator. */
export function useAccountStatusMutation(
  routeName: 'getMe' | 'restoreMe',
): UseMutationResult<User, Error, void> {
  return useMutation<User>({
    mutationFn: () => callApi(accountRoutes[routeName]),
    onSuccess: updateCurrentUser,
    onError: showErrorToast,
  });
}
