import { identityGradients } from './tokens';

/** Picks a stable gradient for a user or hub id. */
export function getIdentityGradient(id: string): readonly [string, string] {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return identityGradients[checksum % identityGradients.length] ?? identityGradients[0];
}
