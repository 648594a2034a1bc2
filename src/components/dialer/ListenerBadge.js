import { useState } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLiveStyles } from '../../styles/liveStyles';
import { describeError } from '../../utils/errorMessages';
import { getFirstName } from '../../utils/names';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';

function ListenerSheet({ listeners, hasAudio, onRemove, onClose }) {
  const user = useCurrentUser();
  const [error, setError] = useState(null);

  function removeListener(userId) {
    setError(null);
    onRemove(userId).catch(setError);
  }

  return (
    <BottomSheet title={hasAudio ? 'Listening in' : 'Taking notes'} onClose={onClose}>
      <AppText color="textSecondary">
        {hasAudio ? 'Listeners are muted, and calls are never recorded.' : "They can't hear this call."}
        {onRemove && " Someone you remove can't rejoin this call."}
      </AppText>
      {error && <Notice tone="danger" message={describeError(error)} />}
      <ListGroup>
        {listeners.map(({ userId, displayName }) => (
          <ListRow
            key={userId}
            title={displayName}
            subtitle={userId === user.id ? 'You' : undefined}
            leading={<Avatar name={displayName} tone="success" />}
            trailing={
              onRemove && (
                <Button
                  label="Remove"
                  aria-label={`Remove ${displayName}`}
                  variant="plainDanger"
                  isCompact
                  onPress={() => removeListener(userId)}
                />
              )
            }
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

/** Counts the non-empty `listeners` and opens their names. The caller passes `onRemove(userId)`, which may reject. */
export function ListenerBadge({ listeners, hasAudio, onRemove }) {
  const styles = useLiveStyles();
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const [{ userId, displayName }] = listeners;
  const countText = `${listeners.length} ${hasAudio ? 'listening' : 'taking notes'}`;
  const isNamed = listeners.length === 1 && userId !== user.id;
  const label = isNamed ? `${countText} · ${getFirstName(displayName)}` : countText;
  return (
    <>
      <Touchable
        aria-label={label}
        aria-live="polite"
        onPress={() => setIsOpen(true)}
        style={styles.badgeButton}
      >
        <Badge tone="success" icon={hasAudio ? 'headset' : 'create'} label={label} />
      </Touchable>
      {isOpen && (
        <ListenerSheet
          listeners={listeners}
          hasAudio={hasAudio}
          onRemove={onRemove}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
