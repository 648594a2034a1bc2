import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

/** Returns the `refreshControl` of a scroll view that awaits `onRefresh()`, or undefined without it. */
export function useRefreshControl(onRefresh, { isEnabled = true } = {}) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      enabled={isEnabled || isRefreshing}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
