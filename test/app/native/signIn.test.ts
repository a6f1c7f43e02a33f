import { createAppleSignIn } from '../../../src/native/appleSignIn';
import { createGoogleSignIn } from '../../../src/native/googleSignIn';
import { nativeModules } from '../support/nativeModules';
import { testOnAndroid, testOnIos } from '../support/platform';

const { RNAppleAuthModule, RNGoogleSignin } = nativeModules;

function createNativeError(code) {
  return Object.assign(new Error(`Native error ${code}`), { code });
}

describe('Apple', () => {
  const TOKENS = { identityToken: 'jwt', authorizationCode: 'code' };
  const signIn = () => createAppleSignIn().signIn({ nonce: 'raw nonce' });

  testOnAndroid('is absent', () => {
    expect(createAppleSignIn()).toBeUndefined();
  });

  testOnIos('returns the tokens and the full name', async () => {
    const fullName = { givenName: 'Given', familyName: 'Family', nickname: null };
    RNAppleAuthModule.performRequest.mockResolvedValueOnce({ ...TOKENS, fullName });
    expect(await signIn()).toEqual({ ...TOKENS, fullName: 'Given Family' });
  });

  testOnIos('returns no name for a later sign-in', async () => {
    const fullName = { givenName: null, familyName: null };
    RNAppleAuthModule.performRequest.mockResolvedValueOnce({ ...TOKENS, fullName });
    expect(await signIn()).toMatchObject({ fullName: null });
  });

  testOnIos('leaves hashing the nonce to the library', async () => {
    RNAppleAuthModule.performRequest.mockResolvedValueOnce(TOKENS);
    await signIn();
    expect(RNAppleAuthModule.performRequest.mock.lastCall[0].nonce).toBe('raw nonce');
  });

  testOnIos('returns null when cancelled', async () => {
    RNAppleAuthModule.performRequest.mockRejectedValueOnce(createNativeError('1001'));
    expect(await signIn()).toBeNull();
  });

  testOnIos('rejects on any other error', async () => {
    RNAppleAuthModule.performRequest.mockRejectedValueOnce(createNativeError('1004'));
    await expect(signIn()).rejects.toThrow('1004');
  });
});

describe('Google', () => {
  const ACCOUNT = { idToken: 'jwt', serverAuthCode: null, user: { name: 'Given Family' } };
  const { signIn } = createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' });

  test('is absent without client ids', () => {
    expect(createGoogleSignIn({ webClientId: '', iosClientId: '' })).toBeUndefined();
  });

  test('returns the token and the name', async () => {
    RNGoogleSignin.signIn.mockResolvedValueOnce(ACCOUNT);
    expect(await signIn()).toEqual({ identityToken: 'jwt', fullName: 'Given Family' });
  });

  test('keeps no Google session', async () => {
    RNGoogleSignin.signIn.mockResolvedValueOnce(ACCOUNT);
    await signIn();
    expect(RNGoogleSignin.signOut).toHaveBeenCalled();
  });

  test('returns null when cancelled', async () => {
    RNGoogleSignin.signIn.mockRejectedValueOnce(createNativeError('12501'));
    expect(await signIn()).toBeNull();
  });
});
