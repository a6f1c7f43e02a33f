import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { AppleCredential, AppleSignIn } from '#shared/device';

async function signIn({ nonce }: { nonce: string }): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // The library loses the name unless FULL_NAME comes first.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      nonce,
    });
    if (!identityToken) throw new Error('Apple returned no identityToken.');
    const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
    return { identityToken, authorizationCode, fullName: nameParts.join(' ') || null };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) return null;
    throw error;
  }
}

export function createAppleSignIn(): AppleSignIn | undefined {
  return appleAuth.isSupported ? { signIn } : undefined;
}
