import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../constants/theme';

/** Returns a RefreshControl that spins until the promise of `onRefresh` settles, or undefined. */
export default function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.brand}
        colors={[colors.brand]}
      />
    )
  );
}
