import { createHmac, randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@afterglow/contract/accounts';
import type { Language } from '@afterglow/contract/core';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../clock';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';
import { composeCodeMail, type EmailCodePurpose } from './emailCodes.mail';
import {
  deleteMatchingCode,
  recordAttempt,
  upsertCode,
  type HashedCode,
} from './emailCodes.queries';

interface EmailCode {
  email: string;
  purpose: EmailCodePurpose;
  code: string;
}

// Keyed with the server secret, because an unkeyed hash of six digits is trivial to reverse.
function hashCode({ settings }: ServerContext, { email, purpose, code }: EmailCode): HashedCode {
  const codeHash = createHmac('sha256', settings.SERVER_SECRET)
    .update(`email-code:${purpose}:${email}:${code}`)
    .digest();
  return { email, purpose, codeHash };
}

/** Never reads the users table, so neither the reply nor its timing reveals an account. */
export async function sendEmailCode(
  context: ServerContext,
  { email, purpose, language }: { email: string; purpose: EmailCodePurpose; language: Language },
): Promise<void> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const now = context.clock.now();
  const isStored = await upsertCode(context.db, hashCode(context, { email, purpose, code }), {
    now,
    expiresAt: addMilliseconds(now, EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS),
    windowEndsAt: addMilliseconds(now, HOUR_MS),
  });
  if (!isStored) throw new AppError('too_many_codes');

  try {
    await context.adapters.mailer.sendMail({
      to: email,
      ...composeCodeMail(code, purpose, language),
    });
  } catch (error) {
    // The message of an SMTP error can quote the recipient, so only its codes are logged.
    const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
    context.logger.error('SMTP delivery failed', { errorCode, responseCode });
    throw new AppError('mail_unavailable');
  }
}

/** Throws `invalid_code`. It uses no transaction, because a failed attempt must stay counted. */
export async function consumeEmailCode(
  context: ServerContext,
  emailCode: EmailCode,
): Promise<void> {
  const hashedCode = hashCode(context, emailCode);
  const isValid =
    (await recordAttempt(context.db, hashedCode, context.clock.now())) &&
    (await deleteMatchingCode(context.db, hashedCode));
  if (!isValid) throw new AppError('invalid_code');
}
