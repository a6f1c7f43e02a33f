import type { UserSummary } from '@afterglow/contract/accounts';
import { peopleRoutes } from '@afterglow/contract/people';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { callApi } from '#shared/api';
import { confirmAction, showErrorToast, showToast } from '#shared/components';
import { queryClient, removePagedItems, usePagedQuery, type PagedQueryResult } from '#shared/query';
import { peopleKeys } from '../services/peopleCache';

type NamedUser = Pick<UserSummary, 'id' | 'displayName'>;

export function useBlockedUsers(): PagedQueryResult<UserSummary> {
  return usePagedQuery({
    queryKey: peopleKeys.blockedUsers,
    fetchPage: (cursor, signal) =>
      callApi(peopleRoutes.listBlockedUsers, { query: { cursor } }, { signal }),
  });
}

/** `blockUser` asks first, and resolves with whether the user was blocked. */
export function useBlockUser(): {
  blockUser: (user: NamedUser) => Promise<boolean>;
  isBlocking: boolean;
} {
  const { t } = useTranslation('people');
  const mutation = useMutation({
    mutationFn: ({ id }: NamedUser) => callApi(peopleRoutes.blockUser, { params: { id } }),
    onSuccess(_result, user) {
      showToast(t('block.done', { name: user.displayName }));
      // A block affects feeds, comments, chats and counts alike.
      void queryClient.invalidateQueries();
    },
  });

  async function blockUser(user: NamedUser): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t('block.title', { name: user.displayName }),
      message: t('block.message'),
      confirmLabel: t('block.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await mutation.mutateAsync(user);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return { blockUser, isBlocking: mutation.isPending };
}

export function useUnblockUser(user: NamedUser): {
  unblockUser: () => Promise<void>;
  isUnblocking: boolean;
} {
  const { t } = useTranslation('people');
  const mutation = useMutation({
    mutationFn: (id: string) => callApi(peopleRoutes.unblockUser, { params: { id } }),
    onSuccess(_result, id) {
      removePagedItems<UserSummary>(peopleKeys.blockedUsers, item => item.id === id);
      void queryClient.invalidateQueries();
    },
    onError: showErrorToast,
  });

  async function unblockUser(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('unblock.title', { name: user.displayName }),
      message: t('unblock.message'),
      confirmLabel: t('unblock.action'),
    });
    if (isConfirmed) mutation.mutate(user.id);
  }

  return { unblockUser, isUnblocking: mutation.isPending && mutation.variables === user.id };
}
