import { peopleRoutes, type Person } from '@afterglow/contract/people';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { callApi } from '#shared/api';
import { confirmAction, showErrorToast } from '#shared/components';
import { removePagedItems } from '#shared/query';
import { useCurrentUser } from '#shared/session';
import { invalidateRelationships, peopleKeys } from '../services/peopleCache';

export function useRemoveFollower(follower: Person): {
  removeFollower: () => Promise<void>;
  isRemoving: boolean;
} {
  const { t } = useTranslation(['people', 'common']);
  const listKey = peopleKeys.followList(useCurrentUser().id, 'followers');
  const mutation = useMutation({
    mutationFn: (id: string) => callApi(peopleRoutes.removeFollower, { params: { id } }),
    onSuccess(_result, id) {
      removePagedItems<Person>(listKey, person => person.id === id);
      invalidateRelationships();
    },
    onError: showErrorToast,
  });

  async function removeFollower(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('removeFollower.title', { name: follower.displayName }),
      message: t('removeFollower.message'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(follower.id);
  }

  return { removeFollower, isRemoving: mutation.isPending && mutation.variables === follower.id };
}
