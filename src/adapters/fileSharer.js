import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileSharer = {
  /**
   * Offers `text` as the CSV file `fileName` in the share sheet. Resolves when the sheet closes; neither
   * platform reports whether the user cancelled.
   */
  async shareCsv({ fileName, text }) {
    // On Android the receiving app can read the file after the sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
