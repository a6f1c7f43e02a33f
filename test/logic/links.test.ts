import { expect, test } from '@jest/globals';
import { configureApi } from '#shared/api';
import {
  buildHubLink,
  buildLiveLink,
  buildPostLink,
  buildProfileLink,
  parseLink,
} from '../../src/shared/navigation/links';

configureApi({ serverUrl: 'https://afterglow.example', getToken: () => null });

test.each([
  [buildPostLink('a1'), ['PostDetail', { postId: 'a1' }]],
  [buildProfileLink('some.one_'), ['UserProfile', { handle: 'some.one_' }]],
  [buildHubLink('a1'), ['HubInfo', { hubId: 'a1' }]],
  [buildLiveLink('a1'), ['LiveRoom', { sessionId: 'a1' }]],
  ['afterglow://p/a1', ['PostDetail', { postId: 'a1' }]],
  [' HTTPS://Afterglow.example/u/@Someone/?ref=mail ', ['UserProfile', { handle: 'someone' }]],
])('parses %s', (url, expectedDestination) => {
  expect(parseLink(url)).toEqual(expectedDestination);
});

test.each([
  'https://other.example/p/a1',
  'https://afterglow.example.org/p/a1',
  'https://afterglow.example/terms',
  'afterglow://p/',
  'afterglow://p/a1/like',
])('ignores %s', url => {
  expect(parseLink(url)).toBeNull();
});
