import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  OptionGroup,
  QueryView,
  Sheet,
  SkeletonRows,
  Text,
  TOPIC_ICONS,
  useSheet,
} from '#shared/components';
import { useHubOptions } from '../../hooks/useHubOptions';

const NO_HUB = 'none';

interface HubFieldProps {
  hubId: string | null;
  onChange: (hubId: string | null) => void;
}

export function HubField({ hubId, onChange }: HubFieldProps): ReactElement {
  const { t } = useTranslation('live');
  const sheet = useSheet();
  const query = useHubOptions();

  function selectOption(value: string): void {
    onChange(value === NO_HUB ? null : value);
    sheet.close();
  }

  return (
    <>
      <ListRow
        icon="people-outline"
        label={t('setup.hub')}
        value={hubId ? query.data?.find(hub => hub.id === hubId)?.name : t('setup.noHub')}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t('setup.chooseHub')}>
        <QueryView query={query} skeleton={<SkeletonRows count={3} />} isCompact>
          {hubs => (
            <>
              <Text color="secondary" className="pb-2">
                {t(hubs.length > 0 ? 'setup.hubHint' : 'setup.noJoinedHubs')}
              </Text>
              <OptionGroup
                label={t('setup.hub')}
                value={hubId ?? NO_HUB}
                options={[
                  { value: NO_HUB, label: t('setup.noHub'), icon: 'remove-circle-outline' },
                  ...hubs.map(hub => ({
                    value: hub.id,
                    label: hub.name,
                    icon: TOPIC_ICONS[hub.topic],
                  })),
                ]}
                onChange={selectOption}
              />
            </>
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
