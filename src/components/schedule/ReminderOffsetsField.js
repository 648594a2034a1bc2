import { useController } from 'react-hook-form';
import { View } from 'react-native';
import limits from '../../api/generated/limits.json';
import { useControlStyles } from '../../styles/controlStyles';
import { formatMinutes } from '../../utils/dates';
import { pluralize } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { FieldError } from '../common/FieldError';

const MINUTES_PER_DAY = 1440;
const SUGGESTED_OFFSETS_MIN = [5, 10, 30, 60, MINUTES_PER_DAY];

function formatOffset(offsetMin) {
  return offsetMin % MINUTES_PER_DAY === 0
    ? pluralize(offsetMin / MINUTES_PER_DAY, 'day')
    : formatMinutes(offsetMin);
}

function describeOffsets(offsetsMin, minutesUntilStart) {
  if (offsetsMin.length === 0) return 'No reminder will be sent.';
  const passedOffsetsMin = offsetsMin.filter((offsetMin) => offsetMin >= minutesUntilStart);
  if (minutesUntilStart <= 0 || passedOffsetsMin.length === 0) return null;
  return `It starts too soon for a reminder ${passedOffsetsMin.map(formatOffset).join(' or ')} before.`;
}

/** A multiple choice for `reminderOffsetsMin`. `savedOffsetsMin` are offered besides the suggested ones. */
export function ReminderOffsetsField({ control, savedOffsetsMin, minutesUntilStart }) {
  const styles = useControlStyles();
  const { field, fieldState } = useController({
    control,
    name: 'reminderOffsetsMin',
    rules: {
      validate: ({ length }) =>
        length <= limits.maxReminderCount || `Choose up to ${limits.maxReminderCount}.`,
    },
  });
  const options = [...new Set([...SUGGESTED_OFFSETS_MIN, ...savedOffsetsMin])].sort(
    (first, second) => first - second,
  );
  const hint = describeOffsets(field.value, minutesUntilStart);

  function toggleOffset(toggledMin) {
    const isSelected = (offsetMin) => field.value.includes(offsetMin) !== (offsetMin === toggledMin);
    field.onChange(options.filter(isSelected).reverse());
  }

  return (
    <View>
      <AppText variant="label" color="textSecondary" aria-hidden>
        Reminders before the start
      </AppText>
      <View role="group" aria-label="Reminders before the start" style={styles.chipGroup}>
        {options.map((offsetMin) => (
          <Chip
            key={offsetMin}
            role="checkbox"
            label={formatOffset(offsetMin)}
            isSelected={field.value.includes(offsetMin)}
            onPress={() => toggleOffset(offsetMin)}
          />
        ))}
      </View>
      {hint && (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      )}
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
