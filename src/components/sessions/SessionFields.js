import { useController, useWatch } from 'react-hook-form';
import { useCampaign } from '../../contexts/CampaignContext';
import { formatMinutes } from '../../utils/dates';
import { getFieldRules } from '../../utils/forms';
import { Card } from '../common/Card';
import { DateTimeField } from '../common/DateTimeField';
import { FormChipField } from '../common/FormChipField';
import { FormTextField } from '../common/FormTextField';

const START_OPTIONS = [
  { value: 'now', label: 'Now' },
  { value: 'later', label: 'Pick a time' },
];
const DURATION_OPTIONS = [30, 60, 90, 120, 180].map((value) => ({ value, label: formatMinutes(value) }));

function StartTimeField({ control }) {
  const { timeZone } = useCampaign();
  const { field, fieldState } = useController({ control, name: 'startAt' });
  return (
    <Card>
      <DateTimeField
        label="Start"
        hasTime
        value={field.value}
        timeZone={timeZone}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </Card>
  );
}

/** The details of a session. `principals` are the members who can make its calls; the first is the default. */
export function SessionFields({ control, principals }) {
  const startMode = useWatch({ control, name: 'startMode' });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        rules={getFieldRules('SessionInput', 'title')}
        label="Title"
        placeholder="What are these calls for?"
        autoCapitalize="sentences"
        autoComplete="off"
        enterKeyHint="done"
      />
      {principals.length > 1 && (
        <FormChipField
          control={control}
          name="principalId"
          label="Who is calling"
          options={principals.map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
          fallbackValue={principals[0].userId}
        />
      )}
      <FormChipField control={control} name="startMode" label="When" options={START_OPTIONS} />
      {startMode === 'later' && <StartTimeField control={control} />}
      <FormChipField control={control} name="durationMin" label="Length" options={DURATION_OPTIONS} />
    </>
  );
}
