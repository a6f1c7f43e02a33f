import { LEGAL_DOCUMENT_NAMES, type LegalDocumentName } from '@afterglow/contract/legal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, showErrorToast, type IconName } from '#shared/components';
import { getDevice } from '#shared/device';
import { useAppNavigation } from '#shared/navigation';
import { useServerConfig } from '#shared/query';
import { SettingsSection } from './SettingsSection';

const DOCUMENT_ICONS: Record<LegalDocumentName, IconName> = {
  terms: 'document-text-outline',
  privacy: 'eye-off-outline',
  safety: 'shield-checkmark-outline',
};

export function AboutSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const operator = useServerConfig().data?.operator;

  return (
    <SettingsSection label={t('sections.about')}>
      {LEGAL_DOCUMENT_NAMES.map(document => (
        <ListRow
          key={document}
          icon={DOCUMENT_ICONS[document]}
          label={t(`legal.${document}`)}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
      {operator && (
        <ListRow
          icon="help-buoy-outline"
          label={t('rows.contact', { name: operator.name })}
          description={operator.contactEmail}
          onPress={() =>
            getDevice().links.openUrl(`mailto:${operator.contactEmail}`).catch(showErrorToast)
          }
        />
      )}
    </SettingsSection>
  );
}
