import { Linking, Share } from 'react-native';
import type { LinkService } from '../ports/links.ts';

export const nativeLinks: LinkService = {
  async shareLink({ message, url }) {
    // Android ignores the `url` field.
    await Share.share({ message: `${message} ${url}` });
  },
  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
