import { View } from 'react-native';
import { useFeedbackStyles } from '../../styles/feedbackStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBox } from './IconBox';

/** Fills a page that has nothing to show. `action` and `secondaryAction` are `Button` props. */
export function EmptyState({ icon, tone, title, message, action, secondaryAction }) {
  const styles = useFeedbackStyles();
  return (
    <View style={styles.state}>
      <IconBox icon={icon} tone={tone} size={72} />
      <AppText role="heading" variant="metric" style={styles.stateTitle}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.stateMessage}>
        {message}
      </AppText>
      {(action || secondaryAction) && (
        <View style={styles.stateActions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
