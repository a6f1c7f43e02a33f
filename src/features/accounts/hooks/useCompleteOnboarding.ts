import { accountRoutes, type Onboarding, type User } from '@afterglow/contract/accounts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi, isApiError } from '#shared/api';
import { showErrorToast } from '#shared/components';
import { getLanguage } from '#shared/i18n';
import { queryClient } from '#shared/query';
import { updateCurrentUser } from '#shared/session';
import { accountKeys } from './accountKeys';

export function useCompleteOnboarding(
  onHandleTaken: () => void,
): UseMutationResult<User, Error, Onboarding> {
  return useMutation({
    mutationFn: draft =>
      callApi(accountRoutes.completeOnboarding, { body: { ...draft, language: getLanguage() } }),
    onSuccess: updateCurrentUser,
    onError(error, { handle }) {
      if (!isApiError(error, 'handle_taken')) return showErrorToast(error);
      queryClient.setQueryData(accountKeys.handleAvailability(handle), { isAvailable: false });
      onHandleTaken();
    },
  });
}
