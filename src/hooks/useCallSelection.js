import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useBackHandler } from './useBackHandler';

/** Returns a selection among `calls`. `selectedIds` is a Set while the user selects, and null otherwise. */
export function useCallSelection(calls, { isAlwaysSelecting = false } = {}) {
  const [selectedIds, setSelectedIds] = useState(isAlwaysSelecting ? new Set() : null);
  const isSelecting = selectedIds !== null;
  const stopSelecting = () => setSelectedIds(null);
  useBackHandler(useIsFocused() && isSelecting && !isAlwaysSelecting, stopSelecting);

  const selectedCalls = useMemo(
    () => (selectedIds ? calls.filter(({ id }) => selectedIds.has(id)) : []),
    [calls, selectedIds],
  );

  const toggleCall = useCallback(({ id }) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  return {
    isSelecting,
    selectedIds,
    selectedCalls,
    toggleCall,
    stopSelecting,
    startSelecting: () => setSelectedIds(new Set()),
    selectCalls: (addedCalls) => setSelectedIds(new Set([...selectedIds, ...addedCalls.map(({ id }) => id)])),
  };
}
