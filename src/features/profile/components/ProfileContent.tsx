import type { Profile } from '@afterglow/contract/people';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfilePostGrid } from '#features/posts';
import { EmptyState, QueryView, Skeleton, SkeletonGroup } from '#shared/components';
import { ProfileHeader } from './ProfileHeader';

const skeleton = (
  <SkeletonGroup className="items-center gap-4 px-gutter pt-9">
    <Skeleton shape="circle" className="h-24 w-24" />
    <Skeleton shape="circle" className="h-6 w-44" />
    <Skeleton shape="line" className="w-56" />
    <Skeleton className="mt-2 h-11 w-64" />
    <Skeleton shape="circle" className="h-12 w-full" />
    <Skeleton className="h-32 w-full" />
  </SkeletonGroup>
);

function PrivateNotice({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('profile');
  const messageKey = profile.followState === 'requested' ? 'private.requested' : 'private.message';
  return (
    <EmptyState illustration="lock" title={t('private.title')} message={t(messageKey)} isCompact />
  );
}

interface ProfileContentProps {
  query: UseQueryResult<Profile>;
  /** Rendered between the profile's buttons and its grid. */
  children?: ReactNode;
}

export function ProfileContent({ query, children }: ProfileContentProps): ReactElement {
  return (
    <QueryView query={query} skeleton={skeleton}>
      {profile => (
        <ProfilePostGrid
          userId={profile.id}
          header={<ProfileHeader profile={profile}>{children}</ProfileHeader>}
          empty={profile.canViewContent ? undefined : <PrivateNotice profile={profile} />}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
