import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

/** @returns {ReturnType<typeof import('../services/appServices').createAppServices>} */
export function useServices() {
  return useContext(ServicesContext);
}

/** @returns {ReturnType<typeof import('../adapters').createNativeAdapters>} */
export function useAdapters() {
  return useServices().adapters;
}

export function useIsOnline() {
  return useStore(useServices().networkStore, (state) => state.isOnline);
}
