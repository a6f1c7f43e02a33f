import { MAX_OFFER_BYTES } from '@afterglow/contract/streaming';
import fc from 'fast-check';
import { parseRtcp } from '../../src/relay/rtp/rtcpParser';
import { postOffer, setUpStreamingServer, TestPublisher, TestViewer } from './support';

const SEED = 20_270_108;
const server = setUpStreamingServer();

const replacementArbitrary = fc.oneof(
  fc.constantFrom('', '0', '-1', '1e9', '99999999999', 'NaN', '%s', '\0'),
  fc.string(),
);

/** `sdp` with some tokens or separators replaced. */
function createMutatedSdpArbitrary(sdp: string) {
  const tokens = sdp.split(/([\s:/=;]+)/);
  const editArbitrary = fc.tuple(fc.nat(tokens.length - 1), replacementArbitrary);
  return fc.array(fc.noBias(editArbitrary), { minLength: 1, maxLength: 8 }).map(edits => {
    const replacements = new Map(edits);
    return tokens.map((token, index) => replacements.get(index) ?? token).join('');
  });
}

/** A plausible header that names `ssrc`, followed by random bytes. */
function createRtcpArbitrary(ssrc: number) {
  return fc
    .tuple(
      fc.constantFrom(0, 1, 4, 15, 31, 47),
      fc.integer({ min: 200, max: 207 }),
      fc.nat(40),
      fc.uint8Array({ maxLength: 120, size: 'max' }),
    )
    .map(([count, type, length, body]) => {
      const header = Buffer.from([0x80 | count, type, 0, length, ...Buffer.alloc(8)]);
      header.writeUInt32BE(ssrc, 4);
      header.writeUInt32BE(ssrc, 8);
      return Buffer.concat([header, body]);
    });
}

/** Runs `disturbRelay`, then checks that a connection from before it still carries media. */
async function expectRelayToSurvive(disturbRelay: () => Promise<unknown>) {
  const room = server.createRoom('audio');
  const host = await room.publish();
  const listener = await room.play();
  await disturbRelay();
  expect(await listener.waitForAudio(0, 15)).toMatchObject({ publisherName: host.name });
}

test.each([
  ['publisher', TestPublisher],
  ['viewer', TestViewer],
] as const)('a mutated %s offer is answered or refused as invalid', (role, Peer) =>
  expectRelayToSurvive(async () => {
    const grant = await server.createRoom('video').issueGrant(role);
    await fc.assert(
      fc.asyncProperty(createMutatedSdpArbitrary(new Peer().createOffer()), async offer => {
        const response = await postOffer(grant, offer);
        const body = await response.text();
        if (response.status !== 201) expect(JSON.parse(body).error.code).toBe('invalid_offer');
      }),
      { seed: SEED, numRuns: 120 },
    );
  }),
);

test('malformed RTCP and payloads do not stop the relay', () =>
  expectRelayToSurvive(async () => {
    for (const codec of ['h264', 'vp8']) {
      const room = server.createRoom('video');
      const host = await room.publish({ codec });
      const viewer = await room.play({ recording: 'none' });
      const ssrc = Number(/ssrc-group:FID (\d+)/.exec(viewer.answer)[1]);
      const sampling = { seed: SEED, numRuns: 90 };
      for (const packet of fc.sample(createRtcpArbitrary(ssrc), sampling)) {
        viewer.sendPacket(packet);
        host.sendPacket(packet);
      }
      for (const payload of fc.sample(fc.uint8Array({ maxLength: 8 }), sampling)) {
        host.sendPayload('large', Buffer.from(payload));
      }
    }
  }));

test('parsing RTCP never throws, and yields a bounded number of messages', () => {
  fc.assert(
    fc.property(fc.array(createRtcpArbitrary(1), { maxLength: 12 }), packets => {
      expect(parseRtcp(Buffer.concat(packets)).length).toBeLessThanOrEqual(8);
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('an offer past the size limit is refused, naming the limit', async () => {
  const grant = await server.createRoom('video').issueGrant('viewer');
  const response = await postOffer(grant, 'a'.repeat(MAX_OFFER_BYTES + 1));
  expect((await response.json()).error).toEqual({
    code: 'body_too_large',
    message: expect.stringContaining('64 KB'),
  });
});

test('an offer of another content type is refused, naming the expected one', async () => {
  const grant = await server.createRoom('video').issueGrant('viewer');
  const response = await postOffer(grant, '{}', 'application/json');
  expect((await response.json()).error).toEqual({
    code: 'invalid_offer',
    message: expect.stringContaining('application/sdp'),
  });
});
