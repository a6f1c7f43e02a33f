import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { AppError } from '../../errors';

export interface VerifiedIdentity {
  subject: string;
  email: string | null;
  /** True when the provider proves that this person controls `email` now. */
  isEmailTrusted: boolean;
}

interface TokenExpectations {
  keySet: JWTVerifyGetKey;
  issuer: string | string[];
  audience: string | string[];
}

const KEY_SET_FAILURE_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

export async function verifyIdentityToken(
  identityToken: string,
  { keySet, issuer, audience }: TokenExpectations,
): Promise<JWTPayload & { sub: string }> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(identityToken, keySet, {
      issuer,
      audience,
      algorithms: ['RS256'],
      requiredClaims: ['sub', 'exp'],
    });
    return payload;
  } catch (error) {
    const isTokenInvalid =
      error instanceof errors.JOSEError && !KEY_SET_FAILURE_CODES.includes(error.code);
    throw new AppError(isTokenInvalid ? 'invalid_identity_token' : 'provider_unavailable');
  }
}

export function readEmailClaims(claims: JWTPayload): { email: string | null; isVerified: boolean } {
  return {
    email: typeof claims.email === 'string' ? claims.email.toLowerCase() : null,
    // Apple sends this claim as a boolean or as a string.
    isVerified: String(claims.email_verified) === 'true',
  };
}
