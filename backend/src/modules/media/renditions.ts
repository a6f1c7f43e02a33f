import { renditionSchema, type MediaKind, type Rendition } from '@afterglow/contract/media';

export const RENDITION_FORMATS: Record<Rendition, { extension: string; contentType: string }> = {
  image: { extension: 'webp', contentType: 'image/webp' },
  thumbnail: { extension: 'webp', contentType: 'image/webp' },
  video: { extension: 'mp4', contentType: 'video/mp4' },
  lowVideo: { extension: 'mp4', contentType: 'video/mp4' },
  audio: { extension: 'm4a', contentType: 'audio/mp4' },
};

export const MAIN_RENDITIONS: Record<MediaKind, Rendition> = {
  photo: 'image',
  video: 'video',
  audio: 'audio',
};

export type RenditionSizes = Partial<Record<Rendition, number>>;

export function getRenditionKey(mediaId: string, rendition: Rendition): string {
  const { extension } = RENDITION_FORMATS[rendition];
  return `renditions/${mediaId.slice(0, 2)}/${mediaId}-${rendition}.${extension}`;
}

export function listRenditionKeys(mediaId: string): string[] {
  return renditionSchema.options.map(rendition => getRenditionKey(mediaId, rendition));
}
