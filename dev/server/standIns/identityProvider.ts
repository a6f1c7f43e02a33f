import {
  createHash,
  generateKeyPairSync,
  randomUUID,
  type KeyPairKeyObjectResult,
} from 'node:crypto';
import { emailSchema } from '@afterglow/contract/accounts';
import express, { Router, type RequestHandler } from 'express';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import type { IdentityProviders } from '../../../backend/src/adapters/identity';
import { APPLE_ISSUER, createAppleIdentity } from '../../../backend/src/adapters/identity/apple';
import { createGoogleIdentity, GOOGLE_ISSUER } from '../../../backend/src/adapters/identity/google';
import { parseInput } from '../../../backend/src/errors';
import type { StandIn } from './standIn';

const CLIENT_ID = 'afterglow.dev';
const TEAM_ID = 'LOCALTEAM';
const TOKEN_LIFETIME_SECONDS = 600;
const ISSUERS = { apple: APPLE_ISSUER, google: GOOGLE_ISSUER };

const tokenRequestSchema = z.object({
  provider: z.enum(['apple', 'google']),
  email: emailSchema,
  nonce: z.string().optional(),
});

interface LocalIdentityProvider extends StandIn<IdentityProviders> {
  signToken(provider: 'apple' | 'google', claims: JWTPayload): Promise<string>;
  revokedRefreshTokens: string[];
}

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Acts as Apple and Google with a local key set, which the production verifiers then fetch. */
export function createLocalIdentityProvider(serverUrl: string): LocalIdentityProvider {
  const baseUrl = `${serverUrl}/dev/identity`;
  const keyId = randomUUID();
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const revokedRefreshTokens: string[] = [];
  let signingKeys: KeyPairKeyObjectResult | undefined;

  // Generated on first use, because RSA key generation would slow every start.
  function getSigningKeys(): KeyPairKeyObjectResult {
    signingKeys ??= generateKeyPairSync('rsa', { modulusLength: 2048 });
    return signingKeys;
  }

  function signToken(provider: 'apple' | 'google', claims: JWTPayload): Promise<string> {
    const exp = Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS;
    return new SignJWT({ iss: ISSUERS[provider], aud: CLIENT_ID, exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: keyId })
      .sign(getSigningKeys().privateKey);
  }

  const verifyClientSecret: RequestHandler = async (request, _response, next) => {
    await jwtVerify(request.body.client_secret, clientKeys.publicKey, {
      issuer: TEAM_ID,
      subject: CLIENT_ID,
      audience: APPLE_ISSUER,
    });
    next();
  };

  const router = Router()
    .post('/identity-tokens', async (request, response) => {
      const { provider, email, nonce } = parseInput(tokenRequestSchema, request.body);
      const claims = {
        sub: hashText(email),
        email,
        email_verified: true,
        nonce: nonce && hashText(nonce),
      };
      response.json({ identityToken: await signToken(provider, claims) });
    })
    .get('/identity/auth/keys', (_request, response) => {
      response.json({
        keys: [{ ...getSigningKeys().publicKey.export({ format: 'jwk' }), kid: keyId }],
      });
    })
    .post('/identity/auth/token', express.urlencoded(), verifyClientSecret, (request, response) => {
      response.json({ refresh_token: `refresh-${request.body.code}` });
    })
    .post(
      '/identity/auth/revoke',
      express.urlencoded(),
      verifyClientSecret,
      (request, response) => {
        revokedRefreshTokens.push(request.body.token);
        response.end();
      },
    );

  return {
    adapter: {
      apple: createAppleIdentity({
        baseUrl,
        clientId: CLIENT_ID,
        teamId: TEAM_ID,
        keyId,
        privateKey: clientKeys.privateKey,
      }),
      google: createGoogleIdentity({ clientIds: [CLIENT_ID], keySetUrl: `${baseUrl}/auth/keys` }),
    },
    createRouter: () => router,
    signToken,
    revokedRefreshTokens,
  };
}
