/** Returns the first word of `displayName` that has a letter or a digit, or else the whole name. */
export function formatShortName(displayName: string): string {
  return displayName.split(/\s+/).find(word => /[\p{L}\p{N}]/u.test(word)) ?? displayName;
}
