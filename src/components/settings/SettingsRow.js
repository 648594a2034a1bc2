import { Icon } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';

/** A row that opens a page or, with `hasChevron={false}`, starts an action. Other props go to `ListRow`. */
export function SettingsRow({ icon, tone, hasChevron = true, ...rowProps }) {
  return (
    <ListRow
      titleColor={tone === 'danger' ? 'danger' : undefined}
      leading={<IconBox icon={icon} tone={tone} />}
      trailing={hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      {...rowProps}
    />
  );
}
