import { act, screen } from '@testing-library/react-native';
import { FakeApiError } from '../../dev/api.fake';
import { buildText } from '../../dev/textHandlers.fake';
import { getButton, queryHeading, waitForStep } from '../dialer/dialerSupport';
import { getBodies, openInbox, openThread } from './textSupport';

it('marks an opened thread read up to its latest text', async () => {
  const { api } = await openThread({ thread: { unreadCount: 1 } });

  expect(getBodies(api, 'markThreadRead')).toEqual([{ sequence: api.records.texts[0].sequence }]);
});

it('sends a filled-in template and empties the draft', async () => {
  const { api, selectOption, pressButton } = await openThread();

  await selectOption('Missed you');
  await pressButton('Send');

  expect(getBodies(api, 'sendThreadText')).toMatchObject([{ body: 'Sorry I missed you, Miriam.' }]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('names a merge field with no value and disables Send', async () => {
  const { selectOption } = await openThread();

  await selectOption('Thank you');

  expect(screen.getByText(/nothing to fill in for \{pledge\}/)).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();
});

it('keeps the draft after a failure and resends it with the same id', async () => {
  const { api, enterText, pressButton } = await openThread();
  api.fail('sendThreadText', 500, 'internal_error');

  enterText('Message', 'See you soon');
  await pressButton('Send');
  await pressButton('Send');

  const [firstBody, secondBody] = getBodies(api, 'sendThreadText');
  expect(secondBody).toEqual({ id: firstBody.id, body: 'See you soon' });
});

it('sends outside calling hours only after a confirmation', async () => {
  const { api, thread, enterText, pressButton } = await openThread();
  api.respondWith('sendThreadText', ({ body }) => {
    if (body.isOutsideHoursConfirmed) return buildText(thread);
    throw new FakeApiError(409, 'outside_calling_hours', { details: { timeZones: thread.timeZones } });
  });

  enterText('Message', 'See you soon');
  await pressButton('Send');
  expect(getBodies(api, 'sendThreadText')).toHaveLength(1);
  await pressButton('Text anyway');

  expect(getBodies(api, 'sendThreadText')[1].isOutsideHoursConfirmed).toBe(true);
});

it('disables Send with no connection', async () => {
  const { enterText, setOnline } = await openThread();

  enterText('Message', 'See you soon');
  await setOnline(false);

  expect(getButton('Send')).toBeDisabled();
});

it('retries a failed text', async () => {
  const text = { direction: 'out', status: 'failed', failureReason: 'rejected' };
  const { api, pressButton } = await openThread({ text });
  api.respondWith('retryText', () =>
    Object.assign(api.records.texts[0], { status: 'queued', failureReason: null }),
  );

  await pressButton('Retry this text');

  expect(screen.getByText(/Queued$/)).toBeOnTheScreen();
});

it('opts a thread out in one tap for staff', async () => {
  const { pressButton } = await openThread({ role: 'staff' });

  await pressButton('Opt out of calls and texts');

  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(getButton('Allow calls and texts')).toBeOnTheScreen();
});

it('offers staff no way to lift a STOP', async () => {
  await openThread({ role: 'staff', thread: { optOutSources: ['stop'] } });

  expect(screen.getByText(/Miriam asked to stop/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Allow calls and texts' })).toBeNull();
});

it('opens the thread of a tapped push', async () => {
  const { adapters, api, thread } = await openInbox();

  await act(async () =>
    adapters.pushService.openNotification({
      data: { campaignId: api.records.campaigns[0].id, threadId: thread.id },
    }),
  );
  await waitForStep();

  expect(queryHeading('Miriam Okafor')).toBeOnTheScreen();
});

it('saves a new template with an inserted merge field', async () => {
  const { api, enterText, pressButton } = await openInbox({ role: 'staff' });
  await pressButton('Templates');
  await pressButton('New template');

  enterText('Name', 'Lunch');
  enterText('Message', 'Join us, ');
  await pressButton('+ First name');
  await pressButton('Save');

  expect(getBodies(api, 'saveTextTemplate')).toEqual([
    { name: 'Lunch', body: 'Join us, {first_name}', purpose: 'general' },
  ]);
});

it('deletes a template after a confirmation', async () => {
  const { api, pressButton } = await openInbox({ role: 'staff' });
  api.respondWith('deleteTextTemplate', () => void api.records.textTemplates.shift());
  await pressButton('Templates');
  await pressButton(/^Thank you/);

  await pressButton('Delete template');
  await pressButton('Delete');

  expect(queryHeading('Templates')).toBeOnTheScreen();
  expect(screen.queryByText('Thank you')).toBeNull();
});
