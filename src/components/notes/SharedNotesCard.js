import { useState } from 'react';
import { View } from 'react-native';
import limits from '../../api/generated/limits.json';
import { useSharedNotes, useTypistName } from '../../hooks/useSharedNotes';
import { useIsOnline } from '../../stores/connectionStore';
import { showToast } from '../../stores/feedbackStore';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useLiveStyles } from '../../styles/liveStyles';
import { getFirstName } from '../../utils/names';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { NotesCard } from '../result/NotesCard';
import { NoteHistorySheet } from './NoteHistorySheet';

function NotesStatus({ attemptId }) {
  const layoutStyles = useLayoutStyles();
  const isOnline = useIsOnline();
  const typistName = useTypistName(attemptId);
  if (isOnline && !typistName) return null;
  return (
    <AppText
      variant="caption"
      color={isOnline ? 'accent' : 'warning'}
      numberOfLines={1}
      style={layoutStyles.shrink}
    >
      {isOnline ? `${getFirstName(typistName)} is typing…` : 'Kept on this phone'}
    </AppText>
  );
}

/** The notes of `attemptId`, which everyone on the call edits. `onEdit()` is called for each of the user's edits. */
export function SharedNotesCard({ attemptId, contactName, title = 'Shared notes', isExpanded, onEdit }) {
  const styles = useLiveStyles();
  const [text, editText] = useSharedNotes(attemptId, contactName);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  function changeText(editedText) {
    editText(editedText);
    onEdit?.();
  }

  function restoreText(replacedText) {
    const restoredText = [text.trimEnd(), replacedText].filter(Boolean).join('\n');
    setIsHistoryOpen(false);
    if (restoredText.length <= limits.maxNotesLength) changeText(restoredText);
    else showToast({ tone: 'danger', message: 'The notes would be too long. Shorten them first.' });
  }

  const accessory = (
    <View style={styles.notesAccessory}>
      <NotesStatus attemptId={attemptId} />
      <View style={styles.historyButton}>
        <IconButton
          icon="time-outline"
          label="Note history"
          color="textSecondary"
          size={18}
          onPress={() => setIsHistoryOpen(true)}
        />
      </View>
    </View>
  );
  return (
    <>
      <NotesCard
        title={title}
        accessory={accessory}
        isExpanded={isExpanded}
        value={text}
        onChange={changeText}
      />
      {isHistoryOpen && (
        <NoteHistorySheet
          attemptId={attemptId}
          onRestore={restoreText}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </>
  );
}
