import { screen } from '@testing-library/react-native';
import { getEndedFields, openConnectedCall } from '../dialer/dialerSupport';

async function openEditedResult(outcomeLabel) {
  const app = await openConnectedCall();
  await app.updateAttempt(getEndedFields('contact_hangup'));
  await app.selectOption(outcomeLabel);
  return app;
}

describe("a teammate's result that replaces the caller's edits", () => {
  it('is named to the caller', async () => {
    const { updateAttempt } = await openEditedResult('Pledged');

    await updateAttempt({ outcome: 'pledged', pledgeCents: 50_000, isPaid: false });

    expect(screen.getByText('Your team saved the result for Miriam: Pledged $500')).toBeOnTheScreen();
  });

  it("keeps the caller's Do not call again", async () => {
    const { api, turnOnSwitch, updateAttempt } = await openEditedResult('Declined');
    turnOnSwitch('Do not call again');

    await updateAttempt({ outcome: 'declined' });

    expect(api.getRequests('markDoNotCall')).toMatchObject([{ id: api.records.calls[0].contactId }]);
  });
});
