import { cloneTemplate, showFieldError } from './dom.js';

const TEXT_FIELDS = ['firstName', 'lastName', 'email', 'employer', 'externalId', 'askCents', 'prepNotes'];
const MAX_PHONE_COUNT = 12;

const listPhoneInputs = (form) => [...form.querySelectorAll('[name=phones]')];

/** Appends a phone field to `form` and returns its input. */
export function addPhoneField(form, { label, number } = { label: 'Phone', number: '' }) {
  const field = cloneTemplate('phone-field');
  const input = field.querySelector('input');
  field.querySelector('span').textContent = label;
  input.value = number;
  input.dataset.label = label;
  form.elements.addPhone.before(field);
  form.elements.addPhone.hidden = listPhoneInputs(form).length >= MAX_PHONE_COUNT;
  return input;
}

export function writeFields(form, values) {
  for (const name of TEXT_FIELDS) form.elements[name].value = values[name] ?? '';
  for (const phone of values.phones) addPhoneField(form, phone);
  if (values.phones.length === 0) addPhoneField(form);
}

export function readFields(form) {
  return {
    ...Object.fromEntries(TEXT_FIELDS.map((name) => [name, form.elements[name].value.trim()])),
    phones: listPhoneInputs(form).map((input) => ({
      label: input.dataset.label,
      number: input.value.trim(),
    })),
  };
}

/** Shows the API's `fields` under their inputs. The index in `phones.1.e164` counts the non-blank numbers. */
export function showFieldErrors(form, fields) {
  const phoneInputs = listPhoneInputs(form);
  const sentPhoneInputs = phoneInputs.filter((input) => input.value.trim());
  for (const [path, fieldCode] of Object.entries(fields)) {
    const parts = path.split('.');
    const input = parts[0] === 'phones' ? (sentPhoneInputs[parts[1]] ?? phoneInputs[0]) : form[parts.at(-1)];
    showFieldError(input, fieldCode);
  }
}
