import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { FormFooterStatus } from '../../components/common/FormFooterStatus';
import { Icon } from '../../components/common/Icon';
import { IconBox } from '../../components/common/IconBox';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Page } from '../../components/common/Page';
import { CallPicker } from '../../components/sessions/CallPicker';
import { SessionFields } from '../../components/sessions/SessionFields';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNewSessionForm } from '../../hooks/useNewSessionForm';
import { useIsOnline } from '../../stores/connectionStore';
import { pluralize } from '../../utils/numbers';

/** Route parameters: `{ callIds? }`. Without `callIds`, the user chooses among the unassigned calls. */
export function NewSessionPage({ route }) {
  const givenCallIds = route.params?.callIds ?? [];
  const isOnline = useIsOnline();
  const [isPickingCalls, setIsPickingCalls] = useState(false);
  const { form, principals, submit, isSaving } = useNewSessionForm(givenCallIds);
  const { isDirty, errors } = form.formState;
  const { value: callIds, onChange: setCallIds } = useController({
    control: form.control,
    name: 'callIds',
  }).field;
  useDiscardGuard(isDirty, { title: 'Discard this session?', message: "It hasn't been created yet." });

  if (isPickingCalls) {
    return (
      <CallPicker selectedIds={callIds} onChange={setCallIds} onClose={() => setIsPickingCalls(false)} />
    );
  }

  const canPickCalls = givenCallIds.length === 0;
  const footer = (
    <>
      <FormFooterStatus error={errors.root} />
      <Button label="Create session" isDisabled={!isOnline} isLoading={isSaving} onPress={submit} />
    </>
  );
  return (
    <Page title="New session" leading="close" footer={footer}>
      <SessionFields control={form.control} principals={principals} />
      <ListGroup>
        <ListRow
          title={callIds.length > 0 ? `${pluralize(callIds.length, 'call')} attached` : 'Attach calls'}
          subtitle={
            canPickCalls ? 'Choose from the unassigned calls' : 'Moved here when you create the session'
          }
          leading={<IconBox icon="people" tone={callIds.length > 0 ? 'success' : 'accent'} />}
          trailing={canPickCalls && <Icon name="chevron-forward" size={18} color="textSecondary" />}
          onPress={canPickCalls ? () => setIsPickingCalls(true) : undefined}
        />
      </ListGroup>
      <FieldError message={errors.callIds?.message} />
    </Page>
  );
}
