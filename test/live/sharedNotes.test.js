import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { mapTextIndex } from '../../src/utils/notes';
import { getSavedResults, openConnectedCall, waitForStep } from '../dialer/dialerSupport';
import { advanceTime } from '../support/renderApp';
import { emitEvent, getNotes } from './liveSupport';

/** Longer than the time after which an unacknowledged edit moves to the write queue. */
const QUEUE_DELAY_MS = 4000;

function emitNotes(api, text, notesVersion) {
  return emitEvent(api, { type: 'notes.changed', attemptId: api.records.attempts[0].id, text, notesVersion });
}

async function saveDeclined({ pressButton, selectOption }) {
  await pressButton('End call');
  await selectOption('Declined');
  await pressButton('Save & next');
}

it('sends the first keystroke without delay', async () => {
  const { api, enterText } = await openConnectedCall();

  enterText('Notes', 'C');

  expect(api.records.attempts[0].notes).toBe('C');
});

it('sends a burst of keystrokes as its first and last text', async () => {
  const { api, enterText } = await openConnectedCall();

  for (const text of ['C', 'Ca', 'Can', 'Can do']) enterText('Notes', text);
  await waitForStep();

  expect(api.records.attempts[0]).toMatchObject({ notes: 'Can do', notesVersion: 2 });
});

it('ignores a text with a lower version', async () => {
  const { api } = await openConnectedCall();
  await emitNotes(api, 'Newer', 5);

  await emitNotes(api, 'Older', 4);

  expect(getNotes()).toHaveDisplayValue('Newer');
});

it('keeps the local text while it is unacknowledged', async () => {
  const { api, enterText } = await openConnectedCall();
  api.setOffline(true);
  enterText('Notes', 'Mine');

  await emitNotes(api, 'Theirs', 5);

  expect(getNotes()).toHaveDisplayValue('Mine');
});

it('sends an unacknowledged edit again after a reconnect', async () => {
  const { api, enterText, setOnline } = await openConnectedCall();
  await setOnline(false);
  enterText('Notes', 'In a tunnel');

  await setOnline(true);
  await waitForStep();

  expect(api.records.attempts[0].notes).toBe('In a tunnel');
});

it('fetches the text that was missed while disconnected', async () => {
  const { api } = await openConnectedCall();
  Object.assign(api.records.attempts[0], { notes: 'Missed', notesVersion: 3 });

  await emitEvent(api, { type: 'subscribed' });

  expect(getNotes()).toHaveDisplayValue('Missed');
});

it('uploads only the last of several offline edits, after a kill', async () => {
  const { api, enterText, setOnline, restartApp } = await openConnectedCall();
  await setOnline(false);
  for (const text of ['First', 'First and second']) {
    enterText('Notes', text);
    await advanceTime(QUEUE_DELAY_MS);
  }
  await restartApp();

  await setOnline(true);
  await waitForStep();

  expect(api.getRequests('uploadNotes')).toMatchObject([{ body: { text: 'First and second' } }]);
  expect(getNotes()).toHaveDisplayValue('First and second');
});

it('sends a newer edit only after the queued one', async () => {
  const { api, enterText, setOnline } = await openConnectedCall();
  await setOnline(false);
  enterText('Notes', 'Older');
  await advanceTime(QUEUE_DELAY_MS);
  api.delay('uploadNotes', 1000);
  await setOnline(true);

  enterText('Notes', 'Newer');
  await advanceTime(2000);

  expect(api.records.attempts[0].notes).toBe('Newer');
});

it('omits acknowledged notes from the result', async () => {
  const app = await openConnectedCall();
  app.enterText('Notes', 'Not now');

  await saveDeclined(app);

  expect(getSavedResults(app.api)[0]).not.toHaveProperty('notes');
});

it('sends unacknowledged notes with the result', async () => {
  const app = await openConnectedCall();
  await app.setOnline(false);
  app.enterText('Notes', 'Not now');

  await saveDeclined(app);
  await app.setOnline(true);
  await waitForStep();

  expect(getSavedResults(app.api)).toMatchObject([{ notes: 'Not now' }]);
});

it('names the typist until they pause', async () => {
  const { api } = await openConnectedCall();
  await emitEvent(api, { type: 'typing', attemptId: api.records.attempts[0].id, displayName: 'Jordan Lee' });
  expect(screen.getByText('Jordan is typing…')).toBeOnTheScreen();

  await advanceTime(3000);

  expect(screen.queryByText('Jordan is typing…')).toBeNull();
});

it('adds a replaced text back below the current notes', async () => {
  const { api, pressButton } = await openConnectedCall();
  const snapshot = {
    id: randomUUID(),
    text: 'Replaced',
    notesVersion: 1,
    authorId: null,
    authorName: 'Jordan Lee',
  };
  api.respondWith('listNoteHistory', () => ({
    items: [{ ...snapshot, replacedAt: new Date().toISOString() }],
    nextCursor: null,
  }));
  await emitNotes(api, 'Current', 1);
  api.records.attempts[0].notesVersion = 1;
  await pressButton('Note history');

  await pressButton('Add back to notes');

  expect(getNotes()).toHaveDisplayValue('Current\nReplaced');
});

it.each([
  ['text is added after it', 5, 'Lunch Feb 9', 5],
  ['text is added before it', 5, 'Warm. Lunch Feb', 11],
  ['text is removed before it', 9, 'Feb', 3],
  ['the text around it is removed', 5, '', 0],
])('maps the cursor when %s', (description, index, nextText, expectedIndex) => {
  expect(mapTextIndex(index, 'Lunch Feb', nextText)).toBe(expectedIndex);
});
