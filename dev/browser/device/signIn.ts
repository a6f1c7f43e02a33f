import axios from 'axios';
import type { AppleSignIn, GoogleSignIn } from '#shared/device';
import { createElement, showDialog } from './dom';

const DIALOG_TITLES = { apple: 'Local Apple sign-in', google: 'Local Google sign-in' };

function promptForEmail(title: string): Promise<string | null> {
  return showDialog<string>({
    title,
    renderContent(closeDialog) {
      const emailInput = createElement('input', { type: 'email', required: true });
      const handleSubmit = (event: Event) => {
        event.preventDefault();
        closeDialog(emailInput.value);
      };
      return [
        createElement('form', { onsubmit: handleSubmit }, [
          createElement('label', {}, ['Account e-mail', emailInput]),
          createElement('button', {}, ['Sign in']),
        ]),
      ];
    },
  });
}

async function requestIdentityToken(
  serverUrl: string,
  provider: keyof typeof DIALOG_TITLES,
  nonce?: string,
): Promise<string | null> {
  const email = await promptForEmail(DIALOG_TITLES[provider]);
  if (!email) return null;
  const response = await axios.post<{ identityToken: string }>(`${serverUrl}/dev/identity-tokens`, {
    provider,
    email,
    nonce,
  });
  return response.data.identityToken;
}

export function createAppleSignIn(serverUrl: string): AppleSignIn {
  return {
    async signIn({ nonce }) {
      const identityToken = await requestIdentityToken(serverUrl, 'apple', nonce);
      return identityToken ? { identityToken, authorizationCode: null, fullName: null } : null;
    },
  };
}

export function createGoogleSignIn(serverUrl: string): GoogleSignIn {
  return {
    async signIn() {
      const identityToken = await requestIdentityToken(serverUrl, 'google');
      return identityToken ? { identityToken, fullName: null } : null;
    },
  };
}
