import { EventType } from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createNotifications } from '../../../src/native/notifications';
import { nativeModules } from '../support/nativeModules';
import { testOnAndroid } from '../support/platform';

const { displayNotification, getInitialNotification } = nativeModules.NotifeeApiModule;
const MESSAGE = { id: '1', title: 'R&B', body: 'I <3 <b>this', link: 'afterglow://p/1' };

let notifications;
let notification;

beforeEach(async () => {
  notifications = createNotifications();
  await notifications.show(MESSAGE, { channelName: 'Activity' });
  [notification] = displayNotification.mock.lastCall;
});

function emitEvent(type, detail = { notification }) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail });
}

function addTapListener() {
  const listener = jest.fn();
  notifications.onTap(listener);
  return listener;
}

test("members' text is escaped only where notifee parses HTML", () => {
  expect(notification).toMatchObject(
    Platform.select({
      ios: { title: 'R&B', body: 'I <3 <b>this' },
      android: { title: 'R&amp;B', body: 'I &lt;3 &lt;b>this' },
    }),
  );
});

test('a tap delivers the original message', () => {
  const listener = addTapListener();
  emitEvent(EventType.PRESS);
  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('a dismissal is not a tap', () => {
  const listener = addTapListener();
  emitEvent(EventType.DISMISSED);
  expect(listener).not.toHaveBeenCalled();
});

test("a tap on the live room's notification opens no link", () => {
  const listener = addTapListener();
  emitEvent(EventType.PRESS, { notification: { id: 'live-room', data: {} } });
  expect(listener).not.toHaveBeenCalled();
});

test('a tap before any listener is returned once as the initial tap', async () => {
  emitEvent(EventType.PRESS);
  expect(await notifications.takeInitialTap()).toEqual(MESSAGE);
  expect(await notifications.takeInitialTap()).toBeNull();
});

testOnAndroid('the launching notification is the initial tap', async () => {
  getInitialNotification.mockResolvedValueOnce({ notification, pressAction: { id: 'default' } });
  expect(await notifications.takeInitialTap()).toEqual(MESSAGE);
});

testOnAndroid('a launching tap that a listener received is not returned again', async () => {
  getInitialNotification.mockResolvedValueOnce({ notification, pressAction: { id: 'default' } });
  addTapListener();
  emitEvent(EventType.PRESS);
  expect(await notifications.takeInitialTap()).toBeNull();
});
