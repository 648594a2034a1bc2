import { useWatch } from 'react-hook-form';
import { parseContactSearch } from '../../utils/contactSearch';
import { FormChipField } from '../common/FormChipField';
import { ExistingContactField } from './ExistingContactField';
import { NewContactFields } from './NewContactFields';

const MODE_OPTIONS = [
  { value: 'new', label: 'Someone new' },
  { value: 'existing', label: 'A contact' },
];

/** The part of the Add call `form` that says whom to call. */
export function CallContactFields({ form }) {
  const { control } = form;
  const contactMode = useWatch({ control, name: 'contactMode' });

  function switchToNewContact(search) {
    for (const [name, value] of Object.entries(parseContactSearch(search)))
      form.setValue(name, value, { shouldDirty: true });
    form.setValue('contactMode', 'new');
  }

  return (
    <>
      <FormChipField control={control} name="contactMode" label="Who to call" options={MODE_OPTIONS} />
      {contactMode === 'new' ? (
        <NewContactFields form={form} />
      ) : (
        <ExistingContactField control={control} onAdd={switchToNewContact} />
      )}
    </>
  );
}
