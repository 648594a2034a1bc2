import { useCallController } from '../../contexts/CallControllerContext';
import { useCampaign } from '../../contexts/CampaignContext';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useResultForm } from '../../hooks/useResultForm';
import { requestConfirmation } from '../../stores/feedbackStore';
import { getNextPhone, getResultDraftKey, selectPhone } from '../../utils/activeCall';
import { formatMoney } from '../../utils/money';
import { getFullName } from '../../utils/names';
import { formatPhone } from '../../utils/phones';
import { canTryNextPhone } from '../../utils/resultForm';
import { buildActiveCallTarget } from '../../utils/resultTargets';
import { ResultForm } from '../result/ResultForm';
import { DroppedNotice } from './DroppedNotice';
import { PendingHangUpNotice } from './PendingHangUpNotice';

function describeNextCall(call) {
  if (!call) return 'Next: session summary';
  const askText = call.askCents ? ` · ${formatMoney(call.askCents)}` : '';
  return `Next: ${getFullName(call.contact)}${askText}`;
}

/** The Result of the active call. It is rendered within the Dialer, so that saving needs no navigation. */
export function CallResultView({
  activeCall,
  isDoNotCall,
  isInSession,
  nextCall,
  onKeepCall,
  onDial,
  onDiscard,
}) {
  const { attemptId, call, channel, e164 } = activeCall;
  const { country } = useCampaign();
  const { closeAttempt, sharedNotes } = useCallController();
  const form = useResultForm(buildActiveCallTarget(activeCall), getResultDraftKey(attemptId));
  const nextPhone = canTryNextPhone(form.values.outcome) && getNextPhone(call.contact, e164);

  useBackInterceptor(true, async () => {
    const hasNothingToLose = channel === 'logged' && !form.isEdited;
    const options = {
      title: 'Close without a result?',
      message: `No result will be saved for this call with ${getFullName(call.contact)}.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    };
    if (hasNothingToLose || (await requestConfirmation(options))) await onDiscard(e164);
  });

  async function redial() {
    const options = {
      icon: 'call',
      title: 'Redial without saving?',
      message: "Your notes carry over. The result you entered doesn't.",
      confirmLabel: 'Redial anyway',
      cancelLabel: 'Keep editing',
    };
    if (form.isEdited && !(await requestConfirmation(options))) return;
    const notes = sharedNotes.getText(attemptId);
    if (await onDiscard(e164)) await onDial(call, selectPhone(call.contact, e164), notes);
  }

  function showNextPhone() {
    onKeepCall(call, nextPhone.e164);
    closeAttempt(attemptId, { isCallCompleted: false });
  }

  return (
    <ResultForm
      form={form}
      title="How did it go?"
      notice={
        <>
          <PendingHangUpNotice activeCall={activeCall} />
          <DroppedNotice activeCall={activeCall} isDoNotCall={isDoNotCall} onRedial={redial} />
        </>
      }
      caption={isInSession && describeNextCall(nextCall)}
      saveAction={{
        label: isInSession ? 'Save & next' : 'Save',
        trailingIcon: isInSession ? 'arrow-forward' : undefined,
        onSaved: () => closeAttempt(attemptId, { isCallCompleted: true }),
      }}
      secondarySaveAction={
        nextPhone && {
          label: `Save & try ${nextPhone.label} · ${formatPhone(nextPhone, country)}`,
          onSaved: showNextPhone,
        }
      }
    />
  );
}
