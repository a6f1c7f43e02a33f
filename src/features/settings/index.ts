import type { AppFeature } from '#shared/feature';

export const settingsFeature: AppFeature = {};
