export const settingsKeys = {
  devices: ['settings', 'devices'],
  dataExport: ['settings', 'dataExport'],
  trackingPermission: ['settings', 'trackingPermission'],
} as const;
