import { DM_POLICIES } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, OptionGroup, SectionLabel, showToast, SwitchRow } from '#shared/components';
import { getDevice } from '#shared/device';
import type { PreferenceControlProps } from '../services/preferences';

export function PrivacyPreferences({ value, onChange }: PreferenceControlProps): ReactElement {
  const { t } = useTranslation('accounts');

  async function changeTrackingConsent(trackingConsent: boolean): Promise<void> {
    const { permissions } = getDevice();
    if (trackingConsent && (await permissions.request('tracking')) === 'denied') {
      showToast(t('preferences.tracking.denied'), {
        action: {
          label: t('preferences.tracking.openSettings'),
          onPress: () => permissions.openSettings(),
        },
      });
      return;
    }
    onChange({ trackingConsent });
  }

  return (
    <View>
      <Card padding="rows">
        <SwitchRow
          label={t('preferences.private.label')}
          description={t(`preferences.private.${value.isPrivate ? 'whileOn' : 'whileOff'}`)}
          value={value.isPrivate}
          onValueChange={isPrivate => onChange({ isPrivate })}
        />
        <SwitchRow
          label={t('preferences.tracking.label')}
          description={t('preferences.tracking.description')}
          value={value.trackingConsent}
          onValueChange={changeTrackingConsent}
        />
      </Card>
      <SectionLabel label={t('preferences.dmPolicy.label')} className="mt-4" />
      <Card padding="rows">
        <OptionGroup
          label={t('preferences.dmPolicy.label')}
          options={DM_POLICIES.map(policy => ({
            value: policy,
            label: t(`preferences.dmPolicy.${policy}`),
          }))}
          value={value.dmPolicy}
          onChange={dmPolicy => onChange({ dmPolicy })}
        />
      </Card>
    </View>
  );
}
