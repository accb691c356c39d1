import { useWorkspace } from '../../context/workspace';
import { usePagedList } from '../../hooks/usePagedList';

// The largest page, so that a filter can offer the whole team at once.
const PAGE_SIZE = 200;

export function useInstallers() {
  return usePagedList(['installers'], useWorkspace().api.listInstallers, { limit: PAGE_SIZE });
}
