import { accountRoutes } from '@afterglow/contract/accounts';
import { v4 as createUuid } from 'uuid';
import { callApi, isApiError } from '#shared/api';
import { getDevice } from '#shared/device';
import { getLanguage } from '#shared/i18n';
import type { RouteParams } from '#shared/navigation';
import { startSession } from '#shared/session';
import { useOnboardingStore } from '../store/onboardingStore';

/** A sign-in that the code sent to `email` completes. */
type CodeChallenge = RouteParams['CodeEntry'];

export async function requestSignInCode(email: string): Promise<void> {
  await callApi(accountRoutes.requestCode, { body: { email, language: getLanguage() } });
}

export async function signInWithCode(challenge: CodeChallenge, code: string): Promise<void> {
  const { email, googleIdentityToken: identityToken } = challenge;
  const deviceName = getDevice().name;
  const result = identityToken
    ? await callApi(accountRoutes.signInWithGoogle, { body: { identityToken, code, deviceName } })
    : await callApi(accountRoutes.verifyCode, { body: { email, code, deviceName } });
  await startSession(result);
}

export async function signInWithApple(): Promise<void> {
  const device = getDevice();
  const nonce = createUuid();
  const credential = await device.appleSignIn?.signIn({ nonce });
  if (!credential) return;

  const result = await callApi(accountRoutes.signInWithApple, {
    body: {
      identityToken: credential.identityToken,
      authorizationCode: credential.authorizationCode ?? undefined,
      nonce,
      deviceName: device.name,
    },
  });
  useOnboardingStore.setState({ displayName: credential.fullName ?? '' });
  await startSession(result);
}

/** Returns a challenge when Google is not authoritative for the account's e-mail address. */
export async function signInWithGoogle(): Promise<CodeChallenge | null> {
  const device = getDevice();
  const credential = await device.googleSignIn?.signIn();
  if (!credential) return null;

  const { identityToken, fullName } = credential;
  try {
    const result = await callApi(accountRoutes.signInWithGoogle, {
      body: { identityToken, deviceName: device.name },
    });
    useOnboardingStore.setState({ displayName: fullName ?? '' });
    await startSession(result);
    return null;
  } catch (error) {
    if (!isApiError(error, 'email_code_required')) throw error;
    const email = String(error.details.email);
    await requestSignInCode(email);
    return { email, googleIdentityToken: identityToken };
  }
}
