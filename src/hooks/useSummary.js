import { useWorkspace } from '../context/workspace';
import { getLocalDate } from '../utils/time';
import { useFocusedQuery } from './useFocusedQuery';

export function useSummary() {
  const { api } = useWorkspace();
  return useFocusedQuery({ queryKey: ['summary'], queryFn: () => api.getSummary(getLocalDate()) });
}
