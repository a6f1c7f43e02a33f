import fc from 'fast-check';
import { RtpHeader, RtpPacket } from 'werift-rtp';
import { parseRtp, readUInt16Extension } from '../../src/relay/rtp/rtpParser';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const createBufferArbitrary = (minLength, maxLength) =>
  fc.uint8Array({ minLength, maxLength }).map(bytes => Buffer.from(bytes));
const uint32Arbitrary = fc.integer({ min: 0, max: 2 ** 32 - 1 });
const headerArbitrary = fc.record({
  marker: fc.boolean(),
  sequenceNumber: fc.nat(0xffff),
  timestamp: uint32Arbitrary,
  ssrc: uint32Arbitrary,
  csrc: fc.array(uint32Arbitrary, { maxLength: 3 }),
  paddingSize: fc.nat(8),
  extensions: fc.uniqueArray(
    fc.record({ id: fc.integer({ min: 1, max: 14 }), payload: createBufferArbitrary(2, 16) }),
    { selector: ({ id }) => id, maxLength: 4 },
  ),
});

function serializePacket(header, payload = Buffer.alloc(0)) {
  return new RtpPacket(
    new RtpHeader({ ...header, padding: header.paddingSize > 0 }),
    payload,
  ).serialize();
}

test('parses the header and payload that werift serialized', () => {
  fc.assert(
    fc.property(headerArbitrary, createBufferArbitrary(0, 40), (header, payload) => {
      const { marker, sequenceNumber, timestamp, ssrc } = header;
      expect(parseRtp(serializePacket(header, payload))).toMatchObject({
        marker,
        sequenceNumber,
        timestamp,
        ssrc,
        payload,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads an extension element by its id', () => {
  fc.assert(
    fc.property(headerArbitrary, fc.integer({ min: 1, max: 14 }), (header, extensionId) => {
      fc.pre(header.extensions.length > 0);
      const { extensionBlock } = parseRtp(serializePacket(header));
      const element = header.extensions.find(({ id }) => id === extensionId);
      expect(readUInt16Extension(extensionBlock, extensionId)).toBe(
        element?.payload.readUInt16BE(),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('throws for a packet that ends inside its extension block', () => {
  const packet = serializePacket({ extensions: [{ id: 1, payload: Buffer.alloc(8) }] });
  expect(() => parseRtp(packet.subarray(0, -1))).toThrow('precedes payloadOffset');
});
