import { PERMISSION_NAMES, type PermissionName, type Permissions } from '#shared/device';
import { createElement, showDialog } from './dom';
import {
  getPermissionOverride,
  setPermissionOverride,
  type PermissionOverride,
} from './permissionOverrides';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  camera: 'Camera',
  microphone: 'Microphone',
  photos: 'Photos',
  notifications: 'Notifications',
  tracking: 'Tracking',
};

async function requestFromBrowser(name: PermissionName): Promise<boolean> {
  if (name !== 'camera' && name !== 'microphone') return true;
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: name === 'camera',
      audio: name === 'microphone',
    });
    stream.getTracks().forEach(track => track.stop());
    return true;
  } catch {
    return false;
  }
}

function createPermissionField(namespace: string, name: PermissionName): HTMLElement {
  const select = createElement('select', {}, [
    new Option('Ask', ''),
    new Option('Allow', 'granted'),
    new Option('Deny', 'denied'),
  ]);
  select.value = getPermissionOverride(namespace, name) ?? '';
  select.onchange = () =>
    setPermissionOverride(namespace, name, (select.value || null) as PermissionOverride);
  return createElement('label', {}, [PERMISSION_LABELS[name], select]);
}

export function createPermissions(namespace: string): Permissions {
  return {
    check: async name => getPermissionOverride(namespace, name) ?? 'undetermined',

    async request(name) {
      const override = getPermissionOverride(namespace, name);
      if (override) return override;
      // The browser remembers its own refusals, and the user can lift them there.
      if (!(await requestFromBrowser(name))) return 'denied';
      setPermissionOverride(namespace, name, 'granted');
      return 'granted';
    },

    async openSettings() {
      await showDialog({
        title: 'System settings',
        dismissLabel: 'Back to Afterglow',
        renderContent: () => PERMISSION_NAMES.map(name => createPermissionField(namespace, name)),
      });
      // AppState then reports 'active', as it does when a phone returns from its settings.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
