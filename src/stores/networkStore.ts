import { create } from 'zustand';
import { watchConnection, type Connection } from '../services/network';

export const useNetworkStore = create<Connection>(() => ({ offline: false, metered: false }));

/** Keeps the store current until the returned function is called. */
export function watchNetwork(): () => void {
  return watchConnection(connection => useNetworkStore.setState(connection));
}
