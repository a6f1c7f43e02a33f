import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { createCallSession } from '../../../src/native/callSession';
import { VideoView } from '../../../src/native/players';
import { nativeModules } from '../support/nativeModules';

function renderPlayer(props) {
  render(<VideoView uri="https://afterglow.test/video.mp4" paused={false} {...props} />);
}

function getNativeProps() {
  return screen.UNSAFE_getByType('RCTVideo').props;
}

function emitNativeEvent(name, nativeEvent = {}) {
  act(() => getNativeProps()[name]?.({ nativeEvent }));
}

test.each([
  ['onLoad', 'onVideoLoad', { duration: 12.5, currentTime: 0 }, { durationSec: 12.5 }],
  ['onProgress', 'onVideoProgress', { currentTime: 3.2, playableDuration: 9 }, 3.2],
  ['onBufferingChange', 'onVideoBuffer', { isBuffering: true }, true],
  ['onError', 'onVideoError', { error: { errorString: 'Android' } }, new Error('Android')],
  ['onError', 'onVideoError', { error: { localizedDescription: 'iOS' } }, new Error('iOS')],
])('%s converts %s with %j', (propName, eventName, nativeEvent, expectedArgument) => {
  const listener = jest.fn();
  renderPlayer({ [propName]: listener });
  emitNativeEvent(eventName, nativeEvent);
  expect(listener).toHaveBeenCalledWith(expectedArgument);
});

test.each([
  [false, 1],
  [true, 0],
])('with loop=%p, reaching the end calls onEnd %i times', (loop, expectedCount) => {
  const onEnd = jest.fn();
  renderPlayer({ loop, onEnd });
  emitNativeEvent('onVideoEnd');
  expect(onEnd).toHaveBeenCalledTimes(expectedCount);
});

test('seeks in seconds with no tolerance', () => {
  jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 7);
  const ref = createRef();
  renderPlayer({ ref });
  ref.current.seek(4.5);
  expect(nativeModules.VideoManager.seekCmd).toHaveBeenCalledWith(7, 4.5, 0);
});

test('leaves the audio session alone during a call', async () => {
  const notification = { title: 'Title', body: 'Body', channelName: 'Live rooms' };
  renderPlayer({});
  expect(getNativeProps().disableAudioSessionManagement).toBe(false);
  await act(() => createCallSession().start({ usesMicrophone: false, notification }));
  expect(getNativeProps().disableAudioSessionManagement).toBe(true);
});
