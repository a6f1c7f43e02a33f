import { randomUUID } from 'node:crypto';
import { setUpStreamingServer } from './support';

const SPEAKER_SEAT = 8;
const server = setUpStreamingServer();

async function startRoomWithSpeaker(speakerOptions = {}) {
  const room = server.createRoom('audio');
  const [hostId, speakerId] = [randomUUID(), randomUUID()];
  await room.publish({ userId: hostId });
  const listener = await room.play();
  const speaker = await room.publish({ userId: speakerId, seat: SPEAKER_SEAT, ...speakerOptions });
  return { room, listener, speaker, hostId, speakerId };
}

/** The speaker's packets that arrive during ten packets of the host, after those in flight. */
async function countSpeakerPackets(listener) {
  const speakerPackets = listener.audioPacketsBySeat[SPEAKER_SEAT];
  await listener.waitForAudio(0, 10);
  const initialCount = speakerPackets.length;
  await listener.waitForAudio(0, 10);
  return speakerPackets.length - initialCount;
}

function setSpeakerMuted(room, userId, isMuted) {
  server.rooms.setAccess(
    { roomId: room.id, userId, role: 'publisher' },
    { mode: 'audio', seat: SPEAKER_SEAT, isMuted },
  );
  return server.streaming.setPublisherMuted(room.id, userId, isMuted);
}

test('a later speaker is heard on their seat without renegotiation', async () => {
  const { listener, speaker } = await startRoomWithSpeaker();
  expect(await listener.waitForAudio(SPEAKER_SEAT)).toMatchObject({ publisherName: speaker.name });
});

test('a speaker does not receive their own sound', async () => {
  const { room, speakerId } = await startRoomWithSpeaker();
  expect(await countSpeakerPackets(await room.play({ userId: speakerId }))).toBe(0);
});

test('a listener does not receive a speaker across a block', async () => {
  const { room, speakerId } = await startRoomWithSpeaker();
  expect(await countSpeakerPackets(await room.play({ blockedUserIds: [speakerId] }))).toBe(0);
});

test('a new block stops the sound of the speaker for a connected listener', async () => {
  const { room, speakerId } = await startRoomWithSpeaker();
  const userId = randomUUID();
  const listener = await room.play({ userId });
  await listener.waitForAudio(SPEAKER_SEAT);

  server.rooms.setAccess(
    { roomId: room.id, userId, role: 'viewer' },
    { mode: 'audio', blockedUserIds: [speakerId] },
  );
  await server.streaming.syncBlockedUsers(room.id, userId);

  expect(await countSpeakerPackets(listener)).toBe(0);
});

test('a muted speaker who keeps sending is not heard', async () => {
  const { room, listener, speakerId } = await startRoomWithSpeaker();
  await listener.waitForAudio(SPEAKER_SEAT);
  await setSpeakerMuted(room, speakerId, true);
  expect(await countSpeakerPackets(listener)).toBe(0);
});

test('a speaker who connects while muted is not heard', async () => {
  const { listener } = await startRoomWithSpeaker({ isMuted: true });
  expect(await countSpeakerPackets(listener)).toBe(0);
});

test('an unmuted speaker is heard again', async () => {
  const { room, listener, speaker, speakerId } = await startRoomWithSpeaker({ isMuted: true });
  await setSpeakerMuted(room, speakerId, false);
  expect(await listener.waitForAudio(SPEAKER_SEAT)).toMatchObject({ publisherName: speaker.name });
});

test('a speaker removed from the stage is not heard', async () => {
  const { room, listener, speakerId } = await startRoomWithSpeaker();
  await listener.waitForAudio(SPEAKER_SEAT);
  await server.streaming.removePublisher(room.id, speakerId);
  expect(await countSpeakerPackets(listener)).toBe(0);
});

test('a speaker removed from the stage keeps listening', async () => {
  const { room, speakerId } = await startRoomWithSpeaker();
  const speakerAsListener = await room.play({ userId: speakerId });
  await server.streaming.removePublisher(room.id, speakerId);
  expect(await speakerAsListener.waitForAudio(0, 10)).toMatchObject({ streamName: 'audio' });
});

test('the next speaker on a seat continues its sequence numbers', async () => {
  const { room, listener } = await startRoomWithSpeaker();
  await listener.waitForAudio(SPEAKER_SEAT);

  const nextSpeaker = await room.publish({ seat: SPEAKER_SEAT });
  await listener.waitForAudio(SPEAKER_SEAT, 10);

  const packets = listener.audioPacketsBySeat[SPEAKER_SEAT];
  const index = packets.findIndex(packet => packet.publisherName === nextSpeaker.name);
  expect(packets[index].sequenceNumber).toBe(packets[index - 1].sequenceNumber + 1);
});

test('the publishers of a room are those whose media arrives', async () => {
  const { room, listener, speaker, hostId } = await startRoomWithSpeaker();
  await listener.waitForAudio(0);
  await speaker.deleteSession();
  expect(await server.streaming.listPublisherIds(room.id)).toEqual([hostId]);
});
