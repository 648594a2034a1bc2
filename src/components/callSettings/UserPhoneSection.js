import { useNavigation } from '@react-navigation/native';
import { useUserPhoneActions } from '../../hooks/useUserPhone';
import { ListGroup } from '../common/ListGroup';
import { SectionHeading } from '../common/SectionHeading';
import { SettingsRow } from '../settings/SettingsRow';

/** The user's verified number, `phoneText`, with the actions that change and remove it. */
export function UserPhoneSection({ phoneText }) {
  const navigation = useNavigation();
  const { confirmRemoval } = useUserPhoneActions();
  return (
    <>
      <SectionHeading title="The phone we ring" />
      <ListGroup>
        <SettingsRow
          icon="shield-checkmark"
          tone="success"
          title={phoneText}
          subtitle="Verified. Tap to use another number."
          onPress={() => navigation.navigate('VerifyPhone')}
        />
        <SettingsRow
          icon="trash"
          tone="danger"
          title="Remove this number"
          hasChevron={false}
          onPress={() => confirmRemoval(phoneText)}
        />
      </ListGroup>
    </>
  );
}
