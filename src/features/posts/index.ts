import type { AppFeature } from '#shared/feature';

export const postsFeature: AppFeature = {};
