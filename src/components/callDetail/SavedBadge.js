import { useCallDetailStyles } from '../../styles/callDetailStyles';
import { Badge } from '../common/Badge';

export function SavedBadge({ isVisible }) {
  const styles = useCallDetailStyles();
  return isVisible ? <Badge label="Saved" tone="success" icon="checkmark" style={styles.savedBadge} /> : null;
}
