import { useController } from 'react-hook-form';
import { useCampaign } from '../../contexts/CampaignContext';
import { fromCalendarDate, toCalendarDate } from '../../utils/dates';
import { fromWallTime, toWallTime } from '../../utils/schedule';
import { validateStart } from '../../utils/sessionForm';
import { Card } from '../common/Card';
import { DateTimeField } from '../common/DateTimeField';

/**
 * A system picker silently shifts a time that daylight saving skips. The time picker therefore runs on this
 * date, on which no zone changes its offset, and the form checks the chosen date and time together.
 */
const TIME_PICKER_DATE = '2025-01-15';

/** Edits the wall time `startAt`. `savedStart` is accepted even if it has passed. */
export function StartField({ control, savedStart }) {
  const { timeZone } = useCampaign();
  const { field, fieldState } = useController({
    control,
    name: 'startAt',
    rules: { validate: (wallTime) => validateStart(wallTime, { timeZone, savedStart }) },
  });
  const { date, time } = field.value;
  return (
    <Card>
      <DateTimeField
        label="Start"
        hasTime
        timeZone={timeZone}
        value={fromCalendarDate(date, timeZone)}
        onChange={(pickedDate) => field.onChange({ date: toCalendarDate(pickedDate, timeZone), time })}
        timePickerProps={{
          value: fromWallTime({ date: TIME_PICKER_DATE, time }, timeZone),
          onChange: (pickedTime) => field.onChange({ date, time: toWallTime(pickedTime, timeZone).time }),
        }}
        error={fieldState.error?.message}
      />
    </Card>
  );
}
