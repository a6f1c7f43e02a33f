export type NotificationsParams = {
  Notifications: undefined;
};
