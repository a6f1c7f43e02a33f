import { hasHigherRole } from '@afterglow/contract/chat';
import type { Hub, HubMember } from '@afterglow/contract/hubs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonFollowButton, PersonRow } from '#features/people';
import { IconButton, Text } from '#shared/components';
import { useCurrentUser } from '#shared/session';
import { showMemberMenu } from '../services/hubActions';

export function HubMemberRow({ hub, member }: { hub: Hub; member: HubMember }): ReactElement {
  const { t } = useTranslation(['hubs', 'chat', 'common']);
  const isCurrentUser = useCurrentUser().id === member.id;
  const viewerRole = hub.role ?? 'member';
  const interests = member.sharedInterests
    .map(interest => t(`common:interests.${interest}`))
    .join(', ');

  return (
    <View>
      <PersonRow
        person={member}
        description={member.role === 'member' ? undefined : t(`chat:roles.${member.role}`)}
        trailing={
          <View className="flex-row items-center">
            <PersonFollowButton person={member} />
            {hasHigherRole(viewerRole, member.role) && (
              <IconButton
                icon="ellipsis-horizontal"
                label={t('members.manage', { name: member.displayName })}
                size="small"
                className="-mr-3"
                onPress={() => showMemberMenu(hub.id, viewerRole, member)}
              />
            )}
          </View>
        }
      />
      {interests && !isCurrentUser ? (
        <Text variant="small" color="accent" className="-mt-2 pb-2 pl-[60px]">
          {t('members.sharedInterests', { interests })}
        </Text>
      ) : null}
    </View>
  );
}
