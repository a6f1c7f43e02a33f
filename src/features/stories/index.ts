import type { AppFeature } from '#shared/feature';

export const storiesFeature: AppFeature = {};
