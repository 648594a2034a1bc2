import { create } from 'zustand';
import { describeError, STORAGE_ERROR_MESSAGE } from '../utils/errorMessages';

export const useFeedbackStore = create(() => ({ toast: null, dialog: null }));

/** Shows `{ message, tone?: 'success' | 'danger', action?: { label, onPress } }`, replacing the current toast. */
export function showToast(toast) {
  useFeedbackStore.setState({ toast });
}

/** Shows a `RequestError` in the user's words. */
export function showErrorToast(error) {
  showToast({ tone: 'danger', message: describeError(error) });
}

export function showStorageErrorToast() {
  showToast({ tone: 'danger', message: STORAGE_ERROR_MESSAGE });
}

export function hideToast() {
  useFeedbackStore.setState({ toast: null });
}

/**
 * Shows `{ title, message, confirmLabel, cancelLabel?, icon?, isDestructive? }` and resolves to true if the
 * user confirms. Close an open `BottomSheet` first: it is a native modal, which covers the dialog.
 */
export function requestConfirmation(options) {
  useFeedbackStore.getState().dialog?.close(false);
  return new Promise((resolve) => {
    function close(isConfirmed) {
      useFeedbackStore.setState({ dialog: null });
      resolve(isConfirmed);
    }
    useFeedbackStore.setState({ dialog: { ...options, close } });
  });
}

/** Removes the toast and the dialog, whose actions belong to the previous user or campaign. */
export function clearFeedback() {
  hideToast();
  useFeedbackStore.getState().dialog?.close(false);
}
