import { z } from 'zod';
import { defineRoute, idParamsSchema, idSchema } from '../core';
import { mediaFailures, type MediaFailureCode } from './errors';
import { MEDIA_KINDS, MEDIA_PURPOSES } from './limits';

export * from './errors';
export * from './limits';
export * from './waveform';

export const UPLOAD_PATH = '/media';
export const TUS_VERSION = '1.0.0';

const trimPositionSchema = z.coerce.number<number>().min(0).max(1_000_000).optional();

/** The tus `Upload-Metadata` of POST /media. */
export const uploadMetadataSchema = z
  .object({
    purpose: z.enum(MEDIA_PURPOSES),
    trimStart: trimPositionSchema,
    trimEnd: trimPositionSchema,
    /** Removes a video's sound. */
    muted: z.stringbool().optional(),
  })
  .refine(({ trimStart = 0, trimEnd = Infinity }) => trimEnd > trimStart, {
    path: ['trimEnd'],
    message: 'must be greater than trimStart',
  });
export type UploadMetadata = z.output<typeof uploadMetadataSchema>;

export function encodeUploadMetadata(metadata: UploadMetadata): string {
  return Object.entries(metadata)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name} ${btoa(String(value))}`)
    .join(',');
}

/** The files made from an upload. A video's `image` is its poster. */
export const renditionSchema = z.enum(['image', 'thumbnail', 'video', 'lowVideo', 'audio']);
export type Rendition = z.output<typeof renditionSchema>;

export const renditionParamsSchema = z.object({ id: idSchema, rendition: renditionSchema });

/** The nullable fields are null until the status is `ready`, and where the kind has no such value. */
export const mediaSchema = z.object({
  id: idSchema,
  kind: z.enum(MEDIA_KINDS).nullable(),
  status: z.enum(['uploading', 'processing', 'ready', 'failed']),
  url: z.string().nullable(),
  /** The 360p video. It is made after the media is ready, and only from a larger source. */
  lowUrl: z.string().nullable(),
  posterUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  /** A data URI of a few pixels, to draw blurred while the picture loads. */
  placeholder: z.string().nullable(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationSec: z.number().nullable(),
  hasAudio: z.boolean(),
  /** Peaks from 0 to 1. */
  waveform: z.array(z.number()).nullable(),
  error: z.string().nullable(),
  errorCode: z.enum(Object.keys(mediaFailures) as MediaFailureCode[]).nullable(),
});
export type Media = z.output<typeof mediaSchema>;

export const mediaRoutes = {
  getMedia: defineRoute({
    method: 'get',
    path: '/media/:id',
    summary: 'Read the state of an own upload, which was created with tus 1.0 at POST /media',
    access: 'member',
    params: idParamsSchema,
    response: mediaSchema,
  }),
  deleteUpload: defineRoute({
    method: 'delete',
    path: '/media/:id',
    summary: 'Delete an own upload that is not attached to a record',
    access: 'member',
    params: idParamsSchema,
  }),
  renewMediaUrl: defineRoute({
    method: 'get',
    path: '/media/:id/:rendition/url',
    summary: 'Sign a new URL for media that the caller may still see',
    access: 'member',
    params: renditionParamsSchema,
    response: z.object({ url: z.string() }),
  }),
};
