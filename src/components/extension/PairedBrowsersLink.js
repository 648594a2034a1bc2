import { useNavigation } from '@react-navigation/native';
import { usePairedBrowsers } from '../../hooks/usePairedBrowsers';
import { useExtensionStyles } from '../../styles/extensionStyles';
import { pluralize } from '../../utils/numbers';
import { Icon } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function PairedBrowsersLink() {
  const styles = useExtensionStyles();
  const navigation = useNavigation();
  const browserCount = usePairedBrowsers().data?.length;
  return (
    <ListGroup style={styles.browsersLink}>
      <ListRow
        title="Paired browsers"
        subtitle={browserCount ? `${pluralize(browserCount, 'browser')} can add calls` : 'Add calls from NGP'}
        leading={<IconBox icon="extension-puzzle" tone="success" />}
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        onPress={() => navigation.navigate('PairedBrowsers')}
      />
    </ListGroup>
  );
}
