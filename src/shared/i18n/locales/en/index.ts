import accounts from './accounts.json';
import chat from './chat.json';
import coins from './coins.json';
import common from './common.json';
import companion from './companion.json';
import composer from './composer.json';
import discover from './discover.json';
import home from './home.json';
import hubs from './hubs.json';
import live from './live.json';
import media from './media.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import people from './people.json';
import posts from './posts.json';
import profile from './profile.json';
import settings from './settings.json';
import shell from './shell.json';
import stories from './stories.json';

export const en = {
  accounts,
  chat,
  coins,
  common,
  companion,
  composer,
  discover,
  home,
  hubs,
  live,
  media,
  moderation,
  notifications,
  people,
  posts,
  profile,
  settings,
  shell,
  stories,
};
