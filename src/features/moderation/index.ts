import type { AppFeature } from '#shared/feature';

export const moderationFeature: AppFeature = {};
