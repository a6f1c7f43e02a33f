import { z } from 'zod';
import { idSchema, INTERESTS, interestSchema, languageSchema, timestampSchema } from '../core';
import { createTextSchema } from '../text';

export const MINIMUM_AGE = 13;
export const MIN_INTEREST_COUNT = 3;
const MIN_HANDLE_LENGTH = 3;
const MAX_HANDLE_LENGTH = 24;
export const MAX_DISPLAY_NAME_CHARACTERS = 40;
export const MAX_BIO_CHARACTERS = 160;

// NFKC maps the full-width letters and digits of East Asian keyboards to ASCII, and text copied
// from mail or contacts often carries invisible direction marks.
export function normalizeIdentifier(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

export const emailSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .max(254, { abort: true })
  .check(z.email());

export const handleSchema = z
  .string()
  .overwrite(text => normalizeIdentifier(text).replace(/^@/, ''))
  .min(MIN_HANDLE_LENGTH)
  .max(MAX_HANDLE_LENGTH)
  .regex(/^[a-z0-9_.]*$/);

export const displayNameSchema = createTextSchema({
  maxCharacters: MAX_DISPLAY_NAME_CHARACTERS,
  singleLine: true,
});
export const bioSchema = createTextSchema({ maxCharacters: MAX_BIO_CHARACTERS, allowEmpty: true });

export const interestsSchema = z
  .array(interestSchema)
  .overwrite(interests => [...new Set(interests)])
  .min(MIN_INTEREST_COUNT)
  .max(INTERESTS.length);

export const DM_POLICIES = ['everyone', 'following', 'none'] as const;
export const dmPolicySchema = z.enum(DM_POLICIES);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone');
export const regionSchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);

export const notificationPrefsSchema = z.object({
  likes: z.boolean(),
  comments: z.boolean(),
  follows: z.boolean(),
  liveStarts: z.boolean(),
  hubMentions: z.boolean(),
  dms: z.boolean(),
});
export type NotificationPrefs = z.output<typeof notificationPrefsSchema>;

/** How a user appears inside other records. */
export const userSummarySchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type UserSummary = z.output<typeof userSummarySchema>;

/** The signed-in user's own record. `handle` and `displayName` are null until onboarding. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  handle: z.string().nullable(),
  displayName: z.string().nullable(),
  bio: z.string(),
  avatarUrl: z.string().nullable(),
  interests: z.array(interestSchema),
  isPrivate: z.boolean(),
  dmPolicy: dmPolicySchema,
  trackingConsent: z.boolean(),
  coinBalance: z.int(),
  status: z.enum(['active', 'suspended', 'deleted']),
  isOnboarded: z.boolean(),
  suspensionReason: z.string().nullable(),
  deletedAt: timestampSchema.nullable(),
  language: languageSchema,
  timeZone: z.string(),
  region: z.string().nullable(),
  notificationPrefs: notificationPrefsSchema,
  createdAt: timestampSchema,
});
export type User = z.output<typeof userSchema>;
