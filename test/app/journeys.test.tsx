// One file, because each file that mounts the app loads all of its modules again.
import { randomUUID } from 'node:crypto';
import { postRoutes } from '@afterglow/contract/posts';
import { EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { navigationRef } from '#shared/navigation';
import { sessionStore } from '#shared/session';
import { ApiClient } from '../../dev/server/apiClient';
import { createNotifications } from '../../src/native/notifications';
import { fakeBlobUtil, fakeDisk, forwardUpload } from './support/fakeBlobUtil';
import { fakeWebRtc } from './support/fakeWebRtc';
import { fixtures } from './support/fixtures';
import { launchApp, openRoute, pressButton, waitForRoute } from './support/launchApp';
import { fakeKeychainItems, nativeModules } from './support/nativeModules';
import { testOnAndroid, testOnIos } from './support/platform';

const { ImagePicker, InCallManager, NotifeeApiModule, Sound } = nativeModules;
const { serverUrl, sessions, fileContents } = fixtures;
const authorSession = fixtures.authorSessions[Platform.OS];
const pushChannel = { register: async () => randomUUID(), onMessage: () => () => {} };

async function signInWithNewEmail() {
  const email = `${randomUUID()}@example.com`;
  await pressButton('Continue with e-mail');
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Send code');
  const codeInput = await screen.findByLabelText('Six-digit code');
  fireEvent.changeText(codeInput, await new ApiClient(serverUrl).readLatestEmailCode(email));
  await screen.findByText('Introduce yourself');
}

async function fillOnboarding() {
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Newcomer');
  fireEvent.changeText(screen.getByLabelText('Handle'), `new_${randomUUID().slice(0, 8)}`);
  await pressButton('Continue');
  for (const name of ['Books', 'Pets', 'Food']) {
    await userEvent.press(await screen.findByRole('checkbox', { name }));
  }
  await pressButton('Continue');
}

async function pickVideoForReel() {
  fakeDisk.set('/tmp/Clip 1.mp4', atob(fileContents.video));
  const asset = { uri: 'file:///tmp/Clip%201.mp4', type: 'video/mp4', duration: 1 };
  ImagePicker.launchImageLibrary.mockImplementationOnce((_options, callback) =>
    callback({ assets: [asset] }),
  );
  await pressButton('Create');
  await pressButton(/A short video/);
  await pressButton('Choose from library');
  await screen.findByText('0:01 selected');
}

async function shareDraft() {
  fakeBlobUtil.fetchBlob.mockImplementation(forwardUpload);
  await pressButton('Next');
  await pressButton('Share');
}

async function listAuthorPosts(kind) {
  const client = new ApiClient(serverUrl, { Authorization: `Bearer ${authorSession.token}` });
  const input = { params: { id: authorSession.user.id }, query: { kind } };
  return (await client.call(postRoutes.listUserPosts, input)).items;
}

/** Android sends the button to the topmost modal's window, and otherwise to BackHandler. */
function pressBackButton() {
  const modal = screen.UNSAFE_queryAllByType('Modal').at(-1);
  act(() => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}

describe('session', () => {
  test('signing in stores the token in the keychain only', async () => {
    await launchApp();
    await signInWithNewEmail();
    const { token } = sessionStore.getState();
    expect([...fakeKeychainItems.values()]).toMatchObject([{ password: token }]);
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
      token,
    );
  });

  test('a refused token is removed from the keychain', async () => {
    await launchApp({ session: { ...authorSession, token: 'revoked' } });
    await screen.findByText('Continue with e-mail');
    expect(fakeKeychainItems.size).toBe(0);
  });

  test('the push permission is requested only after onboarding', async () => {
    await launchApp({ deviceOverrides: { pushChannel } });
    await signInWithNewEmail();
    await fillOnboarding();
    expect(NotifeeApiModule.requestPermission).not.toHaveBeenCalled();
    await pressButton('Finish');
    await waitFor(() => expect(NotifeeApiModule.requestPermission).toHaveBeenCalledTimes(1));
  });

  test('the notification that cold-started the app opens its target', async () => {
    const message = {
      id: '1',
      title: 'Friend',
      body: 'Hi',
      link: `afterglow://dm/${fixtures.peerId}`,
    };
    const detail = { notification: { data: { message: JSON.stringify(message) } } };
    const notifications = createNotifications();
    if (Platform.OS === 'android')
      NotifeeApiModule.getInitialNotification.mockResolvedValueOnce(detail);
    else
      DeviceEventEmitter.emit('app.notifee.notification-event', { type: EventType.PRESS, detail });
    await launchApp({ session: sessions.member, deviceOverrides: { notifications } });
    expect(await screen.findByText('See you at eight')).toBeOnTheScreen();
  });
});

describe('composer', () => {
  beforeEach(() => launchApp({ session: authorSession }));

  test('a picked video is uploaded through blob-util and published', async () => {
    await pickVideoForReel();
    await shareDraft();
    await waitFor(async () =>
      expect(await listAuthorPosts('reel')).toMatchObject([{ status: 'ready' }]),
    );
  });

  test('a recorded voice note is published', async () => {
    await openRoute('Composer', { kind: 'voice' });
    await pressButton('Start recording');
    await screen.findByText('Recording');
    fakeDisk.set(Sound.startRecorder.mock.lastCall[0], atob(fileContents.audio));
    act(() => Sound.addRecordBackListener.mock.lastCall[0]({ currentPosition: 2000 }));
    await pressButton('Stop recording');
    await shareDraft();
    await waitFor(async () =>
      expect(await listAuthorPosts('voice')).toMatchObject([{ status: 'ready' }]),
    );
  });

  testOnIos('a sheet route presents no second native modal', async () => {
    await pressButton('Create');
    await screen.findByText('A short video');
    expect(screen.UNSAFE_queryAllByType('Modal')).toHaveLength(0);
  });

  testOnAndroid('the back button closes the Create sheet', async () => {
    await pressButton('Create');
    await screen.findByText('A short video');
    pressBackButton();
    await waitForRoute('Home');
    expect(screen.queryByText('A short video')).not.toBeOnTheScreen();
  });

  testOnAndroid('the back button returns from the details to the media', async () => {
    await pickVideoForReel();
    await pressButton('Next');
    pressBackButton();
    expect(await screen.findByText('0:01 selected')).toBeOnTheScreen();
  });

  testOnAndroid(
    'the back button asks before discarding a draft, and cancels the question',
    async () => {
      await pickVideoForReel();
      pressBackButton();
      await screen.findByText('Discard your changes?');
      pressBackButton();
      await waitFor(() =>
        expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen(),
      );
      expect(navigationRef.getCurrentRoute().name).toBe('Composer');
    },
  );
});

describe('live rooms', () => {
  beforeEach(() => launchApp({ session: authorSession }));

  async function joinAudioRoom() {
    await openRoute('LiveRoom', { sessionId: fixtures.audioLive.id });
    await waitFor(() => expect(fakeWebRtc.peerConnectionSetRemoteDescription).toHaveBeenCalled());
  }

  test('a host publishes to the relay, and ending releases the camera and microphone', async () => {
    await openRoute('GoLive');
    await screen.findByTestId('camera-preview');
    await pressButton('Go live');
    await waitFor(() => expect(fakeWebRtc.peerConnectionSetRemoteDescription).toHaveBeenCalled());
    await pressButton('End');
    await pressButton('End live');
    await screen.findByText('Your live has ended');
    expect(fakeWebRtc.mediaStreamTrackRelease).toHaveBeenCalledTimes(2);
  });

  test('recording is refused while a room plays', async () => {
    await joinAudioRoom();
    await openRoute('Composer', { kind: 'voice' });
    await pressButton('Start recording');
    await screen.findByText('Leave the live before you record.');
    expect(Sound.startRecorder).not.toHaveBeenCalled();
  });

  testOnAndroid('the back button minimizes a room and keeps its sound', async () => {
    await joinAudioRoom();
    pressBackButton();
    expect(await screen.findByLabelText(/^Open Open mic/)).toBeOnTheScreen();
    expect(InCallManager.stop).not.toHaveBeenCalled();
  });

  testOnAndroid('the back button closes the gift sheet and stays in the room', async () => {
    await joinAudioRoom();
    await pressButton('Send a gift');
    await screen.findByText('Lantern');
    pressBackButton();
    await waitFor(() => expect(screen.queryByText('Lantern')).not.toBeOnTheScreen());
    expect(navigationRef.getCurrentRoute().name).toBe('LiveRoom');
  });
});
