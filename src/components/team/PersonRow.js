import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useTeamStyles } from '../../styles/teamStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A member or an invitee. `badge` wraps below a long `title`. Without `onPress`, the row is not a button. */
export function PersonRow({ leading, title, badge, subtitle, trailingIcon, isDisabled, onPress }) {
  const styles = useTeamStyles();
  const layoutStyles = useLayoutStyles();
  const content = (
    <>
      {leading}
      <View style={styles.personDetails}>
        <View style={styles.personTitle}>
          <AppText variant="strong" numberOfLines={3} style={layoutStyles.shrink}>
            {title}
          </AppText>
          {badge}
        </View>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
    </>
  );
  if (!onPress) return <View style={layoutStyles.listRow}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={layoutStyles.listRow}>
      {content}
      <Icon name={trailingIcon} size={18} color="textSecondary" />
    </Touchable>
  );
}
