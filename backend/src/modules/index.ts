import type { ServerContext, ServerModule } from '../context';
import { readBearerToken, type Authenticators } from '../http';
import { authenticateAccount, authenticateMember, createAccountsModule } from './accounts';
import { createChatModule } from './chat';
import { createCoinsModule } from './coins';
import { createCompanionModule } from './companion';
import { createDiscoverModule } from './discover';
import { createHubsModule } from './hubs';
import { createLiveModule } from './live';
import { createMediaModule } from './media';
import { authenticateStaff, createModerationModule } from './moderation';
import { createNotificationsModule } from './notifications';
import { createPeopleModule } from './people';
import { createPostsModule } from './posts';
import { createPrivacyModule } from './privacy';
import { createSharingModule } from './sharing';
import { createSystemModule } from './system';

export function createAuthenticators(context: ServerContext): Authenticators {
  return {
    account: request => authenticateAccount(context, readBearerToken(request)),
    member: request => authenticateMember(context, readBearerToken(request)),
    staff: request => authenticateStaff(context, request),
  };
}

export function createModules(
  context: ServerContext,
  authenticators: Authenticators,
): ServerModule[] {
  return [
    createSystemModule(context),
    createMediaModule(context, authenticators.member),
    createAccountsModule(context),
    createPeopleModule(context),
    createPostsModule(context),
    createChatModule(context),
    createHubsModule(context),
    createLiveModule(context),
    createCoinsModule(context),
    createDiscoverModule(context),
    createCompanionModule(context),
    createNotificationsModule(context),
    createModerationModule(context),
    createPrivacyModule(context),
    createSharingModule(context),
  ];
}
