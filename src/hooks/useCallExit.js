import { useCallController } from '../contexts/CallControllerContext';
import { useCampaign } from '../contexts/CampaignContext';
import { useListenController } from '../contexts/ListenControllerContext';
import { requestConfirmation } from '../stores/feedbackStore';
import { isLive } from '../utils/activeCall';
import { useCampaignSelection } from './useCampaigns';

/**
 * For an action that leaves the campaign. `describeExit()` returns the sentence that warns of what would end, or
 * null if the user is on no call. `exitCall()` resolves once the server has been told, or could not be.
 */
export function useCallExit() {
  // Both are null while no campaign is selected.
  const callController = useCallController();
  const listenController = useListenController();

  function describeExit() {
    const activeCall = callController?.store.getState().activeCall;
    if (isLive(activeCall))
      return `This ends your call with ${activeCall.call.contact.firstName}. You can add its result when you're back.`;
    return listenController?.store.getState().listening ? "You'll stop listening in." : null;
  }

  const exitCall = () => Promise.all([callController?.hangUp(), listenController?.stopListening()]);
  return { describeExit, exitCall };
}

/** Returns a function that selects `campaignId`. During a call it asks first, and ends the call. */
export function useCampaignSwitch() {
  const selectedCampaign = useCampaign();
  const [, selectCampaign] = useCampaignSelection();
  const { describeExit, exitCall } = useCallExit();

  return async function switchCampaign(campaignId) {
    const message = campaignId === selectedCampaign?.id ? null : describeExit();
    if (message) {
      const options = { icon: 'call', title: 'Switch campaigns?', message, isDestructive: true };
      if (!(await requestConfirmation({ ...options, confirmLabel: 'Switch', cancelLabel: 'Stay' }))) return;
      exitCall();
    }
    selectCampaign(campaignId);
  };
}
