import { createStore } from 'zustand';
import { fetchAttempt } from '../api/services/attemptsApi';
import { joinConference, leaveConference } from '../api/services/conferencesApi';
import { createCallAudioStore } from './createCallAudioStore';

const MAX_REJOIN_COUNT = 3;
const CONNECTION_ERROR_CODES = ['network_error', 'timeout', 'audio_unavailable'];

/**
 * Owns the user's listen-in, which outlives the Listen page. `store` holds `listening`, which is null or:
 *
 * - `callerId`, `attemptId`: whom the user listens to, and the call that is joined
 * - `attempt`: the last one loaded, or null. It is still the earlier call while `attemptId` loads.
 * - `previousAttempt`: the call before `attempt`, or null
 * - `status`: `joining`, `joined`, or the code of the error that prevents listening
 * - `isFollowing`: the caller's next call is joined automatically
 */
export function createListenController({ adapters, userId, workspace: { liveChannel } }) {
  const audioStore = createCallAudioStore(adapters.callAudio, { isListener: true });
  const store = createStore(() => ({ listening: null }));
  const joinedAttemptIds = new Set();
  /** Rises with each join and leave, so that a superseded request changes nothing. */
  let generation = 0;
  let rejoinCount = 0;

  const getListening = () => store.getState().listening;
  const updateListening = (changes) => store.setState({ listening: { ...getListening(), ...changes } });
  const hasUser = (attempt) => attempt.listeners.some((listener) => listener.userId === userId);
  // If this request is lost, the server removes the listener when their audio or the call ends.
  const sendLeave = (attemptId) => leaveConference(attemptId).catch(() => {});

  function disconnectAudio() {
    generation += 1;
    audioStore.getState().disconnect();
  }

  function storeAttempt(attempt) {
    const { attempt: shownAttempt, previousAttempt } = getListening();
    const isSameCall = shownAttempt?.id === attempt.id;
    // A response that was overtaken must not make an ended call live again.
    if (isSameCall && shownAttempt.endedAt && !attempt.endedAt) return;
    updateListening({ attempt, previousAttempt: isSameCall ? previousAttempt : shownAttempt });
  }

  /** Resolves to the `status` that results. */
  async function connectAudio(attemptId, audio, isSuperseded) {
    try {
      await audioStore.getState().connect(audio, rejoinCall);
      return 'joined';
    } catch {
      if (!isSuperseded()) sendLeave(attemptId);
      return 'audio_unavailable';
    }
  }

  async function joinCall(attemptId) {
    disconnectAudio();
    const joinGeneration = generation;
    const isSuperseded = () => generation !== joinGeneration;
    joinedAttemptIds.add(attemptId);
    updateListening({ attemptId, status: 'joining' });
    try {
      const { attempt, audio } = await joinConference(attemptId);
      if (getListening()?.attemptId !== attemptId) sendLeave(attemptId);
      if (isSuperseded()) return;
      storeAttempt(attempt);
      const status = audio ? await connectAudio(attemptId, audio, isSuperseded) : 'joined';
      if (!isSuperseded()) updateListening({ status });
    } catch ({ code }) {
      if (isSuperseded()) return;
      // A listener whom the caller removed must not return by themselves on the next call.
      updateListening({ status: code, ...(code === 'listener_removed' && { isFollowing: false }) });
    }
  }

  /** Audio ends the same way for a network fault, a removal and a hang-up. The server's answer tells them apart. */
  function rejoinCall() {
    rejoinCount += 1;
    if (rejoinCount <= MAX_REJOIN_COUNT) return joinCall(getListening().attemptId);
    disconnectAudio();
    updateListening({ status: 'audio_unavailable' });
  }

  function startCall(attemptId) {
    rejoinCount = 0;
    return joinCall(attemptId);
  }

  /** An attempt that lacks the user may predate their join, so it is fetched again. */
  async function rejoinIfDisconnected(attemptId) {
    const checkGeneration = generation;
    const attempt = await fetchAttempt(attemptId).catch(() => null);
    if (generation === checkGeneration && attempt && !attempt.endedAt && !hasUser(attempt)) rejoinCall();
  }

  function applyAttempt(attempt) {
    if (getListening()?.attemptId !== attempt.id) return;
    storeAttempt(attempt);
    if (attempt.endedAt || attempt.voicemailDrop?.isDetached) {
      disconnectAudio();
      updateListening({ status: 'call_ended' });
    } else if (getListening().status === 'joined' && !hasUser(attempt)) {
      rejoinIfDisconnected(attempt.id);
    }
  }

  /** Joins the live call `attemptId` if the user follows `callerId` and has not joined it before. */
  function followCall({ attemptId, callerId }) {
    const listening = getListening();
    if (listening?.isFollowing && listening.callerId === callerId && !joinedAttemptIds.has(attemptId))
      startCall(attemptId);
  }

  async function stopListening() {
    const listening = getListening();
    if (!listening) return;
    disconnectAudio();
    store.setState({ listening: null });
    if (listening.status !== 'call_ended') await sendLeave(listening.attemptId);
  }

  function handleEvent(event) {
    if (event.type === 'attempt.started') followCall(event);
    if (event.type === 'subscribed' && CONNECTION_ERROR_CODES.includes(getListening()?.status))
      startCall(getListening().attemptId);
  }

  return {
    store,
    audioStore,
    applyAttempt,
    followCall,
    stopListening,
    retryJoin: () => startCall(getListening().attemptId),
    setFollowing: (isFollowing) => updateListening({ isFollowing }),

    /** Joins `attemptId` in place of any other call. */
    startListening({ attemptId, callerId }) {
      if (getListening()?.attemptId === attemptId) return;
      stopListening();
      joinedAttemptIds.clear();
      store.setState({
        listening: {
          callerId,
          attemptId,
          attempt: null,
          previousAttempt: null,
          status: 'joining',
          isFollowing: true,
        },
      });
      startCall(attemptId);
    },

    /** Returns a function that stops listening and following. */
    start() {
      const unsubscribe = liveChannel.subscribe(handleEvent);
      return () => {
        unsubscribe();
        stopListening();
      };
    },
  };
}
