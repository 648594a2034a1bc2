import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `action` is `{ label, onPress }`. */
export function SectionHeading({ title, action }) {
  const styles = useLayoutStyles();
  return (
    <View style={styles.sectionHeading}>
      <AppText role="heading" variant="section" style={styles.fill}>
        {title}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.sectionAction}>
          <AppText variant="strong" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
