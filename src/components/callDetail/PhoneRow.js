import { useCampaign } from '../../contexts/CampaignContext';
import { useAutoSavedField } from '../../hooks/useAutoSavedField';
import { useCallDetailStyles } from '../../styles/callDetailStyles';
import { FIELD_MESSAGES } from '../../utils/errorMessages';
import { formatPhone, parsePhone } from '../../utils/phones';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { FieldRow } from './FieldRow';

const PHONE_INPUT_PROPS = { inputMode: 'tel', placeholder: 'Number with area code' };

function validatePhone(text, otherPhones, country) {
  const number = parsePhone(text, country);
  if (!number) return FIELD_MESSAGES.invalid_phone;
  return otherPhones.some(({ e164 }) => e164 === number.e164) ? 'This number is already listed.' : undefined;
}

/** Edits one `phone` of `contact`. `onSave` receives `{ e164, extension }`. */
export function PhoneRow({
  contact,
  phone,
  isSelected,
  isSaved,
  onSave,
  onEditStart,
  onEditEnd,
  onSelect,
  onOpenMenu,
}) {
  const styles = useCallDetailStyles();
  const { country } = useCampaign();
  const numberText = formatPhone(phone, country);
  const otherPhones = contact.phones.filter(({ e164 }) => e164 !== phone.e164);
  const field = useAutoSavedField({
    draftKey: `contact:${contact.id}:phone:${phone.e164}`,
    savedText: numberText,
    validate: (text) => validatePhone(text, otherPhones, country),
    onSave: (text) => onSave(parsePhone(text, country)),
  });

  const buttons = (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${numberText}`}
        color="textSecondary"
        size={20}
        onPress={onOpenMenu}
      />
      <Touchable
        role="radio"
        aria-label={`Dial ${numberText}`}
        aria-checked={isSelected}
        disabled={phone.isWrongNumber}
        onPress={onSelect}
        style={styles.rowButton}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      </Touchable>
    </>
  );

  return (
    <FieldRow
      {...PHONE_INPUT_PROPS}
      field={field}
      label={phone.isWrongNumber ? `${phone.label} · Wrong number` : phone.label}
      labelColor={phone.isWrongNumber ? 'danger' : undefined}
      isSaved={isSaved}
      trailing={buttons}
      style={phone.isWrongNumber && !field.isFocused && styles.wrongNumber}
      onFocus={() => {
        field.inputProps.onFocus();
        onEditStart();
      }}
      onBlur={() => field.inputProps.onBlur().then(onEditEnd)}
    />
  );
}

/** Adds a number to `contact`. `onSave` receives `{ e164, extension }`. */
export function NewPhoneRow({ contact, onSave }) {
  const { country } = useCampaign();
  const field = useAutoSavedField({
    draftKey: `contact:${contact.id}:newPhone`,
    savedText: '',
    validate: (text) => (text ? validatePhone(text, contact.phones, country) : undefined),
    onSave: (text) => onSave(parsePhone(text, country)),
  });
  return <FieldRow {...PHONE_INPUT_PROPS} field={field} label="Another number" placeholder="Add a number" />;
}
