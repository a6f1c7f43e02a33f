export { parseSettings, readSettingGroup, type Settings } from './settings';
export { ConfigurationError } from './settingTypes';
