import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useCampaignStyles } from '../../styles/campaignStyles';
import { useControlStyles } from '../../styles/controlStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatTime } from '../../utils/dates';
import { getTimeZoneLabel } from '../../utils/timeZoneOptions';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { TimeZoneSheet } from './TimeZoneSheet';

/** Edits `value`, an IANA time zone name. */
export function TimeZoneField({ value, error, onChange }) {
  const styles = useCampaignStyles();
  const controlStyles = useControlStyles();
  const layoutStyles = useLayoutStyles();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const zoneLabel = getTimeZoneLabel(value);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View style={controlStyles.field}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        Time zone
      </AppText>
      <Touchable
        aria-label={`Time zone: ${zoneLabel}`}
        onPress={openSheet}
        style={[controlStyles.inputBox, styles.selectBox, error && controlStyles.invalidInputBox]}
      >
        <AppText style={layoutStyles.fill}>{zoneLabel}</AppText>
        <AppText color="textSecondary">{formatTime(now, value)}</AppText>
        <Icon name="chevron-expand" size={18} color="textSecondary" />
      </Touchable>
      <FieldError message={error} />
      {isSheetOpen && (
        <TimeZoneSheet selectedTimeZone={value} onSelect={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
