import type { ReactElement } from 'react';
import { Card, Icon, Text, type IconName } from '#shared/components';

interface StoreNoticeProps {
  message: string;
  icon?: IconName;
}

export function StoreNotice({
  message,
  icon = 'information-circle-outline',
}: StoreNoticeProps): ReactElement {
  return (
    <Card className="flex-row items-center gap-3">
      <Icon name={icon} size={22} color="muted" />
      <Text variant="caption" color="secondary" className="flex-1">
        {message}
      </Text>
    </Card>
  );
}
