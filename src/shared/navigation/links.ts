import { getServerUrl } from '#shared/api';
import type { Destination } from './routes';

const APP_SCHEME_PREFIX = 'afterglow://';
const LINK_PATH_PATTERN = /^\/?([puhl])\/(?:@|%40)?([\w.-]+)\/?(?:[?#].*)?$/;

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

/** Returns null for a URL that is not a shared link of this app or its server. */
export function parseLink(url: string): Destination | null {
  const normalizedUrl = url.trim().toLowerCase();
  const prefix = [APP_SCHEME_PREFIX, `${getServerUrl().toLowerCase()}/`].find(candidate =>
    normalizedUrl.startsWith(candidate),
  );
  if (!prefix) return null;
  const [, linkType, identifier] = LINK_PATH_PATTERN.exec(normalizedUrl.slice(prefix.length)) ?? [];
  if (!identifier) return null;

  switch (linkType) {
    case 'p':
      return ['PostDetail', { postId: identifier }];
    case 'u':
      return ['UserProfile', { handle: identifier }];
    case 'h':
      return ['HubInfo', { hubId: identifier }];
    default:
      return ['LiveRoom', { sessionId: identifier }];
  }
}
