import type { AppFeature } from '#shared/feature';

export const notificationsFeature: AppFeature = {};
