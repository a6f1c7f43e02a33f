import { DATA_CATEGORY_NAMES } from '@afterglow/contract/legal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  QueryView,
  Screen,
  ScreenHeader,
  SectionLabel,
  Skeleton,
  SkeletonGroup,
} from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { DataCategoryCard } from '../components/DataCategoryCard';
import { ExportCard } from '../components/ExportCard';
import { useDataExport } from '../hooks/useDataExport';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton shape="block" className="h-40" />
  </SkeletonGroup>
);

export function YourDataScreen({ navigation }: ScreenProps<'YourData'>): ReactElement {
  const { t } = useTranslation('settings');
  const query = useDataExport();

  return (
    <Screen isScrollable header={<ScreenHeader title={t('data.title')} />}>
      <QueryView query={query} skeleton={SKELETON} isCompact>
        {dataExport => <ExportCard dataExport={dataExport} />}
      </QueryView>
      <SectionLabel label={t('data.categories')} className="mt-3" />
      {DATA_CATEGORY_NAMES.map(name => (
        <DataCategoryCard key={name} name={name} />
      ))}
      <Button
        label={t('legal.privacy')}
        variant="plain"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </Screen>
  );
}
