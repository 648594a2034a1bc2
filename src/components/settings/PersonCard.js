import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useSettingsStyles } from '../../styles/settingsStyles';
import { getNameInitials } from '../../utils/names';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';

/** A longer name is set smaller, so that its words are not broken on a narrow phone. */
const MAX_LARGE_NAME_LENGTH = 20;

export function PersonCard({ person: { displayName, email }, caption }) {
  const styles = useSettingsStyles();
  const layoutStyles = useLayoutStyles();
  return (
    <GradientCard style={styles.personCard}>
      <View aria-hidden style={styles.personInitials}>
        <AppText variant="metric" color="onLight" allowFontScaling={false}>
          {getNameInitials(displayName)}
        </AppText>
      </View>
      <View style={layoutStyles.fill}>
        {caption && (
          <AppText variant="overline" color="onPrimary">
            {caption}
          </AppText>
        )}
        <AppText
          variant={displayName.length > MAX_LARGE_NAME_LENGTH ? 'section' : 'metric'}
          color="onPrimary"
          numberOfLines={3}
        >
          {displayName}
        </AppText>
        <AppText variant="secondary" color="onPrimary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </AppText>
      </View>
    </GradientCard>
  );
}
