import { useState } from 'react';
import limits from '../../api/generated/limits.json';
import { ListGroup } from '../common/ListGroup';
import { ContactField } from './ContactField';
import { PhoneMenu } from './PhoneMenu';
import { NewPhoneRow, PhoneRow } from './PhoneRow';

const NEW_PHONE_LABEL = 'Other';

/** `selectedE164` is the number that Call dials. */
export function PhonesAndEmail({ editor, selectedE164, onSelect }) {
  const { contact } = editor.call;
  const [menuE164, setMenuE164] = useState(null);
  const [savedE164, setSavedE164] = useState(null);
  const [editedPhone, setEditedPhone] = useState(null);

  const findPhone = (number) => contact.phones.find(({ e164 }) => e164 === number);
  const menuPhone = findPhone(menuE164);
  // A row stays while the user types in it, even if its number is removed on another device.
  const phones =
    editedPhone && !findPhone(editedPhone.e164) ? [...contact.phones, editedPhone] : contact.phones;
  // Without `isWrongNumber`, the server keeps each stored flag.
  const phoneInputs = contact.phones.map(({ label, e164, extension }) => ({ label, e164, extension }));

  /** Applies `changes` to `phone`, and adds it if the contact does not have it. */
  function savePhone({ label, e164, extension }, changes) {
    const changedInput = { label, e164, extension, ...changes };
    const inputs = findPhone(e164)
      ? phoneInputs.map((input) => (input.e164 === e164 ? changedInput : input))
      : [...phoneInputs, changedInput];
    if (e164 === selectedE164) onSelect(changedInput.e164);
    setSavedE164(changedInput.e164);
    releasePhone(e164);
    return editor.saveContactField('phones', inputs);
  }

  function releasePhone(e164) {
    setEditedPhone((phone) => (phone?.e164 === e164 ? null : phone));
  }

  function removePhone(phone) {
    setSavedE164(null);
    releasePhone(phone.e164);
    editor.saveContactField(
      'phones',
      phoneInputs.filter(({ e164 }) => e164 !== phone.e164),
    );
  }

  return (
    <>
      <ListGroup>
        {phones.map((phone) => (
          <PhoneRow
            key={phone.e164}
            contact={contact}
            phone={phone}
            isSelected={phone.e164 === selectedE164}
            isSaved={editor.savedField === 'phones' && phone.e164 === savedE164}
            onSave={(number) => savePhone(phone, number)}
            onEditStart={() => setEditedPhone(phone)}
            onEditEnd={() => releasePhone(phone.e164)}
            onSelect={() => onSelect(phone.e164)}
            onOpenMenu={() => setMenuE164(phone.e164)}
          />
        ))}
        {contact.phones.length < limits.maxPhoneCount && (
          <NewPhoneRow
            contact={contact}
            onSave={(number) => savePhone({ label: NEW_PHONE_LABEL, ...number })}
          />
        )}
        <ContactField
          editor={editor}
          name="email"
          label="Email"
          placeholder="Add an email"
          inputMode="email"
          autoCapitalize="none"
        />
      </ListGroup>
      {menuPhone && (
        <PhoneMenu
          contact={contact}
          phone={menuPhone}
          onChange={(changes) => savePhone(menuPhone, changes)}
          onRemove={() => removePhone(menuPhone)}
          onClose={() => setMenuE164(null)}
        />
      )}
    </>
  );
}
