import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { queryKeys } from '../api/queryKeys';
import { fetchNoteHistory } from '../api/services/attemptsApi';
import { useCallController } from '../contexts/CallControllerContext';
import { useCampaign } from '../contexts/CampaignContext';
import { useWorkspace } from '../contexts/WorkspaceContext';

const TYPING_TIMEOUT_MS = 3000;

/** Returns `[text, editText]` for the notes of `attemptId`. `contactName` names them while they are unsent. */
export function useSharedNotes(attemptId, contactName) {
  const { sharedNotes } = useCallController();
  const text = useSyncExternalStore(sharedNotes.subscribe, () => sharedNotes.getText(attemptId));
  return [text, (editedText) => sharedNotes.editText(attemptId, editedText, contactName)];
}

/** Returns the name of the other user who is typing in the notes of `attemptId`, or null. */
export function useTypistName(attemptId) {
  const { liveChannel } = useWorkspace();
  const [typingEvent, setTypingEvent] = useState(null);

  useEffect(
    () =>
      liveChannel.subscribe((event) => {
        if (event.type === 'typing' && event.attemptId === attemptId) setTypingEvent(event);
      }),
    [liveChannel, attemptId],
  );

  useEffect(() => {
    if (!typingEvent) return undefined;
    const timer = setTimeout(() => setTypingEvent(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typingEvent]);

  return typingEvent?.attemptId === attemptId ? typingEvent.displayName : null;
}

export function useNoteHistory(attemptId) {
  const { id: campaignId } = useCampaign();
  return useQuery({
    queryKey: queryKeys.noteHistory(campaignId, attemptId),
    queryFn: () => fetchNoteHistory(attemptId),
    gcTime: 0,
  });
}
