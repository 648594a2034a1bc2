import { ScrollView } from 'react-native';
import { useCallListStyles } from '../../styles/callListStyles';
import { ChipGroup } from '../common/ChipGroup';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';
import { CallList } from './CallList';

/** The search field, the status chips and the calls that match. See `useCallFilter` and `useCallSelection`. */
export function FilteredCallList({ filter, selection, onMove, onRefresh }) {
  const styles = useCallListStyles();
  return (
    <>
      <SearchField
        label="Search by name"
        value={filter.search}
        onChangeText={filter.setSearch}
        containerStyle={styles.search}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
      >
        <ChipGroup
          label="Status"
          options={filter.statusOptions}
          value={filter.status}
          onChange={filter.setStatus}
          style={styles.chips}
        />
      </ScrollView>
      {filter.visibleCalls.length === 0 ? (
        <ScrollView contentContainerStyle={styles.listContent} keyboardShouldPersistTaps="handled">
          <EmptyState
            icon="search"
            tone="neutral"
            title="No matches"
            message="Check the spelling, or choose another status."
            secondaryAction={{ label: 'Show all calls', onPress: filter.clearCriteria }}
          />
        </ScrollView>
      ) : (
        // A new list starts at the top, and spares the reorderable list from resetting each removed row.
        <CallList
          key={filter.resultKey}
          calls={filter.visibleCalls}
          selectedIds={selection.selectedIds}
          onToggle={selection.toggleCall}
          onMove={onMove}
          onRefresh={onRefresh}
        />
      )}
    </>
  );
}
