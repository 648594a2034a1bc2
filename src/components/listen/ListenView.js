import { useNavigation } from '@react-navigation/native';
import { useCall } from '../../hooks/useCalls';
import { useNotesTarget } from '../../hooks/useNotesTarget';
import { getCallerFirstName } from '../../utils/listening';
import { getFirstName, getFullName } from '../../utils/names';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { CallBriefing } from '../dialer/CallBriefing';
import { CallStatus } from '../dialer/CallStatus';
import { ContactHeading } from '../dialer/ContactHeading';
import { ListenerBadge } from '../dialer/ListenerBadge';
import { SharedNotesCard } from '../notes/SharedNotesCard';
import { ListenControls } from './ListenControls';
import { ListenNotice } from './ListenNotice';
import { PreviousCallRow } from './PreviousCallRow';

/** Shown while the call loads, and for a call that was deleted. */
const UNKNOWN_CONTACT = { firstName: 'Live', lastName: 'call' };

function getTitle({ status, attempt }) {
  if (status === 'joining') return 'Joining…';
  if (status !== 'joined') return 'Listen in';
  return attempt.channel === 'device' ? 'Notes only' : "You're muted";
}

/** The Listen page once `listening.attempt` is loaded. It stays mounted from one call to the next. */
export function ListenView({ listening }) {
  const navigation = useNavigation();
  const { attempt, previousAttempt, status } = listening;
  const { data: call } = useCall(attempt);
  const hasEnded = status === 'call_ended';
  const contact = call?.contact ?? UNKNOWN_CONTACT;
  const notes = useNotesTarget({ attemptId: attempt.id, contactName: getFullName(contact) });
  const openResult = ({ id: attemptId }) => navigation.navigate('ListenerResult', { attemptId });

  return (
    <Page
      title={getTitle(listening)}
      leading="minimize"
      actions={
        attempt.listeners.length > 0 && (
          <ListenerBadge listeners={attempt.listeners} hasAudio={attempt.channel !== 'device'} />
        )
      }
      footer={<ListenControls listening={listening} onOpenResult={() => openResult(attempt)} />}
    >
      <ContactHeading contact={contact} details={[`With ${getCallerFirstName(attempt)}`, contact.employer]}>
        <CallStatus
          activeCall={{ ...attempt, phase: hasEnded ? 'ended' : attempt.state }}
          deviceLabel="On a call"
        />
      </ContactHeading>
      <ListenNotice listening={listening} />
      {call && !hasEnded && <CallBriefing call={call} />}
      {notes.isHeld && (
        <Notice
          tone="warning"
          icon="create"
          message={`You're still writing about ${notes.target.contactName}.`}
          action={{ label: `Switch to ${contact.firstName}'s notes`, onPress: notes.releaseTarget }}
        />
      )}
      <SharedNotesCard
        {...notes.target}
        title={notes.isHeld ? `Notes on ${getFirstName(notes.target.contactName)}` : undefined}
        isExpanded
        onEdit={notes.markTyping}
      />
      {previousAttempt && (
        <PreviousCallRow attempt={previousAttempt} onPress={() => openResult(previousAttempt)} />
      )}
    </Page>
  );
}
