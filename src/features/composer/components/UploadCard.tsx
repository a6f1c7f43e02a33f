import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStoredFileUri } from '#features/media';
import {
  Button,
  Card,
  confirmAction,
  IconButton,
  ProgressBar,
  showErrorToast,
  Spinner,
  Text,
} from '#shared/components';
import { useIsOnline } from '#shared/connectivity';
import { translateErrorCode } from '#shared/i18n';
import { navigate } from '#shared/navigation';
import { outbox, type OutboxFailure } from '#shared/outbox';
import type { PostUploadItem } from '../services/postUpload';
import { ItemThumbnail } from './ItemThumbnail';

export function UploadCard({ upload }: { upload: PostUploadItem }): ReactElement {
  const { t } = useTranslation(['composer', 'common']);
  const { id, payload, checkpoint, failure } = upload;
  const { kind, items } = payload;
  const [coverItem] = items;
  const coverUri = useStoredFileUri(coverItem?.file);
  const isOnline = useIsOnline();
  // The server may already have the post, so it can no longer be cancelled or edited here.
  const isTransferred = checkpoint?.post !== undefined;

  function describeFailure({ code }: OutboxFailure): string {
    const reason = translateErrorCode(code);
    if (checkpoint?.failedIndex === undefined || items.length === 1) return reason;
    return t('upload.itemFailed', { position: checkpoint.failedIndex + 1, reason });
  }

  function describeProgress(): string {
    if (!isOnline) return t('upload.offline');
    if (isTransferred) return t('upload.processing');
    if (upload.status === 'queued') return t('upload.queued');
    return t('upload.sending', { percentage: Math.floor(upload.progress * 100) });
  }

  async function confirmDiscarding(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('upload.discardTitle'),
      message: t('upload.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discard(id).catch(showErrorToast);
  }

  return (
    <Card role="listitem" padding="none" className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        {coverItem && <ItemThumbnail item={coverItem} uri={coverUri} className="h-12 w-12" />}
        <View className="flex-1">
          <Text variant="label" numberOfLines={1} className="text-left">
            {payload.caption || t(`kinds.${kind}.name`)}
          </Text>
          <Text variant="caption" color={failure ? 'danger' : 'muted'}>
            {failure ? t('upload.failed') : describeProgress()}
          </Text>
        </View>
        {failure && !isTransferred && (
          <IconButton
            icon="create-outline"
            label={t('common:actions.edit')}
            size="small"
            onPress={() => navigate('Composer', { kind, failedUploadId: id })}
          />
        )}
        {!failure && !isTransferred && (
          <IconButton
            icon="close"
            label={t('upload.cancel')}
            size="small"
            onPress={confirmDiscarding}
          />
        )}
        {!failure && isTransferred && isOnline && <Spinner />}
      </View>
      {failure && (
        <Text variant="caption" color="secondary">
          {describeFailure(failure)}
        </Text>
      )}
      {failure ? (
        <View className="flex-row gap-2">
          <Button
            label={t('upload.retry')}
            variant="glass"
            size="small"
            className="flex-1"
            onPress={() => outbox.retry(id)}
          />
          <Button
            label={t('common:actions.discard')}
            variant="danger"
            size="small"
            className="flex-1"
            onPress={confirmDiscarding}
          />
        </View>
      ) : (
        <ProgressBar
          progress={isTransferred ? 1 : upload.progress}
          label={t('upload.progressLabel')}
        />
      )}
    </Card>
  );
}
