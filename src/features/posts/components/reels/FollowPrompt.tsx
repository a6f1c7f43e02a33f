import type { ReactElement } from 'react';
import { PersonFollowButton, useProfile } from '#features/people';

/** A Follow button that is shown only until the viewer follows the user. */
export function FollowPrompt({ userId }: { userId: string }): ReactElement | null {
  const { data: profile } = useProfile({ userId });
  if (!profile || profile.followState === 'active') return null;
  return <PersonFollowButton person={profile} />;
}
