import { screen } from '@testing-library/react-native';
import { navigationRef } from '#shared/navigation';
import { FEATURES } from '../../src/core/features';
import { fixtures } from './support/fixtures';
import { launchApp, waitForRoute } from './support/launchApp';
import { nativeModules } from './support/nativeModules';

const { sessions, peerId, carousel, reel, ownPost, archivedStory, hub, photoMessage } = fixtures;
const hubId = hub.id;
const email = 'new@example.com';

/** Where a screen loads data, `text` appears only once it has. */
type Visit = [routeName: string, text: string | RegExp, params?: object];

const VISITS_BY_PHASE: Record<string, Visit[]> = {
  signedOut: [
    ['Welcome', 'Continue with e-mail'],
    ['EmailEntry', 'E-mail address'],
    ['CodeEntry', /new@example.com/, { email }],
    ['Legal', /^Last updated/, { document: 'privacy' }],
  ],
  onboarding: [
    ['OnboardingIdentity', 'Introduce yourself'],
    ['OnboardingInterests', 'Photography'],
    ['OnboardingPreferences', 'Who can message you'],
  ],
  suspended: [['AccountSuspended', 'Spam']],
  deleted: [['AccountDeleted', 'Restore my account']],
  member: [
    ['Home', 'Rooftop rehearsal'],
    ['Discover', 'Studio tour'],
    ['Hubs', 'Night synths'],
    ['Profile', 'Draws on trains'],
    ['SuggestedPeople', 'iOS author'],
    ['Notifications', /liked your post/],
    ['Companion', 'What should I draw next?'],

    ['UserProfile', 'Reels', { userId: peerId }],
    ['EditProfile', 'Change photo'],
    ['FollowList', 'Friend', { userId: sessions.member.user.id, list: 'following' }],
    ['FollowRequests', 'Requester'],
    ['BlockedUsers', 'Blocked member'],

    ['CreateMenu', 'Host an audio or video room'],
    ['Composer', 'Add photos and videos', { kind: 'post' }],
    ['PermissionExplanation', 'Allow camera access', { permission: 'camera' }],
    ['PostDetail', 'Taken from the pier', { postId: carousel.id, showComments: true }],
    ['EditPost', 'Who can see this', { postId: ownPost.id }],
    ['TagPosts', '1 post', { tag: 'sunset' }],
    ['Reels', 'Rooftop rehearsal', { postId: reel.id }],
    ['PostVideo', '#sunset', { postId: carousel.id, mediaId: carousel.media[1].id }],
    ['StoryViewer', 'Backstage', { authorId: peerId }],
    ['StoryArchive', /^[A-Z][a-z]{2} \d/],
    ['ArchivedStory', 'Last week’s hike', { storyId: archivedStory.id }],

    ['Conversations', /See you at eight/],
    ['NewMessage', 'Friend'],
    ['DirectChat', 'See you at eight', { userId: peerId }],
    [
      'ChatPhoto',
      'Friend',
      { url: photoMessage.mediaUrl, authorName: 'Friend', createdAt: photoMessage.createdAt },
    ],
    ['HubChat', 'Who is playing tonight?', { hubId }],
    ['HubInfo', 'Credit your samples', { hubId }],
    ['HubForm', 'Edit hub', { hub }],
    ['HubBans', 'Banned member', { hubId }],
    ['BrowseHubs', 'Night synths', { topic: 'music' }],

    ['GoLive', 'Only your followers can join.'],
    ['LiveList', 'Open mic', { state: 'live' }],
    ['LiveRoom', 'Studio tour', { sessionId: fixtures.videoLive.id }],
    ['LiveRoom', 'Open mic', { sessionId: fixtures.audioLive.id }],
    ['Wallet', 'Coins bought'],

    ['Report', 'Hate speech', { targetType: 'post', targetId: reel.id }],
    ['OwnReports', 'Sends the same link daily'],
    ['Settings', /@example.com$/],
    ['ChangeEmail', 'E-mail address'],
    ['ConfirmEmail', /new@example.com/, { email }],
    ['EditInterests', 'Photography'],
    ['Devices', 'This device'],
    ['PrivacySettings', 'Who can message you'],
    ['NotificationSettings', 'Mentions in hubs'],
    ['YourData', 'Download my data'],
    ['DeleteAccount', 'Delete my account'],
  ],
};

/** Unmounts the initial screen, which would otherwise load its content in every test. */
function resetToRoute(name: string, params?: object): Promise<void> {
  const isTab = FEATURES.some(({ tabs }) => tabs?.[name]);
  const route = isTab ? { name: 'Tabs', params: { screen: name } } : { name, params };
  navigationRef.resetRoot({ index: 0, routes: [route] });
  return waitForRoute(name);
}

test('every registered screen and tab has a visit', () => {
  const registeredNames = FEATURES.flatMap(({ screens, tabs }) =>
    Object.keys({ ...screens, ...tabs }),
  );
  const visitedNames = Object.values(VISITS_BY_PHASE).flatMap(visits =>
    visits.map(([routeName]) => routeName),
  );
  expect(new Set(visitedNames)).toEqual(new Set(registeredNames));
});

describe.each(Object.entries(VISITS_BY_PHASE))('%s', (phase, visits) => {
  // PermissionExplanation closes itself once its permission is granted.
  beforeAll(() => void nativeModules.RNPermissions.check.mockResolvedValue('blocked'));

  test.each(visits)('%s shows %s', async (...[routeName, text, params]) => {
    await launchApp({ session: sessions[phase] });
    await resetToRoute(routeName, params);
    const [element] = await screen.findAllByText(text, { includeHiddenElements: true });
    expect(element).toBeOnTheScreen();
  });
});
