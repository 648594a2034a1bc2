import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import limits from '../../api/generated/limits.json';
import { NO_SESSION_ID } from '../../api/queryKeys';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useSessionCalls } from '../../hooks/useCalls';
import { showToast } from '../../stores/feedbackStore';
import { useSessionStyles } from '../../styles/sessionStyles';
import { isCallable } from '../../utils/calls';
import { createContactMatcher } from '../../utils/contactSearch';
import { formatMoney } from '../../utils/money';
import { getFullName } from '../../utils/names';
import { formatCount, pluralize } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Page } from '../common/Page';
import { QueryView } from '../common/QueryView';
import { SearchField } from '../common/SearchField';
import { SectionHeading } from '../common/SectionHeading';

function CallOption({ call, isSelected, onPress }) {
  const name = getFullName(call.contact);
  return (
    <ListRow
      role="checkbox"
      title={name}
      subtitle={call.contact.employer}
      leading={<Avatar name={name} />}
      trailing={call.askCents && <AppText variant="strong">{formatMoney(call.askCents)}</AppText>}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

function CallOptions({ unassignedCalls, selectedIds, onChange }) {
  const styles = useSessionStyles();
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search.trim());
  // A callback joins its principal's session by itself when it is due.
  const calls = useMemo(
    () => unassignedCalls.filter((call) => isCallable(call) && !call.callbackAt),
    [unassignedCalls],
  );
  const matches = useMemo(() => {
    const isMatch = createContactMatcher(deferredSearch);
    return deferredSearch ? calls.filter((call) => isMatch(call.contact)) : calls;
  }, [calls, deferredSearch]);
  if (calls.length === 0) {
    return (
      <EmptyState
        icon="file-tray"
        title="No unassigned calls"
        message="Create the session now, then add calls to it from its list."
      />
    );
  }

  const selectedIdSet = new Set(selectedIds);
  const matchIds = matches.map((call) => call.id);

  function selectCalls(callIds) {
    const allIds = [...new Set([...selectedIds, ...callIds])];
    if (allIds.length > limits.maxBulkCallCount)
      showToast({ message: `You can attach ${formatCount(limits.maxBulkCallCount)} calls at a time.` });
    onChange(allIds.slice(0, limits.maxBulkCallCount));
  }

  function deselectCalls(callIds) {
    const removedIds = new Set(callIds);
    onChange(selectedIds.filter((id) => !removedIds.has(id)));
  }

  const canSelectMore =
    selectedIds.length < limits.maxBulkCallCount && matchIds.some((id) => !selectedIdSet.has(id));
  const bulkAction = canSelectMore
    ? { label: 'Select all', onPress: () => selectCalls(matchIds) }
    : { label: 'Deselect all', onPress: () => deselectCalls(matchIds) };

  return (
    <>
      <View style={styles.pickerControls}>
        <SearchField label="Search unassigned calls" value={search} onChangeText={setSearch} />
        {matches.length > 0 && (
          <SectionHeading title={pluralize(matches.length, 'call')} action={bulkAction} />
        )}
      </View>
      <FlatList
        data={matches}
        extraData={selectedIds}
        renderItem={({ item: call }) => (
          <CallOption
            call={call}
            isSelected={selectedIdSet.has(call.id)}
            onPress={() => (selectedIdSet.has(call.id) ? deselectCalls([call.id]) : selectCalls([call.id]))}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon="search" title="No matches" message="Try another name, number or employer." />
        }
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.pickerList}
      />
    </>
  );
}

/** A full-page choice among the unassigned calls. Each change is reported at once: `onChange(callIds)`. */
export function CallPicker({ selectedIds, onChange, onClose }) {
  const callsQuery = useSessionCalls(NO_SESSION_ID);
  useBackHandler(true, onClose);
  return (
    <Page
      title="Choose calls"
      subtitle={`${formatCount(selectedIds.length)} selected`}
      onLeadingPress={onClose}
      isScrollable={false}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <QueryView query={callsQuery}>
        {(calls) => <CallOptions unassignedCalls={calls} selectedIds={selectedIds} onChange={onChange} />}
      </QueryView>
    </Page>
  );
}
