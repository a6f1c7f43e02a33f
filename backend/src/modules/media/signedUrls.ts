import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Rendition } from '@afterglow/contract/media';
import { z } from 'zod';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../clock';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';

/** A `staff` URL also serves media that is hidden, deleted or owned by an inactive account. */
export type UrlScope = 'member' | 'staff';

type SigningContext = Pick<ServerContext, 'settings' | 'clock'>;

/** A URL stays the same for one window, so that caches work, and is valid for one more. */
const WINDOW_SEC: Record<UrlScope, number> = {
  member: (6 * HOUR_MS) / SECOND_MS,
  staff: (15 * MINUTE_MS) / SECOND_MS,
};
const SIGNATURE_LENGTH = 32;

const signedQuerySchema = z.object({
  scope: z.enum(['member', 'staff']).default('member'),
  expires: z.coerce.number().int(),
  signature: z.base64url().length(SIGNATURE_LENGTH),
});

function computeSignature(
  { settings }: SigningContext,
  mediaId: string,
  scope: UrlScope,
  expiresSec: number,
): string {
  return createHmac('sha256', settings.SERVER_SECRET)
    .update(`media:${mediaId}:${scope}:${expiresSec}`)
    .digest('base64url')
    .slice(0, SIGNATURE_LENGTH);
}

/** Returns a function that builds the URL of each rendition. One signature covers them all. */
export function createUrlBuilder(
  context: SigningContext,
  mediaId: string,
  scope: UrlScope,
): (rendition: Rendition) => string {
  const windowSec = WINDOW_SEC[scope];
  // The offset spreads the window boundaries, so that cached pictures don't all expire at once.
  const offsetSec = parseInt(mediaId.slice(0, 6), 16) % windowSec;
  const nowSec = context.clock.now().getTime() / SECOND_MS;
  const expiresSec = (Math.floor((nowSec - offsetSec) / windowSec) + 2) * windowSec + offsetSec;
  const signature = computeSignature(context, mediaId, scope, expiresSec);
  const query = `${scope === 'staff' ? 'scope=staff&' : ''}expires=${expiresSec}&signature=${signature}`;
  return rendition => `${context.settings.PUBLIC_URL}/media/${mediaId}/${rendition}?${query}`;
}

export function buildMediaUrl(
  context: SigningContext,
  mediaId: string,
  rendition: Rendition,
): string {
  return createUrlBuilder(context, mediaId, 'member')(rendition);
}

/** Returns the scope that `query` was signed for, or throws if it is forged or expired. */
export function verifySignedQuery(
  context: SigningContext,
  mediaId: string,
  query: unknown,
): UrlScope {
  const parsedQuery = signedQuerySchema.safeParse(query);
  if (!parsedQuery.success) throw new AppError('media_url_invalid');

  const { scope, expires, signature } = parsedQuery.data;
  const expectedSignature = computeSignature(context, mediaId, scope, expires);
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature))) {
    throw new AppError('media_url_invalid');
  }
  if (expires * SECOND_MS <= context.clock.now().getTime()) throw new AppError('media_url_expired');
  return scope;
}
