import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { GoogleSignIn } from '#shared/device';

interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

export function createGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn | undefined {
  if (!clientIds.webClientId || (Platform.OS === 'ios' && !clientIds.iosClientId)) return undefined;

  return {
    async signIn() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      // The token is used once. A kept Google session would pick this account for the next person.
      await GoogleSignin.signOut();
      const { idToken, user } = response.data;
      if (!idToken) throw new Error('Google returned no idToken. Check googleWebClientId.');
      return { identityToken: idToken, fullName: user.name };
    },
  };
}
