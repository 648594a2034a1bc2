import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useCallController, useCallState } from '../contexts/CallControllerContext';

/** Ends a call on the phone's own dialer when the user returns to the app. */
export function useDeviceCallReturn() {
  const controller = useCallController();
  const isOnDeviceCall = useCallState(
    ({ activeCall }) => activeCall?.channel === 'device' && activeCall.phase === 'connected',
  );

  useEffect(() => {
    if (!isOnDeviceCall) return undefined;
    // The iOS prompt that confirms the number makes the app inactive and active again before the call starts.
    let hasLeftApp = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') hasLeftApp = true;
      if (appState === 'active' && hasLeftApp) controller.hangUp();
    });
    return () => subscription.remove();
  }, [isOnDeviceCall, controller]);
}
