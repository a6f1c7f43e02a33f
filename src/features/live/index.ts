import type { AppFeature } from '#shared/feature';

export const liveFeature: AppFeature = {};
