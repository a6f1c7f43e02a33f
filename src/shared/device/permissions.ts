export const PERMISSION_NAMES = [
  'camera',
  'microphone',
  'photos',
  'notifications',
  'tracking',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** A permission that the platform doesn't require, such as tracking on Android, is 'granted'. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  /** Never prompts. Android reports an earlier refusal as 'undetermined'. */
  check(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts if the system still allows it. */
  request(name: PermissionName): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}
