export type SettingsParams = {
  Settings: undefined;
  ChangeEmail: undefined;
  ConfirmEmail: { email: string };
  EditInterests: undefined;
  Devices: undefined;
  PrivacySettings: undefined;
  NotificationSettings: undefined;
  YourData: undefined;
  DeleteAccount: undefined;
};
