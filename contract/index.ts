import { accountErrors, accountRoutes } from './accounts';
import { chatErrors, chatRoutes } from './chat';
import { coinErrors, coinRoutes } from './coins';
import { companionErrors, companionRoutes } from './companion';
import { coreErrors, type Route } from './core';
import { discoverErrors, discoverRoutes } from './discover';
import { hubErrors, hubRoutes } from './hubs';
import { liveErrors, liveRoutes } from './live';
import { mediaErrors, mediaRoutes } from './media';
import { moderationErrors, moderationRoutes } from './moderation';
import { notificationRoutes } from './notifications';
import { peopleErrors, peopleRoutes } from './people';
import { postErrors, postRoutes } from './posts';
import { privacyErrors, privacyRoutes } from './privacy';
import { streamingErrors } from './streaming';
import { systemRoutes } from './system';

const ROUTE_GROUPS: Record<string, Route>[] = [
  systemRoutes,
  accountRoutes,
  chatRoutes,
  coinRoutes,
  companionRoutes,
  discoverRoutes,
  hubRoutes,
  liveRoutes,
  mediaRoutes,
  moderationRoutes,
  notificationRoutes,
  peopleRoutes,
  postRoutes,
  privacyRoutes,
];

export const ROUTES: Route[] = ROUTE_GROUPS.flatMap(routeGroup => Object.values(routeGroup));

export const ERRORS = {
  ...coreErrors,
  ...accountErrors,
  ...chatErrors,
  ...coinErrors,
  ...companionErrors,
  ...discoverErrors,
  ...hubErrors,
  ...liveErrors,
  ...mediaErrors,
  ...moderationErrors,
  ...peopleErrors,
  ...postErrors,
  ...privacyErrors,
  ...streamingErrors,
};

export type ErrorCode = keyof typeof ERRORS;
