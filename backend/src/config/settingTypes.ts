import { z } from 'zod';

/** A problem that the operator can fix. Entry points print its message without a stack. */
export class ConfigurationError extends Error {}

export const httpUrlSetting = z
  .url({ protocol: /^https?$/ })
  .transform(url => url.replace(/\/+$/, ''));

/** Comma-separated values. */
export const listSetting = z.string().transform(text =>
  text
    .split(',')
    .map(value => value.trim())
    .filter(Boolean),
);
