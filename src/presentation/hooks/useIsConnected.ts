import { useStore } from 'zustand';
import { useAppServices } from '../providers/services';

export function useIsConnected(): boolean {
  return useStore(useAppServices().connection.store, state => state.isConnected);
}
