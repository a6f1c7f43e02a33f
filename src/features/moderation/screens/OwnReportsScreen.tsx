import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen, ScreenHeader } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { ReportCard } from '../components/ReportCard';
import { useOwnReports } from '../hooks/useReports';

export function OwnReportsScreen({ navigation }: ScreenProps<'OwnReports'>): ReactElement {
  const { t } = useTranslation('moderation');
  const query = useOwnReports();
  return (
    <Screen header={<ScreenHeader title={t('ownReports.title')} />}>
      <PagedList
        query={query}
        keyExtractor={report => report.id}
        renderItem={({ item }) => <ReportCard report={item} />}
        empty={
          <EmptyState
            illustration="shield"
            title={t('ownReports.emptyTitle')}
            message={t('ownReports.emptyMessage')}
            action={{
              label: t('ownReports.readStandards'),
              onPress: () => navigation.navigate('Legal', { document: 'safety' }),
            }}
          />
        }
      />
    </Screen>
  );
}
