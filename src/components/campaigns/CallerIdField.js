import { FIELD_MESSAGES } from '../../utils/errorMessages';
import { validateText } from '../../utils/forms';
import { parsePhone } from '../../utils/phones';
import { FormTextField } from '../common/FormTextField';

/** The field `callerIdE164`, which holds the number as typed for `country`. */
export function CallerIdField({ country, ...fieldProps }) {
  const validate = (text) =>
    validateText('CampaignInput', 'callerIdE164', text) ??
    (parsePhone(text, country) ? undefined : FIELD_MESSAGES.invalid_phone);
  return (
    <FormTextField
      name="callerIdE164"
      label="Caller ID number"
      rules={{ validate }}
      inputMode="tel"
      autoComplete="tel"
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
