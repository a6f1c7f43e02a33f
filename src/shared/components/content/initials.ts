// Arabic letters would otherwise join into a word.
const ZERO_WIDTH_NON_JOINER = '\u200c';

/** Returns the first letter or digit of the first two words that have one. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]\p{M}?/u) ?? [])
    .slice(0, 2)
    .join(ZERO_WIDTH_NON_JOINER)
    .toUpperCase();
}
