import type { Person } from '@afterglow/contract/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '#shared/components';
import { useRemoveFollower } from '../hooks/useRemoveFollower';
import { PersonFollowButton } from './FollowButton';

export function OwnFollowerActions({ follower }: { follower: Person }): ReactElement {
  const { t } = useTranslation('people');
  const { removeFollower, isRemoving } = useRemoveFollower(follower);
  return (
    <View className="flex-row items-center">
      <PersonFollowButton person={follower} />
      <IconButton
        icon="close"
        label={t('removeFollower.label', { name: follower.displayName })}
        size="small"
        color="muted"
        isLoading={isRemoving}
        onPress={removeFollower}
      />
    </View>
  );
}
