import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { useCredentialsStore } from '../stores/credentialsStore';
import { showToast } from '../stores/feedbackStore';

const showPlaybackError = () =>
  showToast({
    tone: 'danger',
    message: "Couldn't play that recording. Check your connection and try again.",
  });

/**
 * Plays one recording at a time, until the page loses focus. A recording is a `Voicemail`, or a local
 * `{ id, uri }`. `positionSec` is null while it loads.
 */
export function usePlayback() {
  const { audioPlayer, transport } = useAdapters();
  const isFocused = useIsFocused();
  const [recording, setRecording] = useState(null);
  const [positionSec, setPositionSec] = useState(null);
  if (recording && !isFocused) setRecording(null);

  useEffect(() => {
    if (!recording) return undefined;
    const { uri, audioUrl, contentType } = recording;
    const headers = { Authorization: `Bearer ${useCredentialsStore.getState().token}` };
    const source = uri ? { uri } : { uri: transport.apiUrl + audioUrl, headers, contentType };
    let isCurrent = true;

    function handleEnd({ isFailed }) {
      if (!isCurrent) return;
      setRecording(null);
      if (isFailed) showPlaybackError();
    }
    const onProgress = (position) => isCurrent && setPositionSec(position);
    const stopPromise = audioPlayer
      .play(source, { onProgress, onEnd: handleEnd })
      .catch(() => handleEnd({ isFailed: true }));

    return () => {
      isCurrent = false;
      stopPromise.then((stopPlayback) => stopPlayback?.());
    };
  }, [audioPlayer, transport, recording]);

  return {
    playingId: recording?.id,
    positionSec,
    stopPlayback: () => setRecording(null),
    togglePlayback(nextRecording) {
      setPositionSec(null);
      setRecording(nextRecording.id === recording?.id ? null : nextRecording);
    },
  };
}
