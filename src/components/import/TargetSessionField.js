import { useState } from 'react';
import { useCampaign } from '../../contexts/CampaignContext';
import { useSessionById } from '../../hooks/useSessions';
import { formatDayAndTime } from '../../utils/dates';
import { Icon } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SessionPickerSheet } from '../sessions/SessionPickerSheet';

const NO_SESSION_TEXTS = { title: 'No session', subtitle: 'Call them right away, or plan a session later' };

/** Edits `sessionId`, the session that receives the imported calls, or null. */
export function TargetSessionField({ sessionId, onChange }) {
  const { timeZone } = useCampaign();
  const { data: session } = useSessionById(sessionId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sessionTexts = {
    title: session?.title ?? 'Selected session',
    subtitle: session && formatDayAndTime(session.startAt, timeZone),
  };

  return (
    <>
      <ListGroup>
        <ListRow
          {...(sessionId ? sessionTexts : NO_SESSION_TEXTS)}
          leading={<IconBox icon={sessionId ? 'calendar' : 'file-tray'} />}
          trailing={<Icon name="chevron-expand" size={18} color="textSecondary" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <SessionPickerSheet
          title="Add the calls to"
          selectedSessionId={sessionId}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
