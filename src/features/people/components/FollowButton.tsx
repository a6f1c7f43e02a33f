import type { Person } from '@afterglow/contract/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '#shared/components';
import { useCurrentUser } from '#shared/session';
import { useFollow } from '../hooks/useFollow';
import { useProfile } from '../hooks/useProfile';

type AppearanceProps = Pick<ButtonProps, 'size' | 'className'>;

export function PersonFollowButton({
  person,
  size = 'small',
  className,
}: AppearanceProps & { person: Person }): ReactElement | null {
  const { t } = useTranslation('people');
  const currentUser = useCurrentUser();
  const { followState, toggleFollow } = useFollow(person);
  if (person.id === currentUser.id) return null;

  const isFollowBack = followState === 'none' && person.followsViewer && size !== 'small';
  const label = t(isFollowBack ? 'follow.followBack' : `follow.${followState}`);
  return (
    <Button
      label={label}
      aria-label={`${label}, ${person.displayName}`}
      variant={followState === 'none' ? 'gradient' : 'glass'}
      size={size}
      className={className}
      onPress={toggleFollow}
    />
  );
}

/** For a caller without a Person record: loads the relationship itself. */
export function FollowButton({
  userId,
  ...props
}: AppearanceProps & { userId: string }): ReactElement | null {
  const { data: profile } = useProfile({ userId });
  return profile ? <PersonFollowButton person={profile} {...props} /> : null;
}
