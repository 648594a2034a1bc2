import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

/** A menu of `actions`, each `{ label, icon, hint?, isDestructive?, isDisabled?, onPress }`. Falsy entries are omitted. */
export function ActionSheet({ title, actions, onClose }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ListGroup>
        {actions.filter(Boolean).map(({ label, icon, hint, isDestructive, isDisabled, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={hint}
            titleColor={isDestructive ? 'danger' : 'text'}
            leading={<Icon name={icon} size={22} color={isDestructive ? 'danger' : 'accent'} />}
            isDisabled={isDisabled}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
