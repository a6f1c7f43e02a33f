import type { AppFeature } from '#shared/feature';

export const chatFeature: AppFeature = {};
