import { accountRoutes } from '@afterglow/contract/accounts';
import { callApi } from '#shared/api';
import { getLanguage } from '#shared/i18n';
import { updateCurrentUser } from '#shared/session';

export async function requestEmailChange(email: string): Promise<void> {
  await callApi(accountRoutes.requestEmailChange, { body: { email, language: getLanguage() } });
}

export async function confirmEmailChange(email: string, code: string): Promise<void> {
  updateCurrentUser(await callApi(accountRoutes.changeEmail, { body: { email, code } }));
}
