// Shows what a phone would hand to its share sheet, dialer and settings.
import type { LinkService } from '../../src/ports/links.ts';
import { updateDeviceSettings } from './deviceSettings.ts';
import { showSystemSheet } from './systemSheet.tsx';

export const browserLinks: LinkService = {
  shareLink({ message, url }) {
    function handleCopy() {
      void navigator.clipboard.writeText(url).then(sheet.close);
    }

    const sheet = showSystemSheet(
      'Share',
      <>
        <p>{message}</p>
        <p>
          <a href={url} target="_blank" rel="noreferrer">
            {url}
          </a>
        </p>
        <button onClick={handleCopy}>Copy</button>
      </>
    );
    return sheet.closed;
  },

  openDialer(phoneNumber) {
    return showSystemSheet('Phone', <p>Call {phoneNumber}</p>).closed;
  },

  openUrl(url) {
    window.open(url, '_blank', 'noreferrer');
    return Promise.resolve();
  },

  openSettings() {
    function handleAllow() {
      updateDeviceSettings({
        location: 'granted',
        areNotificationsDenied: false,
      });
      sheet.close();
    }

    const sheet = showSystemSheet(
      'Settings',
      <button onClick={handleAllow}>Allow location and notifications</button>
    );
    return sheet.closed;
  },
};
