import { useQueryClient } from '@tanstack/react-query';
import { refreshQueries } from '../api/queryCache';
import { queryKeys } from '../api/queryKeys';
import { hangUpAttempt } from '../api/services/attemptsApi';
import { useCallController } from '../contexts/CallControllerContext';
import { requestConfirmation, showToast } from '../stores/feedbackStore';
import { formatLocalTime, isWithinCallingHours } from '../utils/dates';
import { describeError } from '../utils/errorMessages';
import { getFullName } from '../utils/names';
import { useCallChannel } from './useCallChannel';
import { useEnqueueWrites } from './useWrites';

const CHANNEL_REFUSAL_CODES = ['telephony_unavailable', 'caller_id_unverified'];

function confirmOutsideHours(contact, timeZones) {
  return requestConfirmation({
    icon: 'moon',
    title: 'Outside calling hours',
    message: `It's ${formatLocalTime(new Date(), timeZones)} for ${contact.firstName}. Calls usually go out between 8\u00a0AM and 9\u00a0PM.`,
    confirmLabel: 'Call anyway',
    cancelLabel: 'Not now',
  });
}

/** Returns the Dialer's actions on calls, with the confirmations that they need. */
export function useDialing(sessionId) {
  const controller = useCallController();
  const queryClient = useQueryClient();
  const enqueueWrites = useEnqueueWrites();
  const { channel } = useCallChannel();

  async function dial(call, phone, initialNotes) {
    const isOutsideHours = !isWithinCallingHours(new Date(), phone.timeZones);
    if (isOutsideHours && !(await confirmOutsideHours(call.contact, phone.timeZones))) return;

    const request = { call, phone, channel, sessionId, initialNotes };
    const refusal = await controller.dial({ ...request, isOutsideHoursConfirmed: isOutsideHours });
    if (refusal?.code === 'outside_calling_hours') {
      controller.clearRefusal();
      if (await confirmOutsideHours(call.contact, refusal.details.timeZones))
        await controller.dial({ ...request, isOutsideHoursConfirmed: true });
    } else if (CHANNEL_REFUSAL_CODES.includes(refusal?.code)) {
      refreshQueries(queryClient, { queryKey: queryKeys.capabilities() });
      refreshQueries(queryClient, { queryKey: queryKeys.campaigns() });
    }
  }

  /** The server refuses a drop outside calling hours, so there is nothing to confirm. */
  function dialWithDrop(call, phone, voicemailId) {
    return controller.dial({ call, phone, channel, sessionId, voicemailId });
  }

  /** Ends the user's live attempt on another phone. */
  async function endOtherCall(attemptId) {
    try {
      await hangUpAttempt(attemptId);
      controller.clearRefusal();
    } catch (error) {
      showToast({ tone: 'danger', message: describeError(error) });
    }
  }

  /** Closes `activeCall` without a result. Resolves to false if that could not be stored. */
  async function discardCall({ attemptId, call, channel: attemptChannel }) {
    const payload = { attemptId, callId: call.id };
    const write = { type: 'discardAttempt', subject: getFullName(call.contact), payload };
    if (attemptChannel !== 'logged' && !(await enqueueWrites(write))) return false;
    controller.closeAttempt(attemptId, { isCallCompleted: false });
    return true;
  }

  const logCall = (call, phone) => controller.logCall({ call, e164: phone.e164, sessionId });
  return { dial, dialWithDrop, logCall, discardCall, endOtherCall };
}
