export const companionSettingsShape = {};
