import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';

export function Divider() {
  return <View style={useLayoutStyles().divider} />;
}
