export type SettingsParams = {
  Settings: undefined;
  YourData: undefined;
};
