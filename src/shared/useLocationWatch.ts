import { useCallback } from 'react';
import { askForLocation, holdLocationWatch } from '../stores/locationStore';
import { useWhileShowing } from './useWhileShowing';

/** Keeps the position current while this screen is showing. Only with `prompt` does it ask. */
export function useLocationWatch({ prompt = false }: { prompt?: boolean } = {}): void {
  useWhileShowing(
    useCallback(() => {
      if (prompt) void askForLocation();
      return holdLocationWatch();
    }, [prompt]),
  );
}
