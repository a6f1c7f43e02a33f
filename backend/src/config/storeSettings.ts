export const storeSettingsShape = {};
