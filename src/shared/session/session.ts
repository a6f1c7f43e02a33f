import { accountRoutes, type SignInResult, type User } from '@afterglow/contract/accounts';
import { callApi, isApiError, type ApiError } from '#shared/api';
import { getDevice } from '#shared/device';
import {
  createAccountStorage,
  type AccountStorage,
  type ClosableAccountStorage,
} from './accountStorage';
import { sessionStore } from './sessionStore';

const TOKEN_KEYCHAIN_KEY = 'session:token';
const USER_STORAGE_KEY = 'session:user';

export type SessionEndReason = 'signedOut' | 'expired';

export interface AccountLifecycle {
  /** Loads the account's persisted state. The session is published after it resolves. */
  openAccount(storage: AccountStorage): Promise<void>;
  closeAccount(reason: SessionEndReason): Promise<void>;
}

type SessionReset = (reason: SessionEndReason) => unknown;

const sessionResets = new Set<SessionReset>();
let lifecycle: AccountLifecycle;
let accountStorage: ClosableAccountStorage | undefined;
/** Increases with every update and reload of the user, so that a stale response is ignored. */
let userRevision = 0;
let pendingCleanup: Promise<unknown> = Promise.resolve();

async function openSession({ token, user }: SignInResult): Promise<void> {
  accountStorage = createAccountStorage(getDevice().storage, user.id);
  await lifecycle.openAccount(accountStorage);
  sessionStore.setState({ token, user, isExpired: false });
}

async function cacheUser(user: User): Promise<void> {
  await getDevice().storage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
}

async function removeSessionData(reason: SessionEndReason): Promise<void> {
  // One failing step must not leave the data of the other steps behind.
  await Promise.allSettled([
    getDevice().keychain.removeSecret(TOKEN_KEYCHAIN_KEY),
    getDevice().storage.removeItem(USER_STORAGE_KEY),
    lifecycle.closeAccount(reason),
    ...[...sessionResets].map(async reset => reset(reason)),
  ]);
  accountStorage?.close();
  if (reason === 'signedOut') await accountStorage?.removeAll();
}

async function endSession(reason: SessionEndReason): Promise<void> {
  if (sessionStore.getState().token === null) return;
  sessionStore.setState({ token: null, user: null, isExpired: reason === 'expired' });
  const cleanup = removeSessionData(reason);
  pendingCleanup = Promise.allSettled([cleanup]);
  await cleanup;
}

/** Opens the stored session without a request, so that the app starts offline. */
export async function restoreSession(accountLifecycle: AccountLifecycle): Promise<void> {
  lifecycle = accountLifecycle;
  const [token, serializedUser] = await Promise.all([
    getDevice().keychain.getSecret(TOKEN_KEYCHAIN_KEY),
    getDevice().storage.getItem(USER_STORAGE_KEY),
  ]);
  if (token === null) return;
  // The iOS keychain survives an uninstall. A token without a cached user is from that install.
  if (serializedUser === null) return getDevice().keychain.removeSecret(TOKEN_KEYCHAIN_KEY);
  await openSession({ token, user: JSON.parse(serializedUser) as User });
}

export async function startSession(result: SignInResult): Promise<void> {
  await pendingCleanup;
  await Promise.all([
    getDevice().keychain.setSecret(TOKEN_KEYCHAIN_KEY, result.token),
    cacheUser(result.user),
  ]);
  await openSession(result);
}

/** Removes the account from this device, unsent writes included. Screens use `confirmSignOut`. */
export async function signOut(): Promise<void> {
  if (sessionStore.getState().token === null) return;
  // Signing out works offline: the token is deleted here even when it cannot be revoked.
  callApi(accountRoutes.signOut).catch(() => undefined);
  await endSession('signedOut');
}

/** Applies a server response or an optimistic change to the signed-in user. */
export function updateCurrentUser(changes: Partial<User>): void {
  const { user } = sessionStore.getState();
  if (!user) return;
  userRevision += 1;
  const updatedUser = { ...user, ...changes };
  sessionStore.setState({ user: updatedUser });
  // After a failed write, the next offline start shows the previous copy.
  cacheUser(updatedUser).catch(() => undefined);
}

/** Reloads the user in the background. On failure the cached user stays. */
export async function refreshCurrentUser(): Promise<void> {
  if (sessionStore.getState().token === null) return;
  userRevision += 1;
  const requestRevision = userRevision;
  const user = await callApi(accountRoutes.getMe).catch(() => null);
  if (user && requestRevision === userRevision) updateCurrentUser(user);
}

export function handleSessionError(error: ApiError): void {
  if (error.code === 'unauthorized') void endSession('expired');
  if (isApiError(error, 'account_suspended', 'account_deleted')) void refreshCurrentUser();
}

/** `reset` runs whenever a session ends. A module that holds account data registers one. */
export function registerSessionReset(reset: SessionReset): void {
  sessionResets.add(reset);
}

/** Storage private to the account. It survives an expired token and is erased on sign-out. */
export function getAccountStorage(): AccountStorage {
  if (!accountStorage) throw new Error('Account storage requires a session.');
  return accountStorage;
}
