import { accountRoutes, type UserUpdate } from '@afterglow/contract/accounts';
import { callApi } from '#shared/api';
import { queryClient } from '#shared/query';
import { updateCurrentUser } from '#shared/session';

export async function saveProfile(update: UserUpdate): Promise<void> {
  updateCurrentUser(await callApi(accountRoutes.updateMe, { body: update }));
  // The name and the avatar are embedded in posts, comments and member lists.
  void queryClient.invalidateQueries();
}
