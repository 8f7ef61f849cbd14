import { useDeferredValue } from 'react';

/** False in the first render alone, so that what matters most on a screen is painted first. */
export const useIsPastFirstFrame = (): boolean => useDeferredValue(true, false);
