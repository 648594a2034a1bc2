import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCallController, useCallState } from '../contexts/CallControllerContext';
import { getDialerParams } from '../utils/activeCall';
import { useCall } from './useCalls';
import { useHome } from './useCampaigns';

/**
 * Once per launch, reopens a call that was left without a result: the call stored on the device,
 * or else the one that the server reports.
 */
export function useResumeAttempt() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const controller = useCallController();
  const canResume = useCallState((state) => state.canResume);
  const { data: home, isFetchedAfterMount, isSuccess } = useHome();
  // A cached Home can name an attempt whose result has been saved since.
  const isHomeCurrent = isFetchedAfterMount && isSuccess;
  const reportedAttempt = canResume && isHomeCurrent ? home.unfinishedAttempt : null;
  const attempt = reportedAttempt && !controller.isAttemptClosed(reportedAttempt.id) ? reportedAttempt : null;
  const { data: call } = useCall({ callId: attempt?.callId, contactId: attempt?.contactId ?? null });

  useEffect(() => {
    if (!canResume || !isFocused) return;
    if (attempt && call && !controller.store.getState().activeCall) controller.adoptAttempt(attempt, call);

    const { activeCall } = controller.store.getState();
    if (activeCall || (isHomeCurrent && !attempt)) controller.markResumeChecked();
    if (!activeCall) return;
    navigation.navigate('Dialer', getDialerParams(activeCall));
  }, [canResume, isFocused, isHomeCurrent, attempt, call, controller, navigation]);
}
