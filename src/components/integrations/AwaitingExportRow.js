import { useNavigation } from '@react-navigation/native';
import { pluralize } from '../../utils/numbers';
import { Icon } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';

export function AwaitingExportRow({ count }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={`${pluralize(count, 'update')} to export`}
      subtitle="Notes and pledges to load into your CRM"
      leading={<IconBox icon="document-text" tone="warning" />}
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      onPress={() => navigation.navigate('Integrations')}
    />
  );
}
