import { RefreshControl } from 'react-native';

import { FIXED_COLORS } from '../constants/theme';
import { useAsyncHandler } from '../hooks/useAsyncHandler';

/** A RefreshControl that spins until `onRefresh` settles. Android passes the scroll view as its child. */
export function PullToRefresh({ onRefresh, ...props }) {
  const [refresh, isRefreshing] = useAsyncHandler(onRefresh);
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={() => refresh()}
      colors={[FIXED_COLORS.brand]}
      tintColor={FIXED_COLORS.brand}
    />
  );
}
