import { fireEvent, screen } from '@testing-library/react-native';
import { FakeApiError } from '../../dev/api.fake';
import { buildCall, buildSession } from '../../dev/records.fake';
import openApiDocument from '../../server/openapi.json';
import { IMPORT_FIELD_LABELS } from '../../src/utils/importFields';
import { buildBatch, chooseFile, createImportApi, getLastForm } from './support';

describe('columns', () => {
  it('has a label for every field of the API', () => {
    expect(Object.keys(IMPORT_FIELD_LABELS).sort()).toEqual(
      [...openApiDocument.components.schemas.ImportField.enum].sort(),
    );
  });

  it('previews a row as the person it becomes', async () => {
    await chooseFile(createImportApi());

    expect(await screen.findByText('(312) 555-0142')).toBeOnTheScreen();
  });

  it('repeats the dry run with a changed mapping', async () => {
    const api = createImportApi();
    const { user, pressButton } = await chooseFile(api);
    await pressButton("Target: Don't import");
    await user.press(screen.getByRole('radio', { name: 'Ask' }));

    expect(getLastForm(api)).toMatchObject({ dryRun: 'true', mapping: '["fullName","phone","ask"]' });
  });

  it('blocks Continue and names the required fields without a column', async () => {
    await chooseFile(createImportApi({ missingFields: ['firstName', 'lastName', 'phone'] }));

    expect(await screen.findByText('Choose a column for first name, last name and phone.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('finds a column of a wide export by its header', async () => {
    const columns = Array.from({ length: 300 }, (_, index) => ({
      index,
      header: `Answer ${index}`,
      field: null,
    }));
    const previewRows = [{ ...buildBatch().previewRows[0], cells: columns.map(() => 'yes') }];
    await chooseFile(createImportApi({ columns, previewRows }));
    fireEvent.changeText(await screen.findByLabelText('Find a column'), 'answer 287');

    expect(screen.getByRole('button', { name: /^Answer/ })).toHaveAccessibleName("Answer 287: Don't import");
  });
});

describe('review', () => {
  const nameConflicts = [2, 3].map((row) => ({
    row,
    name: 'Samuel Okafor',
    e164: '+13125550142',
    existingName: 'Miriam Okafor',
    existingRow: null,
    resolution: 'update',
  }));

  it('goes back to the columns', async () => {
    const { pressButton } = await chooseFile(createImportApi());
    await pressButton('Continue');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Check the columns' })).toBeOnTheScreen();
  });

  it('imports with the choice for one name conflict', async () => {
    const api = createImportApi({ nameConflicts });
    const { user, pressButton } = await chooseFile(api);
    await pressButton('Continue');
    await user.press(screen.getAllByRole('radio', { name: 'Keep separate' })[1]);
    await pressButton('Import 1 row');

    expect(getLastForm(api)).toMatchObject({
      dryRun: 'false',
      conflictResolution: 'update',
      rowResolutions: '{"3":"separate"}',
    });
  });

  it('replaces the choices for single rows with a choice for all', async () => {
    const api = createImportApi({ nameConflicts });
    const { user, pressButton } = await chooseFile(api);
    await pressButton('Continue');
    await user.press(screen.getAllByRole('radio', { name: 'Update' })[0]);
    await user.press(screen.getByRole('radio', { name: 'Keep all separate' }));

    expect(getLastForm(api)).toMatchObject({ conflictResolution: 'separate', rowResolutions: '{}' });
  });

  it('imports into the chosen session', async () => {
    const session = buildSession({ title: 'Labor leaders' });
    const api = createImportApi({}, { sessions: [session] });
    const { user, pressButton } = await chooseFile(api);
    await pressButton('Continue');
    await pressButton(/No session/);
    await user.press(screen.getByRole('radio', { name: /Labor leaders/ }));
    await pressButton('Import 1 row');

    expect(getLastForm(api)).toMatchObject({ dryRun: 'false', sessionId: session.id });
  });

  describe('when the session is cancelled meanwhile', () => {
    /** Chooses a session that the server refuses in each request whose `dryRun` is `refusedDryRun`. */
    async function chooseCancelledSession(refusedDryRun) {
      const api = createImportApi({}, { sessions: [buildSession({ title: 'Labor leaders' })] });
      api.respondWith('createImport', () => {
        const { sessionId, dryRun } = getLastForm(api);
        if (sessionId && dryRun === refusedDryRun) throw new FakeApiError(409, 'session_cancelled');
        return buildBatch();
      });
      const { user, pressButton } = await chooseFile(api);
      await pressButton('Continue');
      await pressButton(/No session/);
      await user.press(screen.getByRole('radio', { name: /Labor leaders/ }));
      return { api, pressButton };
    }

    it('imports without the session that the dry run refused', async () => {
      const { api, pressButton } = await chooseCancelledSession('true');

      await pressButton('Import 1 row');

      expect(getLastForm(api).dryRun).toBe('false');
      expect(getLastForm(api)).not.toHaveProperty('sessionId');
    });

    it('returns to the review with a notice if the import is refused', async () => {
      const { pressButton } = await chooseCancelledSession('false');

      await pressButton('Import 1 row');

      expect(await screen.findByText('That session is no longer available')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Import 1 row' })).toBeEnabled();
    });
  });

  it('blocks an import in which every row has an error', async () => {
    const { pressButton } = await chooseFile(createImportApi({ rowsOk: 0, newCount: 0, skippedCount: 1 }));
    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });
});

describe('summary', () => {
  async function importFile(api) {
    const app = await chooseFile(api);
    await app.pressButton('Continue');
    await app.pressButton('Import 1 row');
    await screen.findByRole('heading', { name: '1 imported' });
    return app;
  }

  it('mounts only some of thousands of errors', async () => {
    const issue = { name: 'Guest', code: 'missing_value', field: 'phone', reason: 'No phone number.' };
    const errors = Array.from({ length: 4000 }, (_, index) => ({ ...issue, row: index + 3 }));
    const { pressButton } = await importFile(createImportApi({ errors, skippedCount: errors.length }));
    await pressButton('See all 4,000');

    expect(screen.getByText('Row 12')).toBeOnTheScreen();
    expect(screen.getAllByText('No phone number.').length).toBeLessThan(100);
  });

  it('starts calling the imported calls', async () => {
    const call = buildCall();
    const api = createImportApi({ callIds: [call.id] }, { calls: [call] });
    const { pressButton } = await importFile(api);
    await pressButton('Start calling');

    expect(api.getRequests('createSession')[0].body.callIds).toEqual([call.id]);
  });

  it("does not offer to start another principal's session", async () => {
    const session = buildSession({ principalId: '44444444-4444-4444-8444-444444444444' });
    await importFile(
      createImportApi({ sessionId: session.id, callIds: [buildCall().id] }, { sessions: [session] }),
    );

    expect(screen.getByRole('button', { name: 'View the list' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start calling' })).toBeNull();
  });
});
