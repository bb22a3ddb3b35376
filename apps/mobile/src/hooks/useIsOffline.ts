import { useStore } from 'zustand';
import { connectivityStore } from '../services/connectivity';

export function useIsOffline(): boolean {
  return useStore(connectivityStore, (state) => state.isOffline);
}
