import { useMutation } from '@tanstack/react-query';
import * as textsApi from '../api/services/textsApi';
import { requestConfirmation, showErrorToast } from '../stores/feedbackStore';
import { formatLocalTime } from '../utils/dates';
import { useRefreshTexts } from './useTexts';

/** `contact` is null for an unknown number. */
export function confirmTextOutsideHours(contact, timeZones) {
  return requestConfirmation({
    icon: 'moon',
    title: 'Outside calling hours',
    message: `It's ${formatLocalTime(new Date(), timeZones)} for ${contact?.firstName ?? 'this number'}. Texts usually go out between 8\u00a0AM and 9\u00a0PM.`,
    confirmLabel: 'Text anyway',
    cancelLabel: 'Not now',
  });
}

/** Returns the actions on `thread`. A failed send is `sendError`, since the keyboard would cover a toast. */
export function useThreadActions(thread) {
  const refreshTexts = useRefreshTexts();

  /** Calls `sendRequest(fields)`, and again if the server asks for a confirmation. Returns false if that is declined. */
  async function sendWithConfirmation(sendRequest) {
    try {
      await sendRequest({});
    } catch (error) {
      if (error.code !== 'outside_calling_hours') throw error;
      if (!(await confirmTextOutsideHours(thread.contact, error.details.timeZones))) return false;
      await sendRequest({ isOutsideHoursConfirmed: true });
    }
    return true;
  }

  const sending = useMutation({
    async mutationFn({ draft, onSent }) {
      const isSent = await sendWithConfirmation((fields) =>
        textsApi.sendThreadText(thread.id, { ...draft, ...fields }),
      );
      if (isSent) onSent();
    },
    onSettled: refreshTexts,
  });
  const retrying = useMutation({
    mutationFn: (text) => sendWithConfirmation((fields) => textsApi.retryText(text, fields)),
    onError: showErrorToast,
    onSettled: refreshTexts,
  });
  const optingOut = useMutation({
    mutationFn: (isOptedOut) => textsApi.setThreadOptOut(thread.id, isOptedOut),
    onError: showErrorToast,
    onSuccess: refreshTexts,
  });

  return {
    isSending: sending.isPending,
    sendError: sending.error,
    /** `draft` is `{ id, body }`. A repeated `id` sends nothing. */
    sendText: (draft, onSent) => sending.mutate({ draft, onSent }),
    retryText: retrying.mutate,
    setOptOut: optingOut.mutate,
  };
}
