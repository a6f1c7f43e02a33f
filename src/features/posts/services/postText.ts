import type { FeedReason, Post } from '@afterglow/contract/posts';
import { i18n } from '#shared/i18n';

export function formatPostLabel({ kind, author }: Post): string {
  return i18n.t('posts:postLabel', {
    kind: i18n.t(`posts:kinds.${kind}`),
    name: author.displayName,
  });
}

export function formatFeedReason(
  reason: FeedReason,
  authorName: string,
  form: 'summary' | 'explanation',
): string {
  const interests = reason.type === 'interests' ? reason.interests : [];
  return i18n.t(`posts:reasons.${reason.type}.${form}`, {
    name: authorName,
    interests: interests.map(interest => i18n.t(`interests.${interest}`)).join(', '),
  });
}

/** `hiddenReason` is the code of a report reason, or a moderator's own words. */
export function formatHiddenNotice(hiddenReason: string): string {
  const reason = i18n.t(`moderation:reasons.${hiddenReason}`, { defaultValue: hiddenReason });
  return i18n.t('posts:status.hidden.message', { reason });
}
