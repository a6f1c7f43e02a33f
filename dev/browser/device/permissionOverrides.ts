import type { PermissionName } from '#shared/device';

/** null means that the app hasn't asked yet. */
export type PermissionOverride = 'granted' | 'denied' | null;

function getStorageKey(namespace: string, name: PermissionName): string {
  return `afterglow-dev:${namespace}:permission:${name}`;
}

export function getPermissionOverride(namespace: string, name: PermissionName): PermissionOverride {
  const value = localStorage.getItem(getStorageKey(namespace, name));
  return value === 'granted' || value === 'denied' ? value : null;
}

export function setPermissionOverride(
  namespace: string,
  name: PermissionName,
  value: PermissionOverride,
): void {
  if (value) localStorage.setItem(getStorageKey(namespace, name), value);
  else localStorage.removeItem(getStorageKey(namespace, name));
}
