import { View } from 'react-native';
import { useAccountStyles } from '../../styles/accountStyles';
import { AppText } from '../common/AppText';
import { IconBox } from '../common/IconBox';

/** The icon, heading and explanation (`children`) at the top of a setup page. */
export function PageIntro({ icon, tone, title, children }) {
  const styles = useAccountStyles();
  return (
    <View style={styles.intro}>
      <IconBox icon={icon} tone={tone} size={52} />
      <AppText role="heading" variant="title" style={styles.introTitle}>
        {title}
      </AppText>
      <AppText color="textSecondary">{children}</AppText>
    </View>
  );
}
