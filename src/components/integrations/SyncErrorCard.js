import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../utils/numbers';
import { MetricCard } from '../common/MetricCard';

export function SyncErrorCard({ count }) {
  const navigation = useNavigation();
  return (
    <MetricCard
      icon="sync"
      tone={count > 0 ? 'danger' : 'neutral'}
      value={formatCount(count)}
      label={count === 1 ? 'Sync error' : 'Sync errors'}
      onPress={() => navigation.navigate('Integrations')}
    />
  );
}
