import type { DataExport } from '@afterglow/contract/privacy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ProgressBar, Text } from '#shared/components';
import { formatDate } from '#shared/format';
import { useRequestExport } from '../hooks/useDataExport';
import { formatFileSize } from '../services/formatFileSize';
import { cancelDownload, downloadExport, useDownloadStore } from '../store/downloadStore';

function ExportHeading({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactElement {
  return (
    <View aria-live="polite" className="gap-1">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Text color="secondary">{description}</Text>
    </View>
  );
}

function ReadyExportCard({ dataExport }: { dataExport: DataExport }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const request = useRequestExport();
  const { controller, progress } = useDownloadStore();
  const { sizeBytes, expiresAt, missingFileCount } = dataExport;

  return (
    <Card className="gap-4">
      <ExportHeading
        title={t('export.ready.title')}
        description={t('export.ready.description', {
          size: formatFileSize(sizeBytes),
          date: formatDate(expiresAt),
        })}
      />
      {missingFileCount > 0 && (
        <Text variant="caption" color="danger">
          {t('export.missingFiles', { count: missingFileCount })}
        </Text>
      )}
      {controller ? (
        <>
          <ProgressBar progress={progress} label={t('export.downloading')} />
          <Button label={t('common:actions.cancel')} variant="glass" onPress={cancelDownload} />
        </>
      ) : (
        <View className="gap-1">
          <Button
            icon="download-outline"
            label={t('export.save')}
            onPress={() => downloadExport(dataExport)}
          />
          <Button
            label={t('export.requestAgain')}
            variant="plain"
            isLoading={request.isPending}
            onPress={() => request.mutate()}
          />
        </View>
      )}
    </Card>
  );
}

export function ExportCard({ dataExport }: { dataExport: DataExport | null }): ReactElement {
  const { t } = useTranslation('settings');
  const request = useRequestExport();
  if (dataExport?.status === 'ready') return <ReadyExportCard dataExport={dataExport} />;

  const status = dataExport?.status ?? 'none';
  return (
    <Card className="gap-4">
      <ExportHeading
        title={t(`export.${status}.title`)}
        description={t(`export.${status}.description`)}
      />
      <Button
        label={t('export.request')}
        isLoading={request.isPending || status === 'pending'}
        onPress={() => request.mutate()}
      />
    </Card>
  );
}
