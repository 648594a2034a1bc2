import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { showToast } from '../stores/feedbackStore';

/** Returns `{ file, pickFile, clearFile }`. A file has a unique `id`, and is released when it is no longer held. */
export function usePickedFile() {
  const { filePicker } = useAdapters();
  const [file, setFile] = useState(null);

  useEffect(() => () => file?.release(), [file]);

  async function pickFile() {
    try {
      const pickedFile = await filePicker.pickFile();
      if (pickedFile) setFile({ ...pickedFile, id: randomUUID() });
    } catch {
      showToast({ tone: 'danger', message: "Couldn't open that file. Save it to this phone and try again." });
    }
  }

  return { file, pickFile, clearFile: () => setFile(null) };
}
