import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOutboxItems } from '#shared/outbox';
import { postUploadHandler } from '../services/postUpload';
import { UploadCard } from './UploadCard';

export function UploadProgressList(): ReactElement | null {
  const { t } = useTranslation('composer');
  const uploads = useOutboxItems(postUploadHandler);
  if (uploads.length === 0) return null;
  return (
    <View role="list" aria-label={t('upload.listLabel')} className="gap-2 px-gutter py-2">
      {uploads.map(upload => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
    </View>
  );
}
