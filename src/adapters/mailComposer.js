import { openURL } from 'expo-linking';

export const mailComposer = {
  /** Opens a draft in the phone's mail app. Rejects if there is none. */
  openDraft({ to, subject, body }) {
    const recipient = encodeURIComponent(to).replace('%40', '@');
    return openURL(
      `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
    );
  },
};
