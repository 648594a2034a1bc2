import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Page } from '../../components/common/Page';
import { SearchField } from '../../components/common/SearchField';
import { ContactActionSheet } from '../../components/contacts/ContactActionSheet';
import { ContactSearchResults } from '../../components/contacts/ContactSearchResults';

export function ContactSearchPage({ navigation }) {
  const [text, setText] = useState('');
  const [selectedContact, setSelectedContact] = useState(null);
  const search = text.trim();
  const openAddCall = () => navigation.navigate('AddCall', { search });

  return (
    <Page title="Find someone">
      <SearchField label="Name, phone, email or employer" value={text} onChangeText={setText} autoFocus />
      {search ? (
        <ContactSearchResults search={search} onSelect={setSelectedContact} onAdd={openAddCall} />
      ) : (
        <EmptyState
          icon="people"
          title="Did someone call back?"
          message="Find them to log the call, see their history or put them on a list."
          secondaryAction={{ label: 'Add a new person', icon: 'person-add', onPress: openAddCall }}
        />
      )}
      {selectedContact && (
        <ContactActionSheet contact={selectedContact} onClose={() => setSelectedContact(null)} />
      )}
    </Page>
  );
}
