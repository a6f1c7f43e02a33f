import { z } from 'zod';
import {
  createPageSchema,
  defineRoute,
  idParamsSchema,
  idSchema,
  languageSchema,
  timestampSchema,
  type ErrorDefinitions,
} from '../core';
import { createTextSchema } from '../text';
import {
  bioSchema,
  displayNameSchema,
  dmPolicySchema,
  emailSchema,
  handleSchema,
  interestsSchema,
  normalizeIdentifier,
  notificationPrefsSchema,
  regionSchema,
  timeZoneSchema,
  userSchema,
} from './user';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const DELETION_GRACE_PERIOD_DAYS = 30;

const emailCodeSchema = z
  .string()
  .overwrite(text => normalizeIdentifier(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`));

export const requestCodeSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});
export const verifyCodeSchema = z.object({ email: emailSchema, code: emailCodeSchema });

const deviceShape = {
  deviceName: createTextSchema({ maxCharacters: 80, singleLine: true }).optional(),
};
const providerTokenSchema = z.string().min(1).max(8192);

const signInResultSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResult = z.output<typeof signInResultSchema>;

const preferencesSchema = z
  .object({
    isPrivate: z.boolean(),
    dmPolicy: dmPolicySchema,
    trackingConsent: z.boolean(),
    language: languageSchema,
    timeZone: timeZoneSchema,
    region: regionSchema,
    notificationPrefs: notificationPrefsSchema.partial(),
  })
  .partial();

export const onboardingSchema = preferencesSchema.extend({
  handle: handleSchema,
  displayName: displayNameSchema,
  interests: interestsSchema,
});
export type Onboarding = z.output<typeof onboardingSchema>;

export const userUpdateSchema = onboardingSchema
  .extend({ bio: bioSchema, avatarMediaId: idSchema.nullable() })
  .partial();
export type UserUpdate = z.output<typeof userUpdateSchema>;

const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  isCurrent: z.boolean(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
});
export type DeviceSession = z.output<typeof deviceSessionSchema>;

export const accountRoutes = {
  requestCode: defineRoute({
    method: 'post',
    path: '/auth/code',
    summary: 'E-mail a sign-in code',
    access: 'public',
    rateLimit: 'signIn',
    body: requestCodeSchema,
  }),
  verifyCode: defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    rateLimit: 'signIn',
    body: verifyCodeSchema.extend(deviceShape),
    response: signInResultSchema,
  }),
  signInWithApple: defineRoute({
    method: 'post',
    path: '/auth/apple',
    summary: 'Sign in with an Apple identity token',
    access: 'public',
    rateLimit: 'signIn',
    body: z.object({
      identityToken: providerTokenSchema,
      /** The raw value. The token's claim holds its SHA-256 digest. */
      nonce: z.string().max(256).optional(),
      authorizationCode: providerTokenSchema.optional(),
      ...deviceShape,
    }),
    response: signInResultSchema,
  }),
  signInWithGoogle: defineRoute({
    method: 'post',
    path: '/auth/google',
    summary: 'Sign in with a Google identity token',
    access: 'public',
    rateLimit: 'signIn',
    body: z.object({
      identityToken: providerTokenSchema,
      /** A sign-in code for the token's address, after `email_code_required`. */
      code: emailCodeSchema.optional(),
      ...deviceShape,
    }),
    response: signInResultSchema,
  }),
  signOut: defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the current session token',
    access: 'account',
  }),
  checkHandle: defineRoute({
    method: 'get',
    path: '/handles/:handle',
    summary: 'Check whether a handle is available',
    access: 'account',
    params: z.object({ handle: handleSchema }),
    response: z.object({ isAvailable: z.boolean() }),
  }),
  completeOnboarding: defineRoute({
    method: 'post',
    path: '/me/onboarding',
    summary: 'Finish onboarding',
    access: 'account',
    body: onboardingSchema,
    response: userSchema,
  }),
  getMe: defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'account',
    response: userSchema,
  }),
  updateMe: defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Update the profile and preferences',
    access: 'member',
    body: userUpdateSchema,
    response: userSchema,
  }),
  deleteMe: defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account; its data is purged after 30 days',
    access: 'account',
    response: userSchema,
  }),
  restoreMe: defineRoute({
    method: 'post',
    path: '/me/restore',
    summary: 'Restore an account deleted within the last 30 days',
    access: 'account',
    response: userSchema,
  }),
  requestEmailChange: defineRoute({
    method: 'post',
    path: '/me/email/code',
    summary: 'E-mail a confirmation code to a new address',
    access: 'member',
    rateLimit: 'signIn',
    body: requestCodeSchema,
  }),
  changeEmail: defineRoute({
    method: 'put',
    path: '/me/email',
    summary: 'Change the e-mail address with its confirmation code',
    access: 'member',
    rateLimit: 'signIn',
    body: verifyCodeSchema,
    response: userSchema,
  }),
  listSessions: defineRoute({
    method: 'get',
    path: '/me/sessions',
    summary: 'List the signed-in devices',
    access: 'member',
    response: createPageSchema(deviceSessionSchema),
  }),
  revokeSession: defineRoute({
    method: 'delete',
    path: '/me/sessions/:id',
    summary: 'Sign out one device',
    access: 'member',
    params: idParamsSchema,
  }),
};

export const accountErrors = {
  invalid_code: { status: 400, message: 'The code is incorrect, expired or already used.' },
  too_many_codes: { status: 429, message: 'Too many codes were requested for this address.' },
  mail_unavailable: { status: 503, message: 'The e-mail could not be sent. Retry later.' },
  invalid_identity_token: { status: 401, message: 'identityToken failed verification.' },
  provider_unavailable: { status: 503, message: 'This sign-in provider is not available.' },
  /** Carries `email`. Request a code for that address and repeat the call with `code`. */
  email_code_required: { status: 409, message: 'Confirm the e-mail address with a code.' },
  email_taken: { status: 409, message: 'Another account uses this e-mail address.' },
  handle_taken: { status: 409, message: 'Another account uses this handle.' },
  onboarding_required: { status: 403, message: 'The account has not finished onboarding.' },
  account_suspended: { status: 403, message: 'The account is suspended.' },
  account_deleted: { status: 403, message: 'The account is deleted.' },
} as const satisfies ErrorDefinitions;

export function getUserTopic(userId: string): string {
  return `user:${userId}`;
}

/** Events on the `user:<id>` channel. Other domains declare theirs in the same form. */
export interface AccountUserEvents {
  /** The record from GET /me changed. */
  'me:changed': Record<string, never>;
}
