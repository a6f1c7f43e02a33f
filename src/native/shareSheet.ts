import Share from 'react-native-share';
import type { ShareSheet } from '#shared/device';

export const shareSheet: ShareSheet = {
  async shareLink(content) {
    await Share.open({ ...content, failOnCancel: false });
  },
};
