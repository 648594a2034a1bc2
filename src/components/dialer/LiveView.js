import { useCallController } from '../../contexts/CallControllerContext';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useDraft } from '../../hooks/useDraft';
import { requestConfirmation } from '../../stores/feedbackStore';
import { getResultDraftKey, selectPhone } from '../../utils/activeCall';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { NotesCard } from '../result/NotesCard';
import { CallBriefing } from './CallBriefing';
import { CallControls } from './CallControls';
import { CallStatus } from './CallStatus';
import { ContactHeading } from './ContactHeading';
import { OwnNumberNotice } from './OwnNumberNotice';
import { TapGuard } from './TapGuard';

/** Edits the notes of the Result form's draft. */
function LiveNotes({ attemptId }) {
  const [edits, saveEdits] = useDraft(getResultDraftKey(attemptId));
  return (
    <NotesCard isExpanded value={edits?.notes ?? ''} onChange={(notes) => saveEdits({ ...edits, notes })} />
  );
}

/** The Dialer while a call connects, rings or is connected. */
export function LiveView({ activeCall, call, title }) {
  const { hangUp } = useCallController();
  const { contact } = call;
  const isDeviceCall = activeCall.channel === 'device';

  useBackInterceptor(true, async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'call',
      title: isDeviceCall ? 'Finished with this call?' : 'End this call?',
      message: `You're on a call with ${contact.firstName}. Your notes are kept for the result.`,
      confirmLabel: isDeviceCall ? 'Log result' : 'End call',
      cancelLabel: 'Stay on the call',
      isDestructive: !isDeviceCall,
    });
    if (isConfirmed) hangUp();
  });

  return (
    <Page
      title={title}
      footer={
        <TapGuard>
          {isDeviceCall ? (
            <Button label="Log result" trailingIcon="arrow-forward" onPress={hangUp} />
          ) : (
            <CallControls />
          )}
        </TapGuard>
      }
    >
      <ContactHeading
        contact={contact}
        details={[selectPhone(contact, activeCall.e164).label, contact.employer]}
      >
        <CallStatus activeCall={activeCall} />
      </ContactHeading>
      {isDeviceCall && <OwnNumberNotice />}
      {activeCall.isMachineDetected && (
        <Notice
          tone="warning"
          icon="recording-outline"
          title="Sounds like voicemail"
          message="Leave your message after the beep, then tap End."
        />
      )}
      <CallBriefing call={call} />
      <LiveNotes attemptId={activeCall.attemptId} />
    </Page>
  );
}
