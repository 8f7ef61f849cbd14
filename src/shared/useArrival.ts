import { useCallback } from 'react';
import { nextArrivalTime, type Fix } from '../core/arrival';
import type { LatLng } from '../core/geo';
import type { Stop } from '../core/tour';
import { tickForSuccess } from '../services/haptics';
import { ask } from '../stores/dialogStore';
import { useLocationStore } from '../stores/locationStore';
import { markVisited } from '../stores/visitStore';
import { useAppNavigation } from './useAppNavigation';
import { useLocationWatch } from './useLocationWatch';
import { useWhileShowing } from './useWhileShowing';
import { currentWording } from './useWording';

/** Calls `onArrival` at most once, unless the returned function is called first. */
function watchArrival(target: LatLng, onArrival: () => void): () => void {
  let dueAtMs: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const weigh = (fix: Fix | undefined): void => {
    const next = fix && nextArrivalTime(dueAtMs, fix, target, Date.now());
    if (next === dueAtMs) return;
    dueAtMs = next;
    clearTimeout(timer);
    if (next === undefined) return;
    timer = setTimeout(() => {
      unsubscribe();
      onArrival();
    }, next - Date.now());
  };
  const unsubscribe = useLocationStore.subscribe(({ fix }, before) => {
    if (fix !== before.fix) weigh(fix);
  });

  // Someone who already stands there may get no further fix.
  const { fix, fixHolds } = useLocationStore.getState();
  if (fix && fixHolds) weigh({ ...fix, takenAtMs: Date.now() });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Resolves to whether the user wants the AR view. Two screens that watch one stop ask once. */
async function announceArrival({ window, subject }: Stop): Promise<boolean> {
  void markVisited(window.id, 'arrival');
  if (useLocationStore.getState().arrivedAtId === window.id) return false;
  useLocationStore.setState({ arrivedAtId: window.id });
  tickForSuccess();
  const { t, local, kindAndDate } = currentWording();
  return ask({
    eyebrow: kindAndDate(subject),
    title: t('navigate.openArQuestion'),
    message: t('navigate.arrivedAt', { number: window.number, title: local(window.title) }),
    confirmLabel: t('navigate.openAr'),
    cancelLabel: t('navigate.notNow'),
  });
}

/** Watches for arrival at the stop while this screen is showing. */
export function useArrival(stop: Stop): void {
  const navigation = useAppNavigation();
  useLocationWatch();

  useWhileShowing(
    useCallback(
      () =>
        watchArrival(stop.window, async () => {
          if (await announceArrival(stop)) navigation.navigate('Ar', { windowId: stop.window.id });
        }),
      [stop, navigation],
    ),
  );
}
