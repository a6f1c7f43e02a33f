import type { Hub } from '@afterglow/contract/hubs';
import { formatCount } from '#shared/format';
import { i18n } from '#shared/i18n';

/** "Music · 12.4K members" */
export function describeHub({ topic, memberCount }: Pick<Hub, 'topic' | 'memberCount'>): string {
  const members = i18n.t('hubs:memberCount', {
    count: memberCount,
    formattedCount: formatCount(memberCount),
  });
  return `${i18n.t(`topics.${topic}`)} · ${members}`;
}
