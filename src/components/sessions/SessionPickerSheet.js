import { useCampaign } from '../../contexts/CampaignContext';
import { useOpenSessions } from '../../hooks/useSessions';
import { formatDayAndTime } from '../../utils/dates';
import { pluralize } from '../../utils/numbers';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { IconBox } from '../common/IconBox';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';

function describeSession(session, campaign) {
  const principalName = campaign.role !== 'principal' && session.principalName;
  const parts = [
    formatDayAndTime(session.startAt, campaign.timeZone),
    principalName,
    pluralize(session.callCount, 'call'),
  ];
  return parts.filter(Boolean).join(' · ');
}

/**
 * Lets the user choose an open session, or none: `onSelect(sessionId | null)`. The option whose id is
 * `excludedSessionId` is left out, and the one whose id is `selectedSessionId` is checked.
 * With `onCreate`, the sheet also offers a new session.
 */
export function SessionPickerSheet({
  title,
  selectedSessionId,
  excludedSessionId,
  onSelect,
  onCreate,
  onClose,
}) {
  const campaign = useCampaign();
  const sessionsQuery = useOpenSessions();

  function renderOption({ id, icon, tone, ...texts }) {
    if (id === excludedSessionId) return null;
    return (
      <ListRow
        key={id ?? 'none'}
        {...texts}
        leading={<IconBox icon={icon} tone={tone} />}
        isSelected={selectedSessionId === undefined ? undefined : id === selectedSessionId}
        onPress={() => {
          onClose();
          onSelect(id);
        }}
      />
    );
  }

  function handleCreate() {
    onClose();
    onCreate();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <QueryView query={sessionsQuery}>
        {(sessions) => (
          <ListGroup>
            {sessions.map((session) =>
              renderOption({
                id: session.id,
                icon: 'calendar',
                title: session.title,
                subtitle: describeSession(session, campaign),
              }),
            )}
            {renderOption({
              id: null,
              icon: 'file-tray',
              tone: 'neutral',
              title: 'No session',
              subtitle: 'Keep for later',
            })}
          </ListGroup>
        )}
      </QueryView>
      {onCreate && <Button label="New session" icon="add" variant="secondary" onPress={handleCreate} />}
    </BottomSheet>
  );
}
