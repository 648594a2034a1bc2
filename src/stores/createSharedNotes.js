import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { findQueuedNotes } from '../utils/notes';
import { setDraft } from './createDraftStore';

/** The server accepts 150 messages in 5 seconds. */
const SEND_INTERVAL_MS = 50;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 3000;

const EMPTY_ENTRY = { text: '', notesVersion: null, editedText: null, subject: '' };

/**
 * The client side of the shared notes of a campaign; see "Shared notes" in docs/api.md. `store` has an entry for
 * each attempt id:
 *
 * - `text`, `notesVersion`: the server's latest. `notesVersion` is null until the attempt is known to exist.
 * - `editedText`: the user's unacknowledged text, or null. It is persisted, and moves to the write queue after
 *   `ACKNOWLEDGEMENT_TIMEOUT_MS`.
 */
export function createSharedNotes({ campaignId, workspace: { draftStore, liveChannel, writeQueue } }) {
  const draftKey = `shared-notes:${campaignId}`;
  const store = createStore(() => draftStore.getState().drafts[draftKey] ?? {});
  /** The latest unanswered message by attempt id. */
  const sentMessages = new Map();
  let clientSequence = 0;
  let retainedAttemptId = null;
  let isQueueing = false;
  let sendTimer = null;
  let queueTimer;

  const getEntry = (attemptId) => store.getState()[attemptId] ?? EMPTY_ENTRY;
  const getWrites = () => writeQueue.store.getState().writes;
  const isPersisted = (attemptId) =>
    attemptId === retainedAttemptId || getEntry(attemptId).editedText !== null;
  const listSendableEntries = () =>
    Object.entries(store.getState()).filter(
      ([, { editedText, notesVersion }]) => editedText !== null && notesVersion !== null,
    );

  function persistEntries() {
    const entries = Object.entries(store.getState()).filter(([attemptId]) => isPersisted(attemptId));
    setDraft(draftStore, draftKey, entries.length > 0 ? Object.fromEntries(entries) : undefined);
  }

  function updateEntry(attemptId, changes) {
    const wasPersisted = isPersisted(attemptId);
    store.setState({ [attemptId]: { ...getEntry(attemptId), ...changes } });
    if (wasPersisted || isPersisted(attemptId)) persistEntries();
  }

  /** Removes the edit of `attemptId`, unless the user has changed it since it was `text`. */
  function clearEdit(attemptId, text) {
    if (getEntry(attemptId).editedText !== text) return;
    sentMessages.delete(attemptId);
    updateEntry(attemptId, { editedText: null });
  }

  function sendEdits() {
    if (sendTimer !== null || isQueueing) return;
    for (const [attemptId, { editedText: text }] of listSendableEntries()) {
      // An older text in the queue would arrive later and replace this one.
      const isQueued = findQueuedNotes(getWrites(), attemptId) !== undefined;
      if (isQueued || sentMessages.get(attemptId)?.text === text) continue;
      clientSequence += 1;
      sentMessages.set(attemptId, { text, clientSequence });
      sendTimer ??= setTimeout(endSendInterval, SEND_INTERVAL_MS);
      liveChannel.sendMessage({ type: 'notes', attemptId, text, clientSequence });
    }
  }

  function endSendInterval() {
    sendTimer = null;
    sendEdits();
  }

  async function queueEdit(attemptId, { editedText: text, subject }) {
    const replacedWrites = getWrites().filter(
      ({ type, payload }) => type === 'saveNotes' && payload.attemptId === attemptId,
    );
    const payload = { attemptId, text, clientId: randomUUID() };
    await writeQueue.enqueue([{ type: 'saveNotes', campaignId, subject, payload }]);
    clearEdit(attemptId, text);
    for (const { id } of replacedWrites) await writeQueue.discard(id);
  }

  async function queueEdits() {
    isQueueing = true;
    // After a storage failure the edit stays in `store`, and is sent after a reconnect or with the result.
    await Promise.allSettled(listSendableEntries().map(([attemptId, entry]) => queueEdit(attemptId, entry)));
    isQueueing = false;
    sendEdits();
  }

  function deliverEdits() {
    clearTimeout(queueTimer);
    queueTimer = setTimeout(queueEdits, ACKNOWLEDGEMENT_TIMEOUT_MS);
    sendEdits();
  }

  function applyServerNotes({ attemptId, text, notesVersion }) {
    const { notesVersion: knownVersion, editedText } = getEntry(attemptId);
    if (knownVersion !== null && notesVersion <= knownVersion) return;
    updateEntry(attemptId, { text, notesVersion });
    if (knownVersion === null && editedText !== null) deliverEdits();
  }

  function applyAttempt({ id: attemptId, notes: text, notesVersion }) {
    applyServerNotes({ attemptId, text, notesVersion });
  }

  function handleSaved({ attemptId, clientSequence: savedSequence, notesVersion }) {
    const message = sentMessages.get(attemptId);
    if (message?.clientSequence !== savedSequence) return;
    applyServerNotes({ attemptId, text: message.text, notesVersion });
    clearEdit(attemptId, message.text);
  }

  // `notes.rejected` needs no case: an edit that is not acknowledged goes to the write queue.
  function handleEvent(event) {
    if (event.type === 'notes.changed') applyServerNotes(event);
    if (event.type === 'notes.saved') handleSaved(event);
    if (event.type === 'subscribed') {
      sentMessages.clear();
      sendEdits();
    }
  }

  function handleQueueChange({ lastAccepted }, previousState) {
    if (lastAccepted !== previousState.lastAccepted) {
      const { write, response } = lastAccepted;
      if (write.type === 'saveNotes') applyServerNotes(response);
      if (write.type === 'saveResult') applyAttempt(response.attempt);
    }
    sendEdits();
  }

  return {
    store,
    applyAttempt,
    clearEdit,
    getEditedText: (attemptId) => getEntry(attemptId).editedText,

    /** Returns the text that the user sees. */
    getText(attemptId) {
      const { editedText, text } = getEntry(attemptId);
      return editedText ?? findQueuedNotes(getWrites(), attemptId) ?? text;
    },

    /** `subject` names the notes in the list of unsent changes. */
    editText(attemptId, text, subject) {
      updateEntry(attemptId, { editedText: text, subject });
      deliverEdits();
    },

    /** Also persists the server's text of `attemptId` (null for none), so that an offline launch shows it. */
    retainAttempt(attemptId) {
      retainedAttemptId = attemptId;
      persistEntries();
    },

    /** Calls `listener` when the result of `getText` may have changed. Returns a function that unsubscribes. */
    subscribe(listener) {
      const unsubscribeFunctions = [store.subscribe(listener), writeQueue.store.subscribe(listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },

    /** Returns a function that stops sending and receiving. */
    start() {
      const unsubscribeFunctions = [
        liveChannel.subscribe(handleEvent),
        writeQueue.store.subscribe(handleQueueChange),
      ];
      deliverEdits();
      return () => {
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        clearTimeout(queueTimer);
        clearTimeout(sendTimer);
        sendTimer = null;
      };
    },
  };
}
