import type { Hub } from '@afterglow/contract/hubs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HubLives } from '#features/live';
import { Card, RichText, SectionLabel, Text } from '#shared/components';
import { describeHub } from '../services/hubText';
import { HubIcon } from './HubIcon';
import { HubSettings } from './HubSettings';

export function HubOverview({ hub }: { hub: Hub }): ReactElement {
  const { t } = useTranslation('hubs');
  return (
    <View className="gap-3">
      <View className="items-center gap-1 pb-1">
        <HubIcon hub={hub} size={88} />
        <Text role="heading" variant="title" className="max-w-full pt-3 text-center">
          {hub.name}
        </Text>
        <Text variant="caption" color="muted">
          {describeHub(hub)}
        </Text>
        {hub.description ? (
          <RichText color="secondary" className="max-w-full pt-2 text-center">
            {hub.description}
          </RichText>
        ) : null}
      </View>
      <HubLives hubId={hub.id} />
      {hub.rules ? (
        <View>
          <SectionLabel label={t('form.rules')} />
          <Card>
            <RichText color="secondary">{hub.rules}</RichText>
          </Card>
        </View>
      ) : null}
      {hub.role && <HubSettings hub={hub} />}
      <SectionLabel label={t('members.title')} />
    </View>
  );
}
