import type { RoutePlan } from '../../core/model/routes';
import { isSameRoute } from '../../core/routes/plans';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useWording } from '../../shared/useWording';
import { ask } from '../../stores/dialogStore';
import { setRunState, startRun } from '../../stores/runStore';
import { useRun } from './useRun';
import { useSingleTap } from './useSingleTap';

interface RouteStarter {
  isUnderWay: (plan: RoutePlan) => boolean;
  /** Opens Route Run. A route that is under way is resumed; another replaces it after a question. */
  start: (plan: RoutePlan) => void;
}

export function useStartRoute(): RouteStarter {
  const navigation = useAppNavigation();
  const { t } = useWording();
  const { once } = useSingleTap();
  const open = useRun();
  const unfinished = open?.current && open.run;
  const isUnderWay = (plan: RoutePlan): boolean => !!unfinished && isSameRoute(unfinished, plan);

  const mayStart = async (): Promise<boolean> =>
    !unfinished ||
    ask({
      title: t('routes.replaceTitle'),
      message: t('routes.replaceBody', { name: unfinished.name }),
      confirmLabel: t('routes.replaceConfirm'),
      cancelLabel: t('common.cancel'),
    });

  const start = async (plan: RoutePlan): Promise<void> => {
    const running = isUnderWay(plan)
      ? await setRunState('active')
      : (await mayStart()) && (await startRun(plan));
    if (running) navigation.navigate('RouteRun');
  };
  return { isUnderWay, start: plan => once(() => start(plan)) };
}
