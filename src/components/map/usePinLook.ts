import type { Stop } from '../../core/tour';
import { useWording } from '../../shared/useWording';
import { useIsVisited } from '../../stores/visitStore';

interface PinLook {
  visited: boolean;
  identity: { testID: string; 'aria-label': string };
}

/** Puts into words all that a pin shows by number, colour and shape. */
export function usePinLook({ window, subject, themes }: Stop): PinLook {
  const { t, local, kindAndDate } = useWording();
  const visited = useIsVisited(window.id);
  const parts = [
    t('common.windowNumber', { number: window.number }),
    local(window.title),
    ...themes.map(theme => local(theme.name)),
    kindAndDate(subject),
    ...(visited ? [t('common.visited')] : []),
  ];
  return { visited, identity: { testID: `pin-${window.id}`, 'aria-label': parts.join(', ') } };
}
