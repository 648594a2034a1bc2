import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAdapters } from '../contexts/AdaptersContext';
import { createRecordingStore } from '../stores/createRecordingStore';

/** Returns the state and the actions of `createRecordingStore`. Unmounting discards the recording. */
export function useRecorder() {
  const { audioRecorder } = useAdapters();
  const [store] = useState(() => createRecordingStore(audioRecorder));
  useEffect(() => store.getState().discard, [store]);
  return useStore(store);
}
