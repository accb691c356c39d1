import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

/** A `useQuery` that makes no request while its screen is covered, and refetches on the return. */
export function useFocusedQuery({ enabled = true, ...options }) {
  const isFocused = useIsFocused();
  return useQuery({ ...options, enabled: enabled && isFocused });
}
