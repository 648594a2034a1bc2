import { useCallState } from '../contexts/CallControllerContext';
import { useListening } from '../contexts/ListenControllerContext';
import { isLive } from '../utils/activeCall';

/** Returns true during a call or a listen-in, whose audio session a recording or a playback would take over. */
export function useIsAudioBusy() {
  const isOnCall = useCallState(({ activeCall }) => isLive(activeCall));
  return Boolean(useListening()) || isOnCall;
}
