import { getServerUrl } from '#shared/api';
import type { Destination } from './routes';

const APP_SCHEME_PREFIX = 'afterglow://';
const LINK_PATH_PATTERN = /^\/?([a-z]+)\/(?:@|%40)?([\w.-]+)(?:\/([\w-]*))?(?:[?#].*)?$/;

const OWN_SCREENS = new Map<string, Destination>([
  ['follow-requests', ['FollowRequests']],
  ['reports', ['OwnReports']],
  ['data', ['YourData']],
  ['safety', ['Legal', { document: 'safety' }]],
]);

export function buildPostLink(postId: string): string {
  return `${getServerUrl()}/p/${postId}`;
}

export function buildProfileLink(handle: string): string {
  return `${getServerUrl()}/u/${handle}`;
}

export function buildHubLink(hubId: string): string {
  return `${getServerUrl()}/h/${hubId}`;
}

export function buildLiveLink(sessionId: string): string {
  return `${getServerUrl()}/l/${sessionId}`;
}

/** Returns null for a URL that is not a shared or notification link of this app or its server. */
export function parseLink(url: string): Destination | null {
  const normalizedUrl = url.trim().toLowerCase();
  const prefix = [APP_SCHEME_PREFIX, `${getServerUrl().toLowerCase()}/`].find(candidate =>
    normalizedUrl.startsWith(candidate),
  );
  if (!prefix) return null;
  const [, linkType, identifier, messageId] =
    LINK_PATH_PATTERN.exec(normalizedUrl.slice(prefix.length)) ?? [];
  if (!identifier || (messageId && linkType !== 'chat')) return null;

  switch (linkType) {
    case 'p':
      return ['PostDetail', { postId: identifier }];
    case 'u':
      return ['UserProfile', { handle: identifier }];
    case 'h':
      return ['HubInfo', { hubId: identifier }];
    case 'l':
      return ['LiveRoom', { sessionId: identifier }];
    case 'comments':
      return ['PostDetail', { postId: identifier, showComments: true }];
    case 'chat':
      return ['HubChat', { hubId: identifier, messageId: messageId || undefined }];
    case 'dm':
      return ['DirectChat', { userId: identifier }];
    case 'me':
      return OWN_SCREENS.get(identifier) ?? null;
    default:
      return null;
  }
}
