import { notificationPrefsSchema, type NotificationPrefs } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SwitchRow, type IconName } from '#shared/components';
import type { PreferenceControlProps } from '../services/preferences';

const NOTIFICATION_TYPES = notificationPrefsSchema.keyof().options;
const NOTIFICATION_ICONS: Record<keyof NotificationPrefs, IconName> = {
  likes: 'heart-outline',
  comments: 'chatbubble-outline',
  follows: 'person-add-outline',
  liveStarts: 'radio-outline',
  hubMentions: 'at-outline',
  dms: 'paper-plane-outline',
};

export function NotificationPreferences({ value, onChange }: PreferenceControlProps): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <Card padding="rows">
      {NOTIFICATION_TYPES.map(type => (
        <SwitchRow
          key={type}
          icon={NOTIFICATION_ICONS[type]}
          label={t(`preferences.notificationTypes.${type}`)}
          value={value.notificationPrefs[type]}
          onValueChange={isEnabled => onChange({ notificationPrefs: { [type]: isEnabled } })}
        />
      ))}
    </Card>
  );
}
