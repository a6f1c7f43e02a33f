import type { ShareSheet } from '#shared/device';
import { createButton, createElement, showDialog } from './dom';

export const shareSheet: ShareSheet = {
  async shareLink({ url, message = '' }) {
    const shouldCopy = await showDialog<boolean>({
      title: 'Share',
      renderContent: closeDialog => [
        createElement('p', {}, [message]),
        createElement('input', { value: url, readOnly: true, ariaLabel: 'Link' }),
        createButton('Copy link', () => closeDialog(true)),
      ],
    });
    if (shouldCopy) await navigator.clipboard.writeText(url);
  },
};
