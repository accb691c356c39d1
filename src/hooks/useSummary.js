import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../context/workspace';
import { getLocalDate } from '../utils/time';

export function useSummary() {
  const { api } = useWorkspace();
  return useQuery({ queryKey: ['summary'], queryFn: () => api.getSummary(getLocalDate()) });
}
