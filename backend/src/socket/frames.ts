import { z } from 'zod';

export const MAX_FRAME_BYTES = 64 * 1024;

const referenceSchema = z.union([z.string().max(64), z.number(), z.null()]);
export type Reference = z.output<typeof referenceSchema>;

const frameSchema = z.tuple([
  referenceSchema,
  referenceSchema,
  z.string().max(128),
  z.string().max(64),
  z.unknown(),
]);

/** One message of the Phoenix Channels V2 protocol. */
export interface Frame {
  joinRef: Reference;
  ref: Reference;
  topic: string;
  event: string;
  payload: unknown;
}

/** Returns null for malformed input. */
export function decodeFrame(text: string): Frame | null {
  try {
    const [joinRef, ref, topic, event, payload] = frameSchema.parse(JSON.parse(text));
    return { joinRef, ref, topic, event, payload };
  } catch {
    return null;
  }
}

export function encodeFrame({ joinRef, ref, topic, event, payload }: Frame): Buffer {
  return Buffer.from(JSON.stringify([joinRef, ref, topic, event, payload]));
}

export function encodeEvent(topic: string, event: string, payload: object): Buffer {
  return encodeFrame({ joinRef: null, ref: null, topic, event, payload });
}

export function encodeReply(request: Frame, status: 'ok' | 'error', response: unknown): Buffer {
  return encodeFrame({
    ...request,
    event: 'phx_reply',
    payload: { status, response: response ?? {} },
  });
}
