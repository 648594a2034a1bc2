import { useState } from 'react';
import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCallDetailStyles } from '../../styles/callDetailStyles';
import { formatTime, getZoneName, US_TIME_ZONES } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { SavedBadge } from './SavedBadge';

const AUTOMATIC_LABEL = 'From the area code';

function TimeZoneSheet({ contact, onSelect, onClose }) {
  const campaign = useCampaign();
  const phoneZones = contact.phones.flatMap((phone) => phone.timeZones);
  const timeZones = new Set([null, ...US_TIME_ZONES, campaign.timeZone, contact.timeZone, ...phoneZones]);
  const now = new Date();
  return (
    <BottomSheet title="Time zone" onClose={onClose}>
      <ListGroup>
        {[...timeZones].map((timeZone) => (
          <ListRow
            key={timeZone ?? AUTOMATIC_LABEL}
            title={timeZone ? getZoneName(timeZone) : AUTOMATIC_LABEL}
            trailing={timeZone && <AppText color="textSecondary">{formatTime(now, timeZone)}</AppText>}
            isSelected={timeZone === contact.timeZone}
            onPress={() => {
              onClose();
              if (timeZone !== contact.timeZone) onSelect(timeZone);
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

export function TimeZoneRow({ editor }) {
  const styles = useCallDetailStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { contact } = editor.call;
  const zoneText = contact.timeZone ? getZoneName(contact.timeZone) : AUTOMATIC_LABEL;
  return (
    <>
      <Touchable
        aria-label={`Time zone: ${zoneText}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.fieldRow}
      >
        <View style={styles.field}>
          <AppText variant="secondary" color="textSecondary">
            Time zone
          </AppText>
          <AppText style={styles.fieldInput}>{zoneText}</AppText>
        </View>
        <SavedBadge isVisible={editor.savedField === 'timeZone'} />
        <View style={styles.rowButton}>
          <Icon name="chevron-down" size={18} color="textSecondary" />
        </View>
      </Touchable>
      {isSheetOpen && (
        <TimeZoneSheet
          contact={contact}
          onSelect={(timeZone) => editor.saveContactField('timeZone', timeZone)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
