import type { Links } from '#shared/device';
import { createElement, showDialog } from './dom';

const OPEN_LINK_MESSAGE_TYPE = 'afterglow:open-link';

export const links: Links = {
  async openUrl(url) {
    if (/^https?:/.test(url)) {
      window.open(url, '_blank', 'noopener');
      return;
    }
    // A computer rarely has a handler for tel: or sms:, so the link is shown instead.
    void showDialog({
      title: 'Open in another app',
      renderContent: () => [createElement('a', { href: url }, [url])],
    });
  },

  getInitialUrl: async () => new URLSearchParams(location.search).get('link'),

  onUrl(listener) {
    const handleMessage = ({ data, origin }: MessageEvent) => {
      if (origin === location.origin && data?.type === OPEN_LINK_MESSAGE_TYPE) listener(data.url);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  },
};
