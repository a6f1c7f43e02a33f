import type { AppFeature } from '#shared/feature';

export const accountsFeature: AppFeature = {};
