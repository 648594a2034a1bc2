import { formatCount } from '../../utils/numbers';
import { Button } from '../common/Button';

/** Returns the `Page` header props while the user selects. "Select all" adds `visibleCalls`. */
export function getSelectionHeader(selection, visibleCalls) {
  const { selectedIds, selectedCalls, selectCalls, startSelecting, stopSelecting } = selection;
  const isEverySelected = visibleCalls.every(({ id }) => selectedIds.has(id));
  return {
    title: selectedCalls.length > 0 ? `${formatCount(selectedCalls.length)} selected` : 'Select calls',
    leading: 'close',
    onLeadingPress: stopSelecting,
    actions: visibleCalls.length > 0 && (
      <Button
        label={isEverySelected ? 'Select none' : 'Select all'}
        variant="plain"
        isCompact
        onPress={isEverySelected ? startSelecting : () => selectCalls(visibleCalls)}
      />
    ),
  };
}
