import { showToast } from '../stores/feedbackStore';
import { getFullName } from '../utils/names';
import { pluralize } from '../utils/numbers';
import { useEnqueueWrites } from './useWrites';

function createWrite(type, call, payload) {
  return {
    type,
    subject: getFullName(call.contact),
    payload: { callId: call.id, contactId: call.contactId, ...payload },
  };
}

/** Returns `discardCalls(calls)`, which deletes them with one Undo and resolves to true once that is stored. */
export function useDiscardCalls() {
  const enqueueWrites = useEnqueueWrites();

  return async function discardCalls(calls) {
    const restoreCalls = () =>
      enqueueWrites(...calls.map((call) => createWrite('restoreCall', call, { call })));
    const isStored = await enqueueWrites(...calls.map((call) => createWrite('deleteCall', call)));
    if (isStored) {
      const message = `Discarded ${pluralize(calls.length, 'call')}`;
      showToast({ message, action: { label: 'Undo', onPress: restoreCalls } });
    }
    return isStored;
  };
}
