import { listNotes } from './service.js';

/**
 * Returns `forwardNotes(event)`, which sends the current text for a `notes.changed` event to the subscribers
 * of `listRecipients(event)`. One query at a time loads all waiting attempts, so versions never go backward.
 */
export function createNotesForwarder({ database, logger }, listRecipients) {
  let pendingEvents = new Map();
  let isLoading = false;

  function sendNotes(notes, event) {
    const { attemptId, authorId, authorName } = notes;
    const notesMessage = JSON.stringify({ type: 'notes.changed', ...notes });
    const typingMessage = JSON.stringify({
      type: 'typing',
      attemptId,
      userId: authorId,
      displayName: authorName,
    });
    const isTyping = event.typingUserId === authorId;
    for (const { socket, access } of listRecipients(event)) {
      socket.send(notesMessage);
      if (isTyping && access.user.id !== authorId) socket.send(typingMessage);
    }
  }

  async function sendPendingNotes() {
    isLoading = true;
    while (pendingEvents.size > 0) {
      const events = pendingEvents;
      pendingEvents = new Map();
      try {
        for (const notes of await listNotes(database, [...events.keys()]))
          sendNotes(notes, events.get(notes.attemptId));
      } catch (error) {
        logger.warn({ error }, 'forwarding notes failed');
      }
    }
    isLoading = false;
  }

  return function forwardNotes(event) {
    if (listRecipients(event).length === 0) return;
    pendingEvents.set(event.attemptId, event);
    if (!isLoading) sendPendingNotes();
  };
}
