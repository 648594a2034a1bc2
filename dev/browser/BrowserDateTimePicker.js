import { tz, TZDate } from '@date-fns/tz';
import { format, isValid, parse } from 'date-fns';
import { PickerButton } from '../../src/components/common/PickerButton';

const INPUT_STYLE = { position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' };

/** Has the props of `DateTimePicker`. A transparent HTML input covers the button that Android shows. */
export function BrowserDateTimePicker({ label, mode, value, timeZone, minimumDate, onChange }) {
  const formatInput = (date) => format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm', { in: tz(timeZone) });

  function handleChange({ target }) {
    const current = new TZDate(value, timeZone);
    const [date, time] =
      mode === 'date'
        ? [target.value, format(current, 'HH:mm')]
        : [format(current, 'yyyy-MM-dd'), target.value];
    const selected = parse(`${date} ${time}`, 'yyyy-MM-dd HH:mm', current);
    if (isValid(selected)) onChange(new Date(selected.getTime()));
  }

  return (
    <div style={{ position: 'relative' }}>
      <div aria-hidden inert>
        <PickerButton mode={mode} value={value} timeZone={timeZone} />
      </div>
      <input
        aria-label={label}
        type={mode}
        value={formatInput(value)}
        min={minimumDate && mode === 'date' ? formatInput(minimumDate) : undefined}
        onChange={handleChange}
        onClick={(event) => event.target.showPicker()}
        style={INPUT_STYLE}
      />
    </div>
  );
}
