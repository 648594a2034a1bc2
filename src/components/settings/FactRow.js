import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useSettingsStyles } from '../../styles/settingsStyles';
import { AppText } from '../common/AppText';
import { IconBox } from '../common/IconBox';

/** A row of a `ListGroup` whose `text`, unlike a `ListRow`'s, is never truncated. */
export function FactRow({ icon, tone, title, text }) {
  const styles = useSettingsStyles();
  const layoutStyles = useLayoutStyles();
  return (
    <View accessible style={styles.fact}>
      <IconBox icon={icon} tone={tone} />
      <View style={layoutStyles.fill}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {text}
        </AppText>
      </View>
    </View>
  );
}
