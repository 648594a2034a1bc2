/**
 * An `audioPlayer` adapter that plays no sound. The interface is `play(source, { onProgress, onEnd })`:
 *
 * - `source` is `{ uri }` for a local file, or `{ uri, headers, contentType }` for one on the server
 * - it resolves to a function that stops the playback and frees its resources; call that once, also after the end
 * - `onProgress(positionSec)` is called while it plays, and `onEnd({ isFailed })` when it ends by itself
 *
 * `state.source` is the source that is playing, or null.
 */
export function createFakeAudioPlayer() {
  const state = { source: null };
  return {
    state,
    async play(source) {
      state.source = source;
      return () => {
        if (state.source === source) state.source = null;
      };
    },
  };
}
