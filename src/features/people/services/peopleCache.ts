import type { Person, Profile } from '@afterglow/contract/people';
import { queryClient, updatePagedItems } from '#shared/query';

export type ProfileReference = { userId: string } | { handle: string };
export type FollowListName = 'followers' | 'following';

export const peopleKeys = {
  all: ['people'],
  profiles: ['people', 'profiles'],
  profile: (reference: ProfileReference): unknown[] => ['people', 'profiles', reference],
  /** The prefix of every paged query of Person records. */
  lists: ['people', 'lists'],
  followList: (userId: string, list: FollowListName): string[] => ['people', 'lists', list, userId],
  followRequests: ['people', 'lists', 'requests'],
  /** The prefix of every query whose data is `{ people: Person[] }`. */
  searches: ['people', 'searches'],
  blockedUsers: ['people', 'blocked'],
};

/** Applies `changes` to every cached record of the user. */
export function updateCachedPerson(userId: string, changes: Partial<Profile>): void {
  function applyChanges<Item extends Person>(person: Item): Item {
    return person.id === userId ? { ...person, ...changes } : person;
  }
  // Returning undefined leaves a query untouched, which preserves its error and staleness.
  queryClient.setQueriesData<Profile>({ queryKey: peopleKeys.profiles }, profile =>
    profile?.id === userId ? applyChanges(profile) : undefined,
  );
  queryClient.setQueriesData<{ people: Person[] }>({ queryKey: peopleKeys.searches }, results =>
    results?.people.some(person => person.id === userId)
      ? { ...results, people: results.people.map(applyChanges) }
      : undefined,
  );
  updatePagedItems<Person>(peopleKeys.lists, person => person.id === userId, applyChanges);
}

/** Other lists refetch when next shown, so that a row stays in place after its button is pressed. */
export function invalidateRelationships(): void {
  void queryClient.invalidateQueries({ queryKey: peopleKeys.all, refetchType: 'none' });
  void queryClient.invalidateQueries({ queryKey: peopleKeys.profiles });
  void queryClient.invalidateQueries({ queryKey: peopleKeys.followRequests });
}
