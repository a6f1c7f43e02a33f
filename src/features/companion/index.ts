import type { AppFeature } from '#shared/feature';

export const companionFeature: AppFeature = {};
