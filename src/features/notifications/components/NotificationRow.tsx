import type {
  ModerationNotice,
  Notification,
  NotificationKind,
} from '@afterglow/contract/notifications';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MediaImage } from '#features/media';
import { FollowRequestActions } from '#features/people';
import { Avatar, Icon, Text, Touchable, type IconName } from '#shared/components';
import { formatCount, formatRelativeTime } from '#shared/format';
import { i18n } from '#shared/i18n';
import { openLink } from '#shared/navigation';

// Without it, a leading Arabic or Hebrew name lays the whole sentence out right to left.
const LEFT_TO_RIGHT_MARK = '\u200e';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  like: 'heart',
  comment: 'chatbubble',
  mention: 'at',
  follow: 'person-add',
  followRequest: 'person-add',
  followAccepted: 'checkmark',
  liveStart: 'radio',
  hubMention: 'at',
  exportReady: 'download-outline',
  moderation: 'shield-checkmark-outline',
};

function describeNotice(notice: ModerationNotice): string {
  switch (notice.kind) {
    case 'contentRemoved':
      return i18n.t(`notifications:removed.${notice.targetType}`, {
        reason: i18n.t(`moderation:reasons.${notice.reason}`),
      });
    case 'contentRestored':
      return i18n.t(`notifications:restored.${notice.targetType}`);
    default:
      return i18n.t(`notifications:${notice.kind}`);
  }
}

/** Returns the words that follow the actor's name. */
function describeNotification({ kind, notice, actorCount, hubName }: Notification): string {
  if (notice) return describeNotice(notice);
  const otherCount = actorCount - 1;
  if (otherCount > 0)
    return i18n.t('notifications:groupedLike', {
      count: otherCount,
      others: formatCount(otherCount),
    });
  return i18n.t(`notifications:kinds.${kind}`, { hubName });
}

export function NotificationRow({
  notification,
  isNew,
}: {
  notification: Notification;
  isNew: boolean;
}): ReactElement {
  const { t } = useTranslation('notifications');
  const { kind, actor, excerpt, thumbnailUrl, link, createdAt } = notification;
  const time = formatRelativeTime(createdAt);

  return (
    <View
      className={clsx(
        'mx-3 mb-1 flex-row items-center gap-2 rounded-card px-3',
        isNew ? 'bg-glass' : 'bg-transparent',
      )}
    >
      <Touchable onPress={() => openLink(link)} className="flex-1 flex-row items-center gap-3 py-3">
        {actor ? (
          <View>
            <Avatar user={actor} size={44} ring={kind === 'liveStart' ? 'live' : undefined} />
            <View className="absolute -bottom-1 -right-1 h-5 w-5 items-center justify-center rounded-full bg-surface-highest">
              <Icon name={KIND_ICONS[kind]} size={11} color={kind === 'like' ? 'like' : 'accent'} />
            </View>
          </View>
        ) : (
          <View className="h-11 w-11 items-center justify-center rounded-full bg-accent-soft">
            <Icon name={KIND_ICONS[kind]} size={22} color="accent" />
          </View>
        )}
        <View className="flex-1">
          <Text color="secondary" className="text-left">
            {actor && (
              <Text variant="bodyStrong">{`${LEFT_TO_RIGHT_MARK}${actor.displayName} `}</Text>
            )}
            {describeNotification(notification)}
          </Text>
          {excerpt ? (
            <Text variant="caption" color="secondary" numberOfLines={2} className="text-left">
              {excerpt}
            </Text>
          ) : null}
          <Text variant="small" color={isNew ? 'accent' : 'muted'}>
            {isNew ? t('newAt', { time }) : time}
          </Text>
        </View>
        {thumbnailUrl ? (
          <View className="h-12 w-12 overflow-hidden rounded-field">
            <MediaImage url={thumbnailUrl} />
          </View>
        ) : null}
      </Touchable>
      {kind === 'followRequest' && actor && <FollowRequestActions user={actor} />}
    </View>
  );
}
