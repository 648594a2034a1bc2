import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTextingStatus } from '../../hooks/useTexts';
import { useTextStyles } from '../../styles/textStyles';
import { IconButton } from '../common/IconButton';
import { UnreadCount } from './UnreadCount';

export function InboxButton() {
  const navigation = useNavigation();
  const styles = useTextStyles();
  const { unreadCount } = useTextingStatus();
  return (
    <View>
      <IconButton
        icon="chatbubbles-outline"
        label={unreadCount > 0 ? `Open texts, ${unreadCount} unread` : 'Open texts'}
        onPress={() => navigation.navigate('Texts')}
      />
      <UnreadCount count={unreadCount} style={styles.iconCount} />
    </View>
  );
}
