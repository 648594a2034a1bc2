import limits from '../../api/generated/limits.json';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      color="textSecondary"
      size={18}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      leading={<Icon name="search" size={18} color="textSecondary" />}
      trailing={value ? clearButton : null}
      maxLength={limits.maxDetailLength}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...inputProps}
    />
  );
}
