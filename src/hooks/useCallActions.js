import { useMemo } from 'react';
import { showToast } from '../stores/feedbackStore';
import { getFullName } from '../utils/names';
import { useEnqueueWrites } from './useWrites';

/** Returns the offline-capable changes to a call. Each resolves to true once it is stored on the device. */
export function useCallActions() {
  const enqueueWrites = useEnqueueWrites();

  return useMemo(() => {
    const enqueue = (type, call, payload) =>
      enqueueWrites({
        type,
        subject: getFullName(call.contact),
        payload: { callId: call.id, contactId: call.contactId, ...payload },
      });
    const updateCall = (call, patch) => enqueue('updateCall', call, { patch });
    const unskipCall = (call) => updateCall(call, { status: 'pending' });

    async function offerUndo(storedPromise, message, undo) {
      const isStored = await storedPromise;
      if (isStored) showToast({ message, action: { label: 'Undo', onPress: undo } });
      return isStored;
    }

    return {
      updateCall,
      unskipCall,
      updateContact: (call, patch) => enqueue('updateContact', call, { patch }),
      markDoNotCall: (call) => enqueue('markDoNotCall', call),
      moveCall: (call, afterCallId) => enqueue('moveCall', call, { afterCallId }),
      skipCall: (call) =>
        offerUndo(updateCall(call, { status: 'skipped' }), `Skipped ${getFullName(call.contact)}`, () =>
          unskipCall(call),
        ),
      deleteCall: (call) =>
        offerUndo(enqueue('deleteCall', call), `Deleted the call to ${getFullName(call.contact)}`, () =>
          enqueue('restoreCall', call, { call }),
        ),
    };
  }, [enqueueWrites]);
}
