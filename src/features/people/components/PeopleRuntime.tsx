import type { PeopleUserEvents } from '@afterglow/contract/people';
import { useUserChannel } from '#shared/socket';
import { invalidateRelationships } from '../services/peopleCache';

export function PeopleRuntime(): null {
  useUserChannel<PeopleUserEvents>({
    events: { 'relationships:changed': invalidateRelationships },
    onJoin: invalidateRelationships,
  });
  return null;
}
