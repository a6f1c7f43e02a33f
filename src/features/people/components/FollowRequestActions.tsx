import type { UserSummary } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '#shared/components';
import { useAnswerFollowRequest } from '../hooks/useFollowRequests';

export function FollowRequestActions({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation('people');
  const { answerRequest, pendingAnswer } = useAnswerFollowRequest(user.id);
  const name = user.displayName;
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="checkmark"
        variant="gradient"
        label={t('requests.acceptLabel', { name })}
        size="small"
        isLoading={pendingAnswer === 'accept'}
        disabled={pendingAnswer !== null}
        onPress={() => answerRequest('accept')}
      />
      <IconButton
        icon="close"
        label={t('requests.declineLabel', { name })}
        variant="glass"
        size="small"
        isLoading={pendingAnswer === 'decline'}
        disabled={pendingAnswer !== null}
        onPress={() => answerRequest('decline')}
      />
    </View>
  );
}
