import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const WorkspaceContext = createContext(null);

/** @returns {ReturnType<typeof import('../services/workspace').createWorkspace>} */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}

/** @returns {import('../api/schema').components['schemas']['Profile'] & { isAdmin: boolean }} */
export function useProfile() {
  const { installer, dealer, requiresCurrentPassword } = useStore(useWorkspace().profileStore);
  return { installer, dealer, requiresCurrentPassword, isAdmin: installer.role === 'admin' };
}

export function usePendingActions() {
  return useStore(useWorkspace().queue.store, (state) => state.actions);
}
