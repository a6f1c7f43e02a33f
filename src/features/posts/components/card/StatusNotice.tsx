import type { Post } from '@afterglow/contract/posts';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '#shared/components';
import { i18n, translateErrorCode } from '#shared/i18n';
import { formatHiddenNotice } from '../../services/postText';

export const STATUS_ICONS = {
  uploading: 'time-outline',
  failed: 'alert-circle-outline',
  hidden: 'eye-off-outline',
} as const;

function formatStatusMessage({ hiddenReason, failureCode }: Post): string {
  if (hiddenReason !== null) return formatHiddenNotice(hiddenReason);
  if (failureCode !== null) return translateErrorCode(failureCode);
  return i18n.t('posts:status.uploading.message');
}

/** Tells the author why nobody else sees their post. */
export function StatusNotice({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation('posts');
  const { status } = post;
  if (status === 'ready' || status === 'deleted') return null;
  const isUploading = status === 'uploading';
  return (
    <View
      className={clsx(
        'mx-3 items-center gap-1 rounded-field px-4 py-6',
        isUploading ? 'bg-glass' : 'bg-danger-soft',
      )}
    >
      <Icon name={STATUS_ICONS[status]} size={28} color={isUploading ? 'accent' : 'danger'} />
      <Text variant="bodyStrong" className="text-center">
        {t(`status.${status}.title`)}
      </Text>
      <Text variant="caption" color="secondary" className="text-center">
        {formatStatusMessage(post)}
      </Text>
    </View>
  );
}
