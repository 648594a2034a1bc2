import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useContactCalls } from '../../hooks/useCalls';
import { isOpenCall } from '../../utils/sessions';
import { FieldError } from '../common/FieldError';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { SearchField } from '../common/SearchField';
import { ContactRow } from './ContactRow';
import { ContactSearchResults } from './ContactSearchResults';

function validateContact(contact) {
  if (!contact) return 'Search for the person to call, then choose them.';
  return contact.doNotCall ? 'This person is on the do-not-call list.' : undefined;
}

/** Chooses the form's `contact`. `onAdd(search)` is called if the user wants a new person instead. */
export function ExistingContactField({ control, onAdd }) {
  const [search, setSearch] = useState('');
  const {
    field: { ref, value: contact, onChange },
    fieldState: { error },
  } = useController({ control, name: 'contact', rules: { validate: validateContact } });
  const { data: calls = [] } = useContactCalls(contact?.id ?? null);

  if (contact) {
    const clearButton = (
      <IconButton
        icon="close"
        label="Choose someone else"
        color="textSecondary"
        onPress={() => onChange(null)}
      />
    );
    return (
      <>
        <ListGroup>
          <ContactRow contact={contact} trailing={clearButton} />
        </ListGroup>
        <FieldError message={error?.message} />
        {!error && calls.some(isOpenCall) && (
          <Notice
            tone="warning"
            message={`${contact.firstName} is already waiting for a call. This adds another.`}
          />
        )}
      </>
    );
  }
  return (
    <>
      <SearchField
        ref={ref}
        label="Name, phone, email or employer"
        value={search}
        onChangeText={setSearch}
        error={error?.message}
      />
      {search.trim() !== '' && (
        <ContactSearchResults search={search.trim()} onSelect={onChange} onAdd={() => onAdd(search.trim())} />
      )}
    </>
  );
}
