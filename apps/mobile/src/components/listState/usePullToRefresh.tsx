import { colors } from '@tiltwatch/design-tokens';
import { useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { getPlatform } from '../../platform';

/** Returns a list's `refreshControl`. It spins for a pull only, not for a background refetch. */
export function usePullToRefresh(
  refetch: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { RefreshControl } = getPlatform();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
