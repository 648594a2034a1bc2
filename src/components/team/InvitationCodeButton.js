import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';

export function InvitationCodeButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Enter an invitation code"
      variant="plain"
      isCompact
      onPress={() => navigation.navigate('InvitationCode')}
    />
  );
}
