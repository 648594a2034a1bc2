import { screen } from '@testing-library/react-native';
import { buildAttempt } from '../../dev/records.fake';
import {
  createSessionApi,
  getSavedResults,
  openResult,
  queryHeading,
  renderCallingApp,
  waitForStep,
} from './dialerSupport';

async function openIncomingCall(api) {
  const app = await renderCallingApp(api);
  await app.pressButton('Search contacts');
  app.enterText('Name, phone, email or employer', 'Miriam');
  await waitForStep();
  await waitForStep();
  await app.pressButton(/Miriam Okafor/);
  await app.pressButton(/Log a call that came in/);
  await app.selectOption('Pledged');
  return app;
}

it("logs a call that came in on the contact's open call", async () => {
  const { api, pressButton } = await openIncomingCall(createSessionApi());

  await pressButton('Save');

  expect(getSavedResults(api)).toMatchObject([{ callId: api.records.calls[0].id, pledgeCents: 350_000 }]);
  expect(queryHeading('Find someone')).toBeOnTheScreen();
});

it('creates a call for a contact who has no open one', async () => {
  const { api, selectOption, pressButton } = await openIncomingCall(
    createSessionApi({ call: { status: 'completed' } }),
  );
  await selectOption('$500');

  await pressButton('Save');

  const [{ body: newCall }] = api.getRequests('createCall');
  expect(getSavedResults(api)).toMatchObject([{ callId: newCall.id, pledgeCents: 50_000 }]);
});

it('asks before closing with unsaved input', async () => {
  const { pressButton } = await openIncomingCall(createSessionApi());

  await pressButton('Close');

  expect(queryHeading('Close without a result?')).toBeOnTheScreen();
});

it('corrects a saved result at the next revision, without resending its notes', async () => {
  const api = createSessionApi();
  const attempt = buildAttempt(api.records.calls[0], {
    outcome: 'no_answer',
    notes: 'Rang twice',
    revision: 2,
  });
  api.records.attempts.push(attempt);
  const { selectOption, pressButton } = await renderCallingApp(api);
  await pressButton(/Miriam Okafor/);
  await pressButton(/No answer/);
  await selectOption('Declined');

  await pressButton('Save');

  expect(api.getRequests('saveResult')).toMatchObject([
    { id: attempt.id, body: { outcome: 'declined', revision: 3 } },
  ]);
  expect(getSavedResults(api)[0]).not.toHaveProperty('notes');
});

it('resends an edited conflict above the saved revision, with its notes', async () => {
  const { api, enterText, pressButton } = await openResult('Pledged');
  const attempt = buildAttempt(api.records.calls[0], { outcome: 'declined', revision: 4 });
  api.fail('saveResult', 409, 'result_conflict', { details: { attempt } });
  enterText('Notes', 'Changed her mind');
  await pressButton('Save & next');
  api.recover('saveResult');
  await pressButton('1 result not saved');
  await pressButton('Edit');
  enterText('Pledge amount', '500');

  await pressButton('Save');

  expect(getSavedResults(api).at(-1)).toMatchObject({
    revision: 5,
    pledgeCents: 50_000,
    notes: 'Changed her mind',
  });
  expect(screen.queryByText('Not saved')).toBeNull();
});
