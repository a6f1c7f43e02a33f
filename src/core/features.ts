import { accountsFeature } from '#features/accounts';
import { chatFeature } from '#features/chat';
import { coinsFeature } from '#features/coins';
import { companionFeature } from '#features/companion';
import { composerFeature } from '#features/composer';
import { discoverFeature } from '#features/discover';
import { homeFeature } from '#features/home';
import { hubsFeature } from '#features/hubs';
import { liveFeature } from '#features/live';
import { mediaFeature } from '#features/media';
import { moderationFeature } from '#features/moderation';
import { notificationsFeature } from '#features/notifications';
import { peopleFeature } from '#features/people';
import { postsFeature } from '#features/posts';
import { profileFeature } from '#features/profile';
import { settingsFeature } from '#features/settings';
import { storiesFeature } from '#features/stories';
import type { AppFeature } from '#shared/feature';

export const FEATURES: AppFeature[] = [
  mediaFeature,
  accountsFeature,
  peopleFeature,
  coinsFeature,
  liveFeature,
  chatFeature,
  hubsFeature,
  composerFeature,
  postsFeature,
  storiesFeature,
  notificationsFeature,
  companionFeature,
  moderationFeature,
  profileFeature,
  discoverFeature,
  homeFeature,
  settingsFeature,
];
