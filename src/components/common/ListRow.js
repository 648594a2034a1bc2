import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** With `isSelected`, the row is an option: `role` is then `radio` (default) or `checkbox`. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  isSelected,
  role,
  isDisabled,
  onPress,
}) {
  const styles = useLayoutStyles();
  const isOption = isSelected !== undefined;
  const content = (
    <>
      {leading}
      <View style={styles.fill}>
        <AppText variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {isOption && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      )}
    </>
  );
  if (!onPress) return <View style={styles.listRow}>{content}</View>;
  return (
    <Touchable
      role={role ?? (isOption ? 'radio' : 'button')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.listRow}
    >
      {content}
    </Touchable>
  );
}
