import { View } from 'react-native';
import { useSidebarStyles } from '../../styles/sidebarStyles';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function SidebarItem({ icon, label, count, isSelected, onPress }) {
  const styles = useSidebarStyles();
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={21} color="sidebarIcon" />
      <AppText variant="strong" color="onPrimary" style={styles.fill}>
        {label}
      </AppText>
      {count > 0 && (
        <View style={styles.count}>
          <AppText variant="label" color="sidebarIcon">
            {formatCount(count)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}
