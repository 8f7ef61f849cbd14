import { Platform } from 'react-native';

/** Has `public/offline.js` keep the web build's own files. A phone has them anyway. */
export async function keepAppForOfflineStarts(): Promise<void> {
  if (Platform.OS !== 'web' || __DEV__) return;
  try {
    await navigator.serviceWorker.register('/offline.js');
    const { active } = await navigator.serviceWorker.ready;
    active?.postMessage(performance.getEntriesByType('resource').map(entry => entry.name));
  } catch {
    // Some private windows allow no worker. The app then needs the network to start.
  }
}
