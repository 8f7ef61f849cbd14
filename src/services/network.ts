import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { Platform } from 'react-native';

/** A hint: a request may work while offline and fail while online. */
export interface Connection {
  offline: boolean;
  /** Data may cost money. */
  metered: boolean;
}

function onCellularInBrowser(): boolean {
  const { connection } = navigator as { connection?: { type?: string; saveData?: boolean } };
  return connection?.type === 'cellular' || connection?.saveData === true;
}

function toConnection({ isConnected, type }: NetworkState): Connection {
  const offline = isConnected === false;
  const metered =
    Platform.OS === 'web'
      ? onCellularInBrowser()
      : type !== NetworkStateType.WIFI && type !== NetworkStateType.ETHERNET;
  return { offline, metered: metered && !offline };
}

export async function readConnection(): Promise<Connection> {
  return toConnection(await getNetworkStateAsync().catch(() => ({})));
}

/** Reports the connection now and at each change, until the returned function is called. */
export function watchConnection(listener: (connection: Connection) => void): () => void {
  let firstReadIsStale = false;
  const subscription = addNetworkStateListener(state => {
    firstReadIsStale = true;
    listener(toConnection(state));
  });
  void readConnection().then(connection => firstReadIsStale || listener(connection));
  return () => {
    firstReadIsStale = true;
    subscription.remove();
  };
}
