import type { AppFeature } from '#shared/feature';

export const coinsFeature: AppFeature = {};
