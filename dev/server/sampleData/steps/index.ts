import { grantStaffRole } from '../../../../backend/src/modules/moderation';
import type { Community } from '../community';
import { DIRECT_CONVERSATIONS, HUBS } from '../content/conversations';
import { PERSON_KEYS } from '../content/people';
import { PHOTO_POSTS, STORIES } from '../content/photoPosts';
import { REELS, VOICE_NOTES } from '../content/recordedPosts';
import { SAMPLE_STAFF_EMAIL } from '../staffEmail';
import { createDirectConversation, createHub } from './conversations';
import { buyCoins, createFollows, createProfile, uploadAvatar } from './people';
import { publishPost } from './posts';

export interface Step {
  name: string;
  /** Must be idempotent, because an interrupted step runs again from its start. */
  run(community: Community): Promise<unknown>;
}

function createSteps<Item extends string | { key: string }>(
  prefix: string,
  items: readonly Item[],
  run: (community: Community, item: Item) => Promise<void>,
): Step[] {
  return items.map(item => ({
    name: `${prefix}/${typeof item === 'string' ? item : item.key}`,
    run: community => run(community, item),
  }));
}

/** Ordered so that what a person sees first exists first, and the slow clips come last. */
export const STEPS: Step[] = [
  ...createSteps('profile', PERSON_KEYS, createProfile),
  { name: 'staff', run: ({ server }) => grantStaffRole(server.context, SAMPLE_STAFF_EMAIL) },
  ...createSteps('follows', PERSON_KEYS, createFollows),
  ...createSteps('coins', PERSON_KEYS, buyCoins),
  ...createSteps('avatar', PERSON_KEYS, uploadAvatar),
  ...createSteps('post', [...PHOTO_POSTS, ...STORIES], publishPost),
  ...createSteps('hub', HUBS, createHub),
  ...createSteps('direct', DIRECT_CONVERSATIONS, createDirectConversation),
  ...createSteps('post', [...VOICE_NOTES, ...REELS], publishPost),
];
