import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, ProgressBar, RichText, Text, Touchable } from '#shared/components';
import { formatTime } from '#shared/format';
import { getIdentityGradient } from '#shared/theme';
import { isShortEmojiText } from '../services/emoji';
import type { MessageRowData } from '../services/messageRows';
import { getPreviewText } from '../services/previewText';
import { MessageAttachment } from './MessageAttachment';
import { Quote } from './Quote';
import { StoryQuote } from './StoryQuote';

const LONG_PRESS_DELAY_MS = 300;

const STATUS_ICONS = {
  queued: { name: 'time-outline', color: 'secondary' },
  failed: { name: 'alert-circle', color: 'danger' },
  sent: { name: 'checkmark', color: 'secondary' },
  read: { name: 'checkmark-done', color: 'accent' },
} as const;

export type DeliveryStatus = keyof typeof STATUS_ICONS;

interface MessageBubbleProps extends Pick<
  MessageRowData,
  'message' | 'outboxItem' | 'startsGroup'
> {
  /** Null for another member's message. */
  deliveryStatus: DeliveryStatus | null;
  showsAuthor: boolean;
  mentionsViewer: boolean;
  onOpenMenu: () => void;
  onOpenQuote: (messageId: string) => void;
}

export function MessageBubble(props: MessageBubbleProps): ReactElement {
  const {
    message,
    outboxItem,
    startsGroup,
    deliveryStatus,
    showsAuthor,
    mentionsViewer,
    onOpenMenu,
    onOpenQuote,
  } = props;
  const { t } = useTranslation('chat');
  const { author, authorRole, replyTo } = message;
  const isOwn = deliveryStatus !== null;
  const time = formatTime(message.createdAt);
  const details = [
    author.displayName,
    time,
    message.pinned && t('pins.pinned'),
    deliveryStatus && t(`status.${deliveryStatus}`),
  ];

  return (
    // Not accessible itself, so that a screen reader reaches the links and controls inside it.
    <Pressable
      accessible={false}
      delayLongPress={LONG_PRESS_DELAY_MS}
      className={clsx(
        'max-w-full select-none gap-1 rounded-card border px-3 py-1.5 active:opacity-80',
        isOwn ? 'bg-accent-soft' : 'bg-surface',
        mentionsViewer ? 'border-accent' : 'border-transparent',
        startsGroup && (isOwn ? 'rounded-tr' : 'rounded-tl'),
      )}
      onLongPress={onOpenMenu}
    >
      {showsAuthor && (
        <View className="flex-row items-center gap-2">
          <Text
            variant="label"
            numberOfLines={1}
            className="shrink"
            style={{ color: getIdentityGradient(author.id)[0] }}
          >
            {author.displayName}
          </Text>
          {authorRole !== 'member' && (
            <Text variant="small" color="muted">
              {t(`roles.${authorRole}`)}
            </Text>
          )}
        </View>
      )}
      {message.storyId !== null && (
        <StoryQuote storyId={message.storyId} onLongPress={onOpenMenu} />
      )}
      {replyTo && (
        <Touchable
          accessibilityHint={t('quote.hint')}
          className="justify-center"
          onPress={() => onOpenQuote(replyTo.id)}
          onLongPress={onOpenMenu}
        >
          <Quote title={replyTo.author.displayName} text={getPreviewText(replyTo)} />
        </Touchable>
      )}
      {!replyTo && message.replyToId !== null && <Quote text={t('quote.unavailable')} />}
      {message.kind !== 'text' && (
        <MessageAttachment
          message={message}
          attachment={outboxItem?.payload.attachment}
          onLongPress={onOpenMenu}
        />
      )}
      {message.kind !== 'text' && outboxItem?.status === 'sending' && (
        <ProgressBar progress={outboxItem.progress} label={t('status.uploading')} />
      )}
      <View className="flex-row flex-wrap items-end justify-end gap-x-2">
        {message.body ? (
          <RichText
            testID="message-body"
            variant={isShortEmojiText(message.body) ? 'display' : 'body'}
            className="max-w-full shrink grow"
          >
            {message.body}
          </RichText>
        ) : null}
        <View
          accessible
          role="img"
          aria-label={details.filter(Boolean).join(', ')}
          accessibilityHint={t('actions.menuHint')}
          accessibilityActions={[{ name: 'activate' }]}
          className="flex-row items-center gap-1"
          onAccessibilityAction={onOpenMenu}
        >
          {message.pinned && <Icon name="pin" size={12} color="secondary" />}
          <Text variant="small" color={isOwn ? 'secondary' : 'muted'}>
            {time}
          </Text>
          {deliveryStatus && <Icon size={14} {...STATUS_ICONS[deliveryStatus]} />}
        </View>
      </View>
    </Pressable>
  );
}
