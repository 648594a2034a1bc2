import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { refreshCampaign, storeSession } from '../api/queryCache';
import { cancelSession, carrySessionForward } from '../api/services/sessionsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { useIsOnline } from '../stores/connectionStore';
import { requestConfirmation, showToast } from '../stores/feedbackStore';
import { formatDayAndTime } from '../utils/dates';
import { describeError } from '../utils/errorMessages';
import { isSessionOpen } from '../utils/sessions';
import { useUnsentWrites } from './useWrites';

function canCarryForward({ status, startAt, pendingCount, callCount, calledCount }) {
  const hasBegun = status === 'scheduled' ? new Date(startAt) < new Date() : status !== 'cancelled';
  // A skipped call is neither pending nor called.
  return hasBegun && (pendingCount > 0 || callCount > calledCount);
}

/** Returns the `ActionSheet` actions that change `session`, which can be undefined while it loads. */
export function useSessionActions(session) {
  const campaign = useCampaign();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasQueuedWrites = useUnsentWrites().some((write) => !write.refusal);
  if (!session) return [];

  const formatStart = ({ startAt }) => formatDayAndTime(startAt, campaign.timeZone);
  const linkToForm = (mode) => () => navigation.navigate('EditSession', { sessionId: session.id, mode });

  /** Sends the request if the user accepts `confirmation`. `describeResult` gets the returned session. */
  async function confirmAndSend(confirmation, sendRequest, describeResult) {
    if (!(await requestConfirmation(confirmation))) return;
    try {
      const changedSession = await sendRequest(session.id);
      storeSession(queryClient, changedSession);
      showToast({ message: describeResult(changedSession) });
    } catch (error) {
      showToast({ tone: 'danger', message: describeError(error) });
    }
    refreshCampaign(queryClient, campaign.id);
  }

  function confirmCancel() {
    const listName = campaign.role === 'principal' ? 'Callbacks and extras' : 'Unassigned calls';
    const confirmation = {
      icon: 'calendar-clear',
      title: `Cancel ${session.title}?`,
      message: `${formatStart(session)}. Its reminders won't be sent, and any calls still to make move to ${listName}.`,
      confirmLabel: 'Cancel session',
      cancelLabel: 'Keep it',
      isDestructive: true,
    };
    return confirmAndSend(confirmation, cancelSession, () => `Cancelled ${session.title}`);
  }

  function confirmCarryForward() {
    const confirmation = {
      icon: 'arrow-redo',
      title: 'Carry the rest forward?',
      message: `${session.title} is marked done. Its unfinished calls move to the next session, or a new one tomorrow.`,
      confirmLabel: 'Carry forward',
    };
    const describeResult = (nextSession) =>
      `Moved the calls to ${nextSession.title} (${formatStart(nextSession)})`;
    return confirmAndSend(confirmation, carrySessionForward, describeResult);
  }

  // The server picks the calls to move, so it must first have every result and skip.
  const moveBlockReason = hasQueuedWrites ? 'Your latest changes have to be sent first' : undefined;
  const actions = [
    isSessionOpen(session) && { label: 'Edit session', icon: 'create-outline', onPress: linkToForm('edit') },
    session.status === 'scheduled' && {
      label: 'Reschedule',
      icon: 'time-outline',
      onPress: linkToForm('reschedule'),
    },
    { label: 'Duplicate', icon: 'copy-outline', onPress: linkToForm('duplicate') },
    canCarryForward(session) && {
      label: 'Carry unfinished calls forward',
      icon: 'arrow-redo-outline',
      hint: moveBlockReason,
      isDisabled: hasQueuedWrites,
      onPress: confirmCarryForward,
    },
    isSessionOpen(session) && {
      label: 'Cancel session',
      icon: 'close-circle-outline',
      hint: moveBlockReason,
      isDisabled: hasQueuedWrites,
      isDestructive: true,
      onPress: confirmCancel,
    },
  ].filter(Boolean);
  return isOnline
    ? actions
    : actions.map((action) => ({ ...action, hint: 'No connection', isDisabled: true }));
}
