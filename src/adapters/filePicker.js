import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const filePicker = {
  /**
   * Returns `{ name, byteCount, formPart, release }`, or null if the user cancels.
   * `formPart` is a value for `FormData.append`. `release()` deletes the app's copy of the file.
   */
  async pickFile() {
    // Providers report many MIME types for CSV files, so none is filtered out.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const [{ name, uri }] = assets;
    const file = new File(uri);
    return {
      name,
      byteCount: file.size,
      formPart: { uri, name, type: 'text/csv' },
      release() {
        if (file.exists) file.delete();
      },
    };
  },
};
