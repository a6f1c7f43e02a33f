import type { AppFeature } from '#shared/feature';

export const peopleFeature: AppFeature = {};
