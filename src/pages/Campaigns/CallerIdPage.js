import { useState } from 'react';
import { CallerIdCodeStep } from '../../components/campaigns/CallerIdCodeStep';
import { CallerIdNumberStep } from '../../components/campaigns/CallerIdNumberStep';
import { UnverifiedStep, VerifiedStep } from '../../components/campaigns/CallerIdStatusSteps';
import { SetupPage } from '../../components/campaigns/SetupPage';
import { EmptyState } from '../../components/common/EmptyState';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useCallerIdRequests } from '../../hooks/useCampaignRequests';
import { useCampaigns, useCapabilities } from '../../hooks/useCampaigns';
import { useOpenCampaign } from '../../hooks/useOpenCampaign';
import { describeError } from '../../utils/errorMessages';
import { formatPhone } from '../../utils/phones';

/** Route parameters: `{ campaignId }`, which need not be the selected campaign. */
export function CallerIdPage({ route }) {
  const { campaignId } = route.params;
  const { haptics } = useAdapters();
  const campaign = useCampaigns().data.find(({ id }) => id === campaignId);
  const hasTelephony = useCapabilities().data?.hasTelephony ?? true;
  const { requestCodeCall, confirmCode } = useCallerIdRequests(campaignId);
  const openCampaign = useOpenCampaign();
  const [isChangingNumber, setIsChangingNumber] = useState(false);
  // Differs from the campaign's number while a verified one is being replaced.
  const [calledE164, setCalledE164] = useState(null);

  const finish = () => openCampaign(campaignId);
  const exitProps = { onChangeNumber: () => setIsChangingNumber(true), onFinish: finish };

  async function callNumber(e164) {
    await requestCodeCall(e164);
    setCalledE164(e164);
    setIsChangingNumber(false);
  }

  async function verifyNumber(code) {
    await confirmCode(code);
    haptics.playSuccess();
    setCalledE164(null);
  }

  if (!campaign) {
    return (
      <SetupPage title="Caller ID">
        <EmptyState icon="flag" title="Campaign not found" message={describeError({ code: 'not_found' })} />
      </SetupPage>
    );
  }
  if (!hasTelephony) {
    return (
      <SetupPage title="Caller ID">
        <EmptyState
          icon="phone-portrait"
          title="Nothing to verify"
          message="Your calls go through your phone's own dialer, so donors see its number."
          action={{ label: 'Continue', onPress: finish }}
        />
      </SetupPage>
    );
  }
  if (isChangingNumber) {
    return (
      <CallerIdNumberStep campaign={campaign} onCall={callNumber} onBack={() => setIsChangingNumber(false)} />
    );
  }
  if (calledE164) {
    return (
      <CallerIdCodeStep
        phoneText={formatPhone({ e164: calledE164 }, campaign.country)}
        onConfirm={verifyNumber}
        onCallAgain={() => callNumber(calledE164)}
        {...exitProps}
      />
    );
  }
  if (campaign.callerIdVerified) return <VerifiedStep campaign={campaign} {...exitProps} />;
  return <UnverifiedStep campaign={campaign} onCall={callNumber} {...exitProps} />;
}
