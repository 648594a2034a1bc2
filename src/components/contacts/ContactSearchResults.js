import { Keyboard } from 'react-native';
import { useContactSearch } from '../../hooks/useContactSearch';
import { useContactStyles } from '../../styles/contactStyles';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';
import { ContactRow } from './ContactRow';

/** The contacts that match the non-empty `search`. `onAdd()` is offered if there is none. */
export function ContactSearchResults({ search, onSelect, onAdd }) {
  const styles = useContactStyles();
  const query = useContactSearch(search);

  function handleSelect(contact) {
    Keyboard.dismiss();
    onSelect(contact);
  }

  return (
    <QueryView query={query}>
      {({ contacts, hasMore, isFromCache }) => (
        <>
          {isFromCache && (
            <Notice tone="neutral" message="Searching only the call lists saved on this phone." />
          )}
          {contacts.length === 0 ? (
            <EmptyState
              icon="search"
              title="No matches"
              message={`No one matches “${search}”. Check the spelling, or add them.`}
              action={{ label: 'Add a new person', icon: 'person-add', onPress: onAdd }}
            />
          ) : (
            <ListGroup>
              {contacts.map((contact) => (
                <ContactRow key={contact.id} contact={contact} onPress={() => handleSelect(contact)} />
              ))}
            </ListGroup>
          )}
          {hasMore && (
            <AppText variant="secondary" color="textSecondary" style={styles.listCaption}>
              More people match. Keep typing to narrow the list.
            </AppText>
          )}
        </>
      )}
    </QueryView>
  );
}
