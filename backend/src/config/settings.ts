import { z } from 'zod';
import { appLinkSettingsShape } from './appLinkSettings';
import { companionSettingsShape } from './companionSettings';
import { identitySettingsShape } from './identitySettings';
import { mediaSettingsShape } from './mediaSettings';
import { pushSettingsShape } from './pushSettings';
import { ConfigurationError, httpUrlSetting, listSetting } from './settingTypes';
import { storeSettingsShape } from './storeSettings';
import { streamingSettingsShape } from './streamingSettings';

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'expected IP addresses, CIDR ranges or "loopback"',
);

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: httpUrlSetting,
  TRUSTED_PROXIES: listSetting.pipe(z.array(proxyAddressSchema)).default([]),
  SERVER_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  OPERATOR_NAME: z.string(),
  OPERATOR_EMAIL: z.email(),
  RUN_JOBS: z.stringbool().default(true),
  LONG_JOB_CONCURRENCY: z.coerce.number().int().min(1).default(2),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'http', 'debug']).default('info'),
  ...appLinkSettingsShape,
  ...companionSettingsShape,
  ...identitySettingsShape,
  ...mediaSettingsShape,
  ...pushSettingsShape,
  ...storeSettingsShape,
  ...streamingSettingsShape,
});
export type Settings = z.output<typeof settingsSchema>;

/** Throws a ConfigurationError that names each missing or invalid setting, without its value. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = settingsSchema.safeParse(values);
  if (result.success) return result.data;

  const issueMessages = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return values[name] === undefined
      ? `${name} is not set`
      : `${name} is invalid (${issue.message})`;
  });
  throw new ConfigurationError(`${issueMessages.join('; ')}. See docs/operations.md.`);
}

/** Returns the settings of an optional service, or null when none of them is set. */
export function readSettingGroup<Name extends keyof Settings>(
  settings: Settings,
  names: Name[],
): Pick<Required<Settings>, Name> | null {
  const missingNames = names.filter(name => settings[name] === undefined);
  if (missingNames.length === names.length) return null;
  if (missingNames.length > 0) {
    throw new ConfigurationError(
      `${missingNames.join(', ')} must be set as well: set all of ${names.join(', ')}, or none.`,
    );
  }
  return settings as Required<Settings>;
}
