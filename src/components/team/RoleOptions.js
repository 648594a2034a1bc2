import { ROLE_LABELS } from '../../utils/labels';
import { ROLE_DISPLAY } from '../../utils/team';
import { IconBox } from '../common/IconBox';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const ROLE_ICONS = { principal: 'call', staff: 'clipboard' };

/** A choice between the roles that an owner can give. `descriptions`, by role, replace the default ones. */
export function RoleOptions({ value, descriptions, isDisabled, onChange }) {
  return (
    <ListGroup role="radiogroup" aria-label="Role">
      {Object.entries(ROLE_ICONS).map(([role, icon]) => (
        <ListRow
          key={role}
          title={ROLE_LABELS[role]}
          subtitle={descriptions?.[role] ?? ROLE_DISPLAY[role].description}
          leading={<IconBox icon={icon} tone={ROLE_DISPLAY[role].tone} />}
          isSelected={role === value}
          isDisabled={isDisabled}
          onPress={() => onChange(role)}
        />
      ))}
    </ListGroup>
  );
}
