import type { AppFeature } from '#shared/feature';

export const mediaFeature: AppFeature = {};
