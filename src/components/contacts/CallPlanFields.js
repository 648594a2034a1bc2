import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useSessionById } from '../../hooks/useSessions';
import { formatDayAndTime } from '../../utils/dates';
import { getFieldRules } from '../../utils/forms';
import { PRIORITY_OPTIONS } from '../../utils/labels';
import { validateAmount } from '../../utils/money';
import { AppText } from '../common/AppText';
import { FormChipField } from '../common/FormChipField';
import { FormTextField } from '../common/FormTextField';
import { Icon } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SessionPickerSheet } from '../sessions/SessionPickerSheet';

const ASK_RULES = { validate: (text) => validateAmount(text) };

function SessionField({ control }) {
  const { timeZone } = useCampaign();
  const [isPicking, setIsPicking] = useState(false);
  const { field } = useController({ control, name: 'sessionId' });
  const { data: session } = useSessionById(field.value);

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={field.value ? (session?.title ?? 'This session') : 'No session'}
          subtitle={
            session ? formatDayAndTime(session.startAt, timeZone) : 'Tap to put this call in a session'
          }
          leading={<IconBox icon="calendar" />}
          trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
          onPress={openPicker}
        />
      </ListGroup>
      {isPicking && (
        <SessionPickerSheet
          title="Add to a session"
          selectedSessionId={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** The part of the Add call form that holds the ask, the priority, the prep notes and the session. */
export function CallPlanFields({ control }) {
  return (
    <>
      <FormTextField
        control={control}
        name="ask"
        rules={ASK_RULES}
        label="Ask"
        placeholder="Optional"
        inputMode="decimal"
        leading={<AppText color="textSecondary">$</AppText>}
      />
      <FormChipField control={control} name="priority" label="Priority" options={PRIORITY_OPTIONS} />
      <FormTextField
        control={control}
        name="prepNotes"
        rules={getFieldRules('CallInput', 'prepNotes')}
        label="Prep notes"
        placeholder="What to know before dialing"
        multiline
      />
      <SessionField control={control} />
    </>
  );
}
