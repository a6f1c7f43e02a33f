import { PEOPLE, PERSON_KEYS, type PersonKey } from './content/people';

export function getSampleEmail(personKey: PersonKey): string {
  return `${PEOPLE[personKey].profile.handle}@afterglow.example`;
}

export const SAMPLE_ACCOUNTS = PERSON_KEYS.map(personKey => {
  const { handle, displayName } = PEOPLE[personKey].profile;
  return { email: getSampleEmail(personKey), handle, displayName };
});
