import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useAutoSavedField } from '../../hooks/useAutoSavedField';
import { useNow } from '../../hooks/useNow';
import { useCallDetailStyles } from '../../styles/callDetailStyles';
import { formatLocalTime } from '../../utils/dates';
import { formatMoney, parseAmount, validateAmount } from '../../utils/money';
import { getFullName } from '../../utils/names';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';
import { PlainInput } from '../common/PlainInput';
import { Touchable } from '../common/Touchable';

/** A longer name gets the card's full width, with the ask below it. */
const MAX_NAME_LENGTH_BESIDE_ASK = 22;

/** The contact's name, employer and time in `timeZones`, and the editable ask. */
export function SummaryCard({ editor, timeZones, onEditName }) {
  const { call, savedField, saveCallField } = editor;
  const { colors } = useTheme();
  const styles = useCallDetailStyles();
  const localTime = formatLocalTime(useNow(), timeZones);
  const name = getFullName(call.contact);
  const isSaved = savedField === 'askCents';
  const askField = useAutoSavedField({
    draftKey: `call:${call.id}:askCents`,
    savedText: call.askCents === null ? '' : formatMoney(call.askCents),
    validate: validateAmount,
    onSave: (text) => saveCallField('askCents', parseAmount(text)),
  });

  return (
    <>
      <GradientCard style={styles.summaryCard}>
        <Touchable
          accessibilityHint="Edits the name"
          onPress={onEditName}
          style={[styles.identity, name.length > MAX_NAME_LENGTH_BESIDE_ASK && styles.wideIdentity]}
        >
          <AppText variant="title" color="onPrimary">
            {name}
          </AppText>
          {Boolean(call.contact.employer) && (
            <AppText variant="secondary" color="onPrimary" numberOfLines={2}>
              {call.contact.employer}
            </AppText>
          )}
          {localTime && <AppText variant="secondary" color="onPrimary">{`${localTime} local time`}</AppText>}
        </Touchable>
        <View style={styles.ask}>
          <View style={styles.askLabel}>
            <AppText aria-hidden={!isSaved} variant="overline" color="onPrimary">
              {isSaved ? 'Saved' : 'Ask'}
            </AppText>
            <Icon name={isSaved ? 'checkmark' : 'pencil'} size={12} color="onPrimary" />
          </View>
          <PlainInput
            {...askField.inputProps}
            aria-label="Ask"
            placeholder="Add"
            placeholderTextColor={colors.sidebarIcon}
            cursorColor={colors.onPrimary}
            selectionColor={colors.sidebarIcon}
            inputMode="decimal"
            selectTextOnFocus
            maxFontSizeMultiplier={1.4}
            style={styles.askInput}
          />
        </View>
      </GradientCard>
      <FieldError message={askField.error} />
    </>
  );
}
