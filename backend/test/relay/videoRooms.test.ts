import { randomUUID } from 'node:crypto';
import { GenericNack, PictureLossIndication, TransportWideCC } from 'werift-rtp';
import { setUpStreamingServer, VIEWER_PAYLOAD_TYPES, waitUntil } from './support';

const server = setUpStreamingServer();

async function startWatchedRoom(hostOptions = {}) {
  const room = server.createRoom('video');
  const hostId = randomUUID();
  const host = await room.publish({ userId: hostId, ...hostOptions });
  const viewer = await room.play();
  const firstPacket = await viewer.waitForVideo(host);
  return { room, hostId, host, viewer, firstPacket };
}

function findPrecedingPacket(viewer, packet) {
  return viewer.videoPackets[viewer.videoPackets.indexOf(packet) - 1];
}

async function reportHeavyLoss(viewer) {
  await waitUntil(() => viewer.videoPackets.length >= 20);
  viewer.reportLoss(viewer.videoPackets.slice(-20));
}

describe('watching', () => {
  test.each(['h264', 'vp8'])(
    '%s starts at a keyframe, in the payload type of the viewer',
    async codec => {
      const { firstPacket } = await startWatchedRoom({ codec });
      expect(firstPacket).toMatchObject({
        isKeyframe: true,
        payloadType: VIEWER_PAYLOAD_TYPES[codec],
      });
    },
  );

  test('a viewer receives the sound of the host', async () => {
    const { host, viewer } = await startWatchedRoom();
    expect(await viewer.waitForAudio(0)).toMatchObject({
      publisherName: host.name,
      payloadType: VIEWER_PAYLOAD_TYPES.opus,
    });
  });

  test('a viewer who connects before the host receives the video', async () => {
    const room = server.createRoom('video');
    const viewer = await room.play();
    const host = await room.publish();
    expect(await viewer.waitForVideo(host)).toMatchObject({ isKeyframe: true });
  });

  test('a viewer without the codec of the room is refused', async () => {
    const { room } = await startWatchedRoom({ codec: 'h264' });
    await expect(room.play({ codecs: ['vp8'] })).rejects.toMatchObject({ code: 'invalid_offer' });
  });

  test('a keyframe request reaches the host', async () => {
    const { viewer } = await startWatchedRoom();
    const receivedCount = viewer.videoPackets.length;
    viewer.requestKeyframe();
    const keyframe = await waitUntil(() =>
      viewer.videoPackets.slice(receivedCount).find(packet => packet.isKeyframe),
    );
    expect(keyframe.streamName).toBe('large');
  });

  test('a burst of keyframe requests is coalesced', async () => {
    const { host, viewer } = await startWatchedRoom();
    for (let count = 0; count < 50; count++) viewer.requestKeyframe();
    await viewer.waitForAudio(0, 10);
    expect(host.listFeedback(PictureLossIndication).length).toBeLessThan(20);
  });

  test('a sender report maps the rewritten timestamps to the clock of the host', async () => {
    const { host, viewer, firstPacket } = await startWatchedRoom();
    const ntpSeconds = 1000;
    const sourceTimestamp = host.sendSenderReport('large', ntpSeconds);

    const { senderInfo } = await waitUntil(() =>
      viewer.senderReports.find(({ ssrc }) => ssrc === firstPacket.ssrc),
    );

    const elapsedTicks = (Number(senderInfo.ntpTimestamp) / 2 ** 32 - ntpSeconds) * 90_000;
    const offset = firstPacket.timestamp - firstPacket.sourceTimestamp;
    expect(
      Math.abs(senderInfo.rtpTimestamp - (sourceTimestamp + offset + elapsedTicks)),
    ).toBeLessThan(1);
  });
});

describe('a host who reconnects', () => {
  test('continues the stream of the viewers, even with another codec', async () => {
    const { room, hostId, viewer } = await startWatchedRoom({ codec: 'h264' });

    const resumed = await viewer.waitForVideo(await room.publish({ userId: hostId, codec: 'vp8' }));

    const preceding = findPrecedingPacket(viewer, resumed);
    expect(resumed).toMatchObject({
      isKeyframe: true,
      ssrc: preceding.ssrc,
      sequenceNumber: preceding.sequenceNumber + 1,
      payloadType: VIEWER_PAYLOAD_TYPES.vp8,
    });
    expect(resumed.timestamp).toBeGreaterThan(preceding.timestamp);
  });

  test('is not affected by the late close of the previous session', async () => {
    const { room, hostId, host, viewer } = await startWatchedRoom();
    const returnedHost = await room.publish({ userId: hostId });

    await host.deleteSession();
    host.close();

    expect(await viewer.waitForAudio(0, 10)).toMatchObject({ publisherName: returnedHost.name });
  });

  test('makes the previous session report that it was replaced', async () => {
    const { room, hostId, host } = await startWatchedRoom();
    await room.publish({ userId: hostId });
    expect(await (await host.deleteSession()).json()).toMatchObject({
      error: { code: 'stream_replaced' },
    });
  });
});

describe('the uplink', () => {
  test('a lost packet is requested from the host', async () => {
    const { host } = await startWatchedRoom();
    const sequenceNumber = host.skipPacket('large');
    const nack = await waitUntil(() => host.listFeedback(GenericNack)[0]);
    expect(nack.lost).toEqual([sequenceNumber]);
  });

  test('the host receives the arrival time of each packet', async () => {
    const { host } = await startWatchedRoom();
    const feedback = await waitUntil(() => host.listFeedback(TransportWideCC)[1]);
    const [previous] = host.listFeedback(TransportWideCC);
    expect(feedback.baseSequenceNumber).toBe(
      previous.baseSequenceNumber + previous.packetStatusCount,
    );
    expect(feedback.recvDeltas).toHaveLength(feedback.packetStatusCount);
  });
});

describe('the downlink', () => {
  test('a lost packet is retransmitted', async () => {
    const { viewer } = await startWatchedRoom();
    const lostPacket = viewer.videoPackets.at(-1);

    viewer.reportLoss([lostPacket]);

    const { payload, timestamp } = await waitUntil(() => viewer.rtxPackets[0]);
    expect({ sequenceNumber: payload.readUInt16BE(), timestamp }).toEqual({
      sequenceNumber: lostPacket.sequenceNumber,
      timestamp: lostPacket.timestamp,
    });
    expect(payload.subarray(2)).toEqual(lostPacket.payload);
  });

  test('heavy loss moves a viewer to the small video at a keyframe', async () => {
    const { host, viewer } = await startWatchedRoom();
    await reportHeavyLoss(viewer);
    const switched = await viewer.waitForVideo(host, 'small');
    expect(switched).toMatchObject({
      isKeyframe: true,
      sequenceNumber: findPrecedingPacket(viewer, switched).sequenceNumber + 1,
    });
  });

  test('the loss of one viewer leaves the others on the large video', async () => {
    const { room, host, viewer } = await startWatchedRoom();
    const congestedViewer = await room.play();
    await reportHeavyLoss(congestedViewer);
    await congestedViewer.waitForVideo(host, 'small');
    await viewer.waitForAudio(0, 3);
    expect(viewer.videoPackets.at(-1).streamName).toBe('large');
  });
});
