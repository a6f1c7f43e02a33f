import { onlineManager } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '#shared/theme';
import { showErrorToast } from '../overlays/toastStore';

/** Shows the indicator for a pull only, never for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = (): void => {
    // An offline refetch would stay pending until the connection returns.
    if (!onlineManager.isOnline()) return showErrorToast({ code: 'network_error' });
    setIsRefreshing(true);
    onRefresh()
      .catch(showErrorToast)
      .finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceHigh}
    />
  );
}
