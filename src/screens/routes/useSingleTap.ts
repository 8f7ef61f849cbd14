import { useEffect, useRef, useState } from 'react';

/** Longer than the gap between the two taps of a double tap. */
const DOUBLE_TAP_MS = 500;

export interface SingleTap {
  busy: boolean;
  once: (action: () => Promise<unknown>) => void;
}

/** Ignores taps while an action runs, and for a moment after the tap that began it. */
export function useSingleTap(): SingleTap {
  const [busy, setBusy] = useState(false);
  // Two taps can come before one render.
  const locked = useRef(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const once: SingleTap['once'] = action => {
    if (locked.current) return;
    locked.current = true;
    setBusy(true);
    const moment = new Promise<void>(resolve => {
      timer.current = setTimeout(resolve, DOUBLE_TAP_MS);
    });
    void Promise.all([action(), moment]).finally(() => {
      locked.current = false;
      setBusy(false);
    });
  };
  return { busy, once };
}
