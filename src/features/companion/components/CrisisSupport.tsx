import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, showToast, Text } from '#shared/components';
import { getDevice } from '#shared/device';
import { useCurrentUser } from '#shared/session';
import { CRISIS_SUPPORT_BY_REGION, HELPLINE_DIRECTORY_URL } from '../services/crisisLines';

const NO_BREAK_SPACE = '\u00a0';

export function CrisisSupport(): ReactElement {
  const { t } = useTranslation('companion');
  const support = CRISIS_SUPPORT_BY_REGION[useCurrentUser().region ?? ''];

  function openUrl(url: string, failureMessage: string): void {
    getDevice()
      .links.openUrl(url)
      .catch(() => showToast(failureMessage, { kind: 'error' }));
  }

  function callNumber(phoneNumber: string): void {
    openUrl(`tel:${phoneNumber.replaceAll(' ', '')}`, t('crisis.cannotCall', { phoneNumber }));
  }

  return (
    <View>
      <Text color="secondary" className="pb-2">
        {t('crisis.message')}
      </Text>
      {support?.lines.map(({ name, phoneNumber }) => (
        <ListRow
          key={phoneNumber}
          icon="call"
          label={t('crisis.call', { phoneNumber: phoneNumber.replaceAll(' ', NO_BREAK_SPACE) })}
          description={name}
          onPress={() => callNumber(phoneNumber)}
        />
      ))}
      {support ? (
        <ListRow
          icon="medkit"
          label={t('crisis.call', { phoneNumber: support.emergencyNumber })}
          description={t('crisis.emergency')}
          onPress={() => callNumber(support.emergencyNumber)}
        />
      ) : (
        <ListRow
          icon="medkit"
          label={t('crisis.callLocalEmergency')}
          description={t('crisis.emergency')}
        />
      )}
      <ListRow
        icon="earth"
        label={t('crisis.directory')}
        onPress={() =>
          openUrl(HELPLINE_DIRECTORY_URL, t('crisis.cannotOpen', { url: HELPLINE_DIRECTORY_URL }))
        }
      />
    </View>
  );
}
