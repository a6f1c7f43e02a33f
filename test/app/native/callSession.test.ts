import { AndroidForegroundServiceType } from '@notifee/react-native';
import { createCallSession } from '../../../src/native/callSession';
import { nativeModules } from '../support/nativeModules';
import { testOnAndroid, testOnIos } from '../support/platform';

const { InCallManager, NotifeeApiModule } = nativeModules;
const { FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK, FOREGROUND_SERVICE_TYPE_MICROPHONE } =
  AndroidForegroundServiceType;
const LISTENER_OPTIONS = {
  usesMicrophone: false,
  notification: { title: 'Night session', body: 'Live', channelName: 'Live rooms' },
};

const callSession = createCallSession();

function getServiceTypes() {
  return NotifeeApiModule.displayNotification.mock.lastCall[0].android.foregroundServiceTypes;
}

test('uses the video profile with automatic routing, which avoids the earpiece', async () => {
  await callSession.start(LISTENER_OPTIONS);
  expect(InCallManager.start).toHaveBeenCalledWith('video', true, '');
});

test('a stop waits for the start before it', async () => {
  await Promise.all([callSession.start(LISTENER_OPTIONS), callSession.stop()]);
  const [startOrder] = InCallManager.start.mock.invocationCallOrder;
  expect(InCallManager.stop.mock.invocationCallOrder[0]).toBeGreaterThan(startOrder);
});

testOnIos('shows no notification', async () => {
  await callSession.start(LISTENER_OPTIONS);
  expect(NotifeeApiModule.displayNotification).not.toHaveBeenCalled();
});

testOnAndroid("a listener's service does not claim the microphone", async () => {
  await callSession.start(LISTENER_OPTIONS);
  expect(getServiceTypes()).toEqual([FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK]);
});

testOnAndroid("a speaker's service claims the microphone", async () => {
  await callSession.start({ ...LISTENER_OPTIONS, usesMicrophone: true });
  expect(getServiceTypes()).toContain(FOREGROUND_SERVICE_TYPE_MICROPHONE);
});

testOnAndroid('stop ends the service, also after a failed start', async () => {
  NotifeeApiModule.displayNotification.mockRejectedValueOnce(new Error('not allowed'));
  await expect(callSession.start(LISTENER_OPTIONS)).rejects.toThrow('not allowed');
  await callSession.stop();
  expect(NotifeeApiModule.stopForegroundService).toHaveBeenCalled();
});
