export const mediaSettingsShape = {};
