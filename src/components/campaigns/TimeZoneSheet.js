import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useCampaignStyles } from '../../styles/campaignStyles';
import { formatTime } from '../../utils/dates';
import { filterTimeZones, getTimeZoneLabel, listTimeZones } from '../../utils/timeZoneOptions';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';

export function TimeZoneSheet({ selectedTimeZone, onSelect, onClose }) {
  const styles = useCampaignStyles();
  const now = useNow();
  const [timeZones] = useState(() => listTimeZones(selectedTimeZone));
  const [search, setSearch] = useState('');

  const renderTimeZone = ({ item: timeZone }) => (
    <ListRow
      title={getTimeZoneLabel(timeZone)}
      trailing={<AppText color="textSecondary">{formatTime(now, timeZone)}</AppText>}
      isSelected={timeZone === selectedTimeZone}
      onPress={() => {
        onClose();
        onSelect(timeZone);
      }}
    />
  );

  return (
    <BottomSheet title="Time zone" isScrollable={false} onClose={onClose}>
      <View style={styles.zoneSheet}>
        <View style={styles.zoneSearch}>
          <SearchField label="Search by city or zone" value={search} onChangeText={setSearch} />
        </View>
        <FlatList
          data={filterTimeZones(timeZones, search)}
          keyExtractor={(timeZone) => timeZone}
          renderItem={renderTimeZone}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState icon="search" title="No matches" message="Try the nearest large city." />
          }
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      </View>
    </BottomSheet>
  );
}
