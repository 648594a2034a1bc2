import { useCampaign } from '../../contexts/CampaignContext';
import { useNoteHistory } from '../../hooks/useSharedNotes';
import { formatTime } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';

function Snapshots({ snapshots, onRestore }) {
  const { timeZone } = useCampaign();
  if (snapshots.length === 0) {
    return (
      <EmptyState
        icon="time"
        title="Nothing was replaced"
        message="If a teammate types over someone's notes, the earlier text is kept here."
      />
    );
  }
  return (
    <>
      <AppText color="textSecondary">Text that a teammate typed over, newest first.</AppText>
      {snapshots.map(({ id, text, authorName, replacedAt }) => (
        <Card key={id} title={`${authorName ?? 'Former teammate'} · ${formatTime(replacedAt, timeZone)}`}>
          <AppText selectable>{text}</AppText>
          <Button
            label="Add back to notes"
            icon="arrow-undo"
            variant="secondary"
            isCompact
            onPress={() => onRestore(text)}
          />
        </Card>
      ))}
    </>
  );
}

export function NoteHistorySheet({ attemptId, onRestore, onClose }) {
  const query = useNoteHistory(attemptId);
  return (
    <BottomSheet title="Note history" onClose={onClose}>
      <QueryView query={query}>
        {(snapshots) => <Snapshots snapshots={snapshots} onRestore={onRestore} />}
      </QueryView>
    </BottomSheet>
  );
}
