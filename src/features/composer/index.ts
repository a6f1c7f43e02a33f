import type { AppFeature } from '#shared/feature';

export const composerFeature: AppFeature = {};
