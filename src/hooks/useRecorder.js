import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAdapters } from '../contexts/AdaptersContext';
import { createRecordingStore } from '../stores/createRecordingStore';

/**
 * Returns the state and the actions of `createRecordingStore`. Recording stops when the page loses focus, and
 * unmounting discards the recording.
 */
export function useRecorder() {
  const { audioRecorder } = useAdapters();
  const [store] = useState(() => createRecordingStore(audioRecorder));
  const recorder = useStore(store);
  const isFocused = useIsFocused();
  const { phase, stop, discard } = recorder;

  useEffect(() => {
    if (!isFocused && phase === 'recording') stop();
  }, [isFocused, phase, stop]);
  useEffect(() => discard, [discard]);

  return recorder;
}
