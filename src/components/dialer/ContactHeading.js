import { View } from 'react-native';
import { useDialerStyles } from '../../styles/dialerStyles';
import { getFullName } from '../../utils/names';
import { AppText } from '../common/AppText';

/** The contact's name, a line of `details` (falsy entries are omitted), and `children` as the status. */
export function ContactHeading({ contact, details, children }) {
  const styles = useDialerStyles();
  const detailText = details.filter(Boolean).join(' · ');
  return (
    <View style={styles.identity}>
      <AppText role="heading" variant="title" style={styles.name}>
        {getFullName(contact)}
      </AppText>
      {detailText !== '' && (
        <AppText color="textSecondary" numberOfLines={2} style={styles.centeredText}>
          {detailText}
        </AppText>
      )}
      {children}
    </View>
  );
}
