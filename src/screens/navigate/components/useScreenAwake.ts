import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { useIsShowing } from '../../../shared/useIsShowing';

// A browser may have no wake lock, or refuse it; the screen then dims as usual.
const ignore = (): void => undefined;

/** A browser drops the lock when the page is hidden, so it is taken at each return. */
export function useScreenAwake(): void {
  const showing = useIsShowing();
  const tag = useId();
  useEffect(() => {
    if (!showing) return;
    const taken = activateKeepAwakeAsync(tag);
    taken.catch(ignore);
    return () => void taken.then(() => deactivateKeepAwake(tag)).catch(ignore);
  }, [showing, tag]);
}
