import { useState } from 'react';
import { PhoneNumberStep } from '../../components/callSettings/PhoneNumberStep';
import { CallerIdCodeStep } from '../../components/campaigns/CallerIdCodeStep';
import { useCampaign } from '../../contexts/CampaignContext';
import { useUserPhoneActions } from '../../hooks/useUserPhone';
import { showToast } from '../../stores/feedbackStore';
import { formatPhone } from '../../utils/phones';

/** Verifies the user's own number with a code call, and selects "Ring my phone". No route parameters. */
export function VerifyPhonePage({ navigation }) {
  const { country } = useCampaign();
  const { requestCodeCall, confirmCode } = useUserPhoneActions();
  const [calledE164, setCalledE164] = useState(null);

  async function callNumber(e164) {
    await requestCodeCall(e164);
    setCalledE164(e164);
  }

  async function verifyNumber(code) {
    await confirmCode(code);
    showToast({ tone: 'success', message: 'Your number is verified' });
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!calledE164) return <PhoneNumberStep country={country} onCall={callNumber} />;
  return (
    <CallerIdCodeStep
      title="Ring my phone"
      phoneText={formatPhone({ e164: calledE164 }, country)}
      onConfirm={verifyNumber}
      onCallAgain={() => callNumber(calledE164)}
      onChangeNumber={() => setCalledE164(null)}
      onFinish={() => navigation.goBack()}
    />
  );
}
