import { useCallListStyles } from '../../styles/callListStyles';
import { AppText } from '../common/AppText';

/** One line above a footer's button, such as the reason why it is disabled. */
export function FooterNote({ text }) {
  const styles = useCallListStyles();
  if (!text) return null;
  return (
    <AppText variant="secondary" color="textSecondary" style={styles.footerNote}>
      {text}
    </AppText>
  );
}
