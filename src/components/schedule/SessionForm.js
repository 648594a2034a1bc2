import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useSessionForm } from '../../hooks/useSessionForm';
import { useIsOnline } from '../../stores/connectionStore';
import { Button } from '../common/Button';
import { FormFooterStatus } from '../common/FormFooterStatus';
import { Page } from '../common/Page';
import { CallPicker } from '../sessions/CallPicker';
import { SessionFields } from '../sessions/SessionFields';
import { SessionCallsField } from './SessionCallsField';

export const SESSION_FORM_LABELS = {
  new: { title: 'Schedule session', submitLabel: 'Create session' },
  edit: { title: 'Edit session', submitLabel: 'Save changes' },
  reschedule: { title: 'Reschedule', submitLabel: 'Save new time' },
  duplicate: { title: 'Duplicate session', submitLabel: 'Create copy' },
};

function CallPickerField({ control, onClose }) {
  const { field } = useController({ control, name: 'callIds' });
  return <CallPicker selectedIds={field.value} onChange={field.onChange} onClose={onClose} />;
}

/** A whole page. See `useSessionForm` for the props. */
export function SessionForm({ mode, session, getDefaultValues }) {
  const isOnline = useIsOnline();
  const [isPickingCalls, setIsPickingCalls] = useState(false);
  const { form, defaultValues, principals, submit, isSaving } = useSessionForm({
    mode,
    session,
    getDefaultValues,
  });
  const { title, submitLabel } = SESSION_FORM_LABELS[mode];
  const isCopy = mode === 'duplicate';

  if (isPickingCalls)
    return <CallPickerField control={form.control} onClose={() => setIsPickingCalls(false)} />;

  const footer = (
    <>
      <FormFooterStatus error={form.formState.errors.root} />
      <Button label={submitLabel} isDisabled={!isOnline} isLoading={isSaving} onPress={submit} />
    </>
  );
  return (
    <Page
      title={title}
      subtitle={mode === 'reschedule' ? session.title : undefined}
      leading="close"
      footer={footer}
    >
      <SessionFields
        control={form.control}
        mode={mode}
        editedSession={isCopy ? undefined : session}
        defaultValues={defaultValues}
        principals={principals}
      />
      {mode !== 'reschedule' && (
        <SessionCallsField
          control={form.control}
          listedCount={(isCopy ? session.callCount : session?.pendingCount) ?? 0}
          isCopy={isCopy}
          onPickCalls={defaultValues.callIds.length === 0 ? () => setIsPickingCalls(true) : undefined}
        />
      )}
    </Page>
  );
}
