import type { Notifications, PushMessage } from '#shared/device';
import { createElement } from './dom';
import { getPermissionOverride } from './permissionOverrides';

const BANNER_DURATION_MS = 8000;

export function createNotifications(namespace: string): Notifications {
  const tapListeners = new Set<(message: PushMessage) => void>();
  const bannerList = createElement('div', {
    className: 'system-notifications',
    role: 'log',
    ariaLabel: 'System notifications',
  });
  document.body.append(bannerList);

  function createBanner(message: PushMessage): HTMLElement {
    const openMessage = () => {
      banner.remove();
      tapListeners.forEach(listener => listener(message));
    };
    const banner: HTMLElement = createElement('div', { className: 'system-notification' }, [
      createElement('button', { onclick: openMessage }, [
        createElement('strong', {}, [message.title]),
        createElement('span', {}, [message.body]),
      ]),
      createElement('button', { ariaLabel: 'Dismiss', onclick: () => banner.remove() }, ['×']),
    ]);
    banner.id = `system-notification-${message.id}`;
    return banner;
  }

  return {
    async show(message) {
      if (getPermissionOverride(namespace, 'notifications') === 'denied') return;
      const banner = createBanner(message);
      document.getElementById(banner.id)?.remove();
      bannerList.prepend(banner);
      setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    },

    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    // Banners don't outlive the page, so none can launch it.
    takeInitialTap: async () => null,

    dismissAll: async () => bannerList.replaceChildren(),
  };
}
