import { useNavigation } from '@react-navigation/native';
import { CRM_DISPLAY } from '../../utils/crm';
import { Notice } from '../common/Notice';

export function InvalidKeyNotice({ system }) {
  const navigation = useNavigation();
  return (
    <Notice
      tone="danger"
      icon="key"
      title={`${CRM_DISPLAY[system].name} stopped accepting your key`}
      message="Keep calling. Results are saved, and all of them go out once you enter a new key."
      action={{
        label: 'Enter a new key',
        onPress: () => navigation.navigate('ConnectCrm', { system, isReplacement: true }),
      }}
    />
  );
}
