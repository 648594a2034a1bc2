import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';

/** The background that shows before a navigator is mounted. */
export function LaunchView({ children }) {
  return <View style={useLayoutStyles().launchView}>{children}</View>;
}
