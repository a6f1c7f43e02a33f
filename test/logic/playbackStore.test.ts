import { requestPlayback, usePlaybackStore } from '../../src/features/media/store/playbackStore';

const getPlayingId = () => usePlaybackStore.getState().playerIds.at(-1);

beforeEach(() => usePlaybackStore.setState({ playerIds: [] }));

test('an interrupted player continues when the later one stops', () => {
  requestPlayback('video', false);
  const stopVoiceNote = requestPlayback('voiceNote', false);
  expect(getPlayingId()).toBe('voiceNote');
  stopVoiceNote();
  expect(getPlayingId()).toBe('video');
});

test('a silent video does not interrupt a voice note', () => {
  requestPlayback('voiceNote', false);
  requestPlayback('video', true);
  expect(getPlayingId()).toBe('voiceNote');
});
