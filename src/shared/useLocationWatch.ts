import { useEffect } from 'react';
import { askForLocation, holdLocationWatch } from '../stores/locationStore';
import { useIsShowing } from './useIsShowing';

/** Keeps the position current while this screen is showing. Only with `prompt` does it ask. */
export function useLocationWatch({ prompt = false }: { prompt?: boolean } = {}): void {
  const showing = useIsShowing();
  useEffect(() => {
    if (!showing) return;
    if (prompt) void askForLocation();
    return holdLocationWatch();
  }, [showing, prompt]);
}
