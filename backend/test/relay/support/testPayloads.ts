/** The codec headers that precede a label. The relay reads no further into a payload. */
const HEADERS = {
  opus: { key: [0x78], delta: [0x78] },
  h264: { key: [0x67, 0x42], delta: [0x41, 0x9a] },
  vp8: {
    key: [0x90, 0x80, 0x81, 0x23, 0x00, 0x00, 0x00],
    delta: [0x90, 0x80, 0x81, 0x24, 0x01, 0x00, 0x00],
  },
};
const PAYLOAD_BYTES = 300;

export interface PayloadLabel {
  publisherName: string;
  streamName: 'audio' | 'large' | 'small';
  isKeyframe: boolean;
  sourceTimestamp: number;
}

export function encodePayload(codec: keyof typeof HEADERS, label: PayloadLabel): Buffer {
  const header = HEADERS[codec][label.isKeyframe ? 'key' : 'delta'];
  return Buffer.concat([
    Buffer.from(header),
    Buffer.from(JSON.stringify(label).padEnd(PAYLOAD_BYTES)),
  ]);
}

export function decodePayload(payload: Buffer): PayloadLabel {
  return JSON.parse(payload.subarray(payload.lastIndexOf('{"')).toString());
}
