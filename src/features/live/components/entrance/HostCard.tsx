import type { UserSummary } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { FollowButton } from '#features/people';
import { Card, UserRow } from '#shared/components';
import { navigate } from '#shared/navigation';

export function HostCard({ host }: { host: UserSummary }): ReactElement {
  return (
    <Card padding="rows">
      <UserRow
        user={host}
        trailing={<FollowButton userId={host.id} />}
        onPress={() => navigate('UserProfile', { userId: host.id })}
      />
    </Card>
  );
}
