import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// A browser may have no wake lock, or refuse it; the screen then dims as usual.
const ignore = (): void => undefined;

/** Until the returned function is called. */
export function keepScreenAwake(tag: string): () => void {
  const taken = activateKeepAwakeAsync(tag);
  taken.catch(ignore);
  return () => void taken.then(() => deactivateKeepAwake(tag)).catch(ignore);
}
