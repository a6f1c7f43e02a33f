import { createHash, type KeyObject } from 'node:crypto';
import { createRemoteJWKSet, SignJWT } from 'jose';
import { z } from 'zod';
import { AppError } from '../../errors';
import { readEmailClaims, verifyIdentityToken, type VerifiedIdentity } from './identityToken';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 10_000;

export interface AppleIdentity {
  verifyToken(identityToken: string, nonce: string | undefined): Promise<VerifiedIdentity>;
  /** Returns the refresh token, which is kept only to revoke it when the account is deleted. */
  exchangeAuthorizationCode(authorizationCode: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

interface AppleIdentityOptions {
  baseUrl: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

async function postForm(
  options: AppleIdentityOptions,
  path: string,
  fields: Record<string, string>,
): Promise<Response> {
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
    .setIssuer(options.teamId)
    .setSubject(options.clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(options.privateKey);
  const response = await fetch(`${options.baseUrl}${path}`, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: options.clientId,
      client_secret: clientSecret,
      ...fields,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Apple ${path} returned status ${response.status}.`);
  return response;
}

export function createAppleIdentity(options: AppleIdentityOptions): AppleIdentity {
  const keySet = createRemoteJWKSet(new URL(`${options.baseUrl}/auth/keys`));
  return {
    async verifyToken(identityToken, nonce) {
      const claims = await verifyIdentityToken(identityToken, {
        keySet,
        issuer: APPLE_ISSUER,
        audience: options.clientId,
      });
      const expectedNonce = nonce && createHash('sha256').update(nonce).digest('hex');
      if (claims.nonce !== expectedNonce) throw new AppError('invalid_identity_token');

      const { email, isVerified } = readEmailClaims(claims);
      return { subject: claims.sub, email: isVerified ? email : null, isEmailTrusted: isVerified };
    },

    async exchangeAuthorizationCode(code) {
      const response = await postForm(options, '/auth/token', {
        grant_type: 'authorization_code',
        code,
      });
      return z.object({ refresh_token: z.string() }).parse(await response.json()).refresh_token;
    },

    async revokeRefreshToken(token) {
      await postForm(options, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
