export const pushSettingsShape = {};
