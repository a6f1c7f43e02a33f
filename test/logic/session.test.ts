import { accountRoutes } from '@afterglow/contract/accounts';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { callApi, configureApi, UnreachableError } from '#shared/api';
import { setDevice } from '#shared/device';
import {
  getAccountStorage,
  handleSessionError,
  refreshCurrentUser,
  registerSessionReset,
  restoreSession,
  sessionStore,
  signOut,
  startSession,
  updateCurrentUser,
} from '#shared/session';
import { setUpTestServer, waitUntil } from '../support';
import { createMemoryStorage } from './support/memoryStorage';

const server = setUpTestServer();
let storage;
let secrets;

async function launchApp() {
  sessionStore.setState(sessionStore.getInitialState());
  await restoreSession({ openAccount: async () => {}, closeAccount: async () => {} });
}

async function startNewUserSession() {
  const user = await server.createUser();
  await startSession({ token: user.token, user: await user.call(accountRoutes.getMe) });
  return user;
}

beforeEach(async () => {
  storage = createMemoryStorage();
  secrets = createMemoryStorage();
  setDevice({
    storage,
    keychain: {
      getSecret: secrets.getItem,
      setSecret: secrets.setItem,
      removeSecret: secrets.removeItem,
    },
  });
  configureApi({
    serverUrl: server.url,
    getToken: () => sessionStore.getState().token,
    onAuthenticatedError: handleSessionError,
  });
  await launchApp();
});

test('the token is stored in the keychain only', async () => {
  const { token } = await startNewUserSession();
  expect([...secrets.values.values()]).toEqual([token]);
  expect(JSON.stringify([...storage.values])).not.toContain(token);
});

test('an unreachable server does not end a restored session', async () => {
  const { id } = await startNewUserSession();
  await server.restart(async () => {
    await launchApp();
    await expect(callApi(accountRoutes.getMe)).rejects.toBeInstanceOf(UnreachableError);
  });
  expect(sessionStore.getState().user).toMatchObject({ id });
});

test('a refused token ends the session', async () => {
  const user = await startNewUserSession();
  await user.call(accountRoutes.signOut);
  await refreshCurrentUser();
  expect(sessionStore.getState()).toEqual({ token: null, user: null, isExpired: true });
  expect(secrets.values.size).toBe(0);
});

test('account storage outlives a refused token, for that account only', async () => {
  const user = await startNewUserSession();
  await getAccountStorage().setItem('outbox', 'unsent');
  await user.call(accountRoutes.signOut);
  await refreshCurrentUser();

  await startNewUserSession();
  expect(await getAccountStorage().getItem('outbox')).toBeNull();
  await signOut();
  await startSession(await server.anonymous.signIn(user.email));
  expect(await getAccountStorage().getItem('outbox')).toBe('unsent');
});

test('signing out empties storage, and a late write does not refill it', async () => {
  await startNewUserSession();
  const accountStorage = getAccountStorage();
  await accountStorage.setItem('draft', 'early');
  await signOut();
  await accountStorage.setItem('draft', 'late');
  expect([...storage.values, ...secrets.values]).toEqual([]);
});

test('signing out revokes the token', async () => {
  const user = await startNewUserSession();
  await signOut();
  await waitUntil(async () => !(await user.http.get('/me')).ok);
  await expect(user.call(accountRoutes.getMe)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a failing reset does not prevent the others', async () => {
  const reset = jest.fn();
  registerSessionReset(() => Promise.reject(new Error('Reset failed.')));
  registerSessionReset(reset);
  await startNewUserSession();
  await signOut();
  expect(reset).toHaveBeenCalledWith('signedOut');
});

test('a response for a previous session is rejected', async () => {
  await startNewUserSession();
  const request = callApi(accountRoutes.getMe);
  sessionStore.setState({ token: 'next-token' });
  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
  expect(sessionStore.getState().token).toBe('next-token');
});

test('a reload does not overwrite a later update of the user', async () => {
  await startNewUserSession();
  const reload = refreshCurrentUser();
  updateCurrentUser({ coinBalance: 50 });
  await reload;
  expect(sessionStore.getState().user.coinBalance).toBe(50);
});

test('a token left in the keychain by an uninstall is deleted', async () => {
  await startNewUserSession();
  storage.values.clear();
  await launchApp();
  expect(secrets.values.size).toBe(0);
});

test('an error response carries its code, status and extra fields', async () => {
  const request = callApi(accountRoutes.requestCode, { body: { email: 'not an address' } });
  await expect(request).rejects.toMatchObject({
    code: 'invalid_request',
    status: 400,
    details: { fields: expect.anything() },
  });
});
