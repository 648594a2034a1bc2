import { openURL } from 'expo-linking';

export const phoneDialer = {
  /** Opens the phone's own dialer. Each comma is a pause before the extension is sent. */
  openDialer: ({ e164, extension }) => openURL(`tel:${e164}${extension ? `,,${extension}` : ''}`),
};
