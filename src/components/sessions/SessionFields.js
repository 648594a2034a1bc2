import { differenceInMinutes } from 'date-fns';
import { useWatch } from 'react-hook-form';
import { useCampaign } from '../../contexts/CampaignContext';
import { useNow } from '../../hooks/useNow';
import { formatMinutes } from '../../utils/dates';
import { getFieldRules } from '../../utils/forms';
import { fromWallTime } from '../../utils/schedule';
import { FormChipField } from '../common/FormChipField';
import { FormTextField } from '../common/FormTextField';
import { OverlapNotice } from '../schedule/OverlapNotice';
import { ReminderOffsetsField } from '../schedule/ReminderOffsetsField';
import { StartField } from '../schedule/StartField';

const START_OPTIONS = [
  { value: 'now', label: 'Now' },
  { value: 'later', label: 'Pick a time' },
];
const SUGGESTED_DURATIONS_MIN = [30, 60, 90, 120, 180];

function getDurationOptions(savedDurationMin) {
  return [...new Set([...SUGGESTED_DURATIONS_MIN, savedDurationMin])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatMinutes(value) }));
}

/**
 * The details of a session. `principals` are the members who can make its calls; the first is the default.
 * `editedSession` is undefined when the form creates a session.
 */
export function SessionFields({ control, mode, editedSession, defaultValues, principals }) {
  const { timeZone } = useCampaign();
  const now = useNow();
  const values = useWatch({ control });
  const hasDetails = mode !== 'reschedule';
  const hasStarted = editedSession?.status === 'active';
  const isStartEditable = values.startMode === 'later' && !hasStarted;
  const plannedSession = {
    id: editedSession?.id,
    principalId: values.principalId ?? principals[0]?.userId,
    startAt: values.startMode === 'later' ? fromWallTime(values.startAt, timeZone) : now,
    durationMin: values.durationMin,
  };

  return (
    <>
      {hasDetails && (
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
      )}
      {hasDetails && principals.length > 1 && (
        <FormChipField
          control={control}
          name="principalId"
          label="Who is calling"
          options={principals.map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
          fallbackValue={principals[0].userId}
        />
      )}
      {mode === 'new' && (
        <FormChipField control={control} name="startMode" label="When" options={START_OPTIONS} />
      )}
      {isStartEditable && (
        <StartField control={control} savedStart={editedSession && defaultValues.startAt} />
      )}
      <OverlapNotice session={plannedSession} />
      <FormChipField
        control={control}
        name="durationMin"
        label="Length"
        options={getDurationOptions(defaultValues.durationMin)}
      />
      {isStartEditable && (
        <ReminderOffsetsField
          control={control}
          savedOffsetsMin={defaultValues.reminderOffsetsMin}
          minutesUntilStart={differenceInMinutes(plannedSession.startAt, now, { roundingMethod: 'ceil' })}
        />
      )}
    </>
  );
}
