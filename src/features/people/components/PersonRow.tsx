import type { Person } from '@afterglow/contract/people';
import type { ReactElement, ReactNode } from 'react';
import { UserRow } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { PersonFollowButton } from './FollowButton';

interface PersonRowProps {
  person: Person;
  description?: string;
  /** Replaces the follow button. */
  trailing?: ReactNode;
  /** Called when the row opens the profile. */
  onOpen?: () => void;
}

export function PersonRow({ person, description, trailing, onOpen }: PersonRowProps): ReactElement {
  const navigation = useAppNavigation();

  function openProfile(): void {
    onOpen?.();
    navigation.push('UserProfile', { userId: person.id });
  }

  return (
    <UserRow
      user={person}
      description={description}
      trailing={trailing ?? <PersonFollowButton person={person} />}
      onPress={openProfile}
    />
  );
}
