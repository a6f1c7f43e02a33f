import { createRemoteJWKSet } from 'jose';
import { readEmailClaims, verifyIdentityToken, type VerifiedIdentity } from './identityToken';

export const GOOGLE_ISSUER = 'https://accounts.google.com';

export interface GoogleIdentity {
  verifyToken(identityToken: string): Promise<VerifiedIdentity>;
}

export function createGoogleIdentity(options: {
  clientIds: string[];
  keySetUrl: string;
}): GoogleIdentity {
  const keySet = createRemoteJWKSet(new URL(options.keySetUrl));
  return {
    async verifyToken(identityToken) {
      const claims = await verifyIdentityToken(identityToken, {
        keySet,
        issuer: [GOOGLE_ISSUER, 'accounts.google.com'],
        audience: options.clientIds,
      });
      const { email, isVerified } = readEmailClaims(claims);
      // Google is authoritative only for mailboxes that it hosts: Gmail, and Workspace (`hd`).
      const isHostedByGoogle = Boolean(email?.endsWith('@gmail.com') || claims.hd);
      return { subject: claims.sub, email, isEmailTrusted: isVerified && isHostedByGoogle };
    },
  };
}
