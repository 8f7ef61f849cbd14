import type { ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { useWording } from '../../../shared/useWording';
import { ask } from '../../../stores/dialogStore';
import { clearRun } from '../../../stores/runStore';
import { useSingleTap } from '../useSingleTap';

export function EndRunButton(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useWording();
  const { once } = useSingleTap();

  const end = async (): Promise<void> => {
    const confirmed = await ask({
      title: t('routes.run.endTitle'),
      message: t('routes.run.endBody'),
      confirmLabel: t('routes.run.endConfirm'),
      cancelLabel: t('common.cancel'),
      destructive: true,
    });
    if (confirmed && (await clearRun())) navigation.popTo('Tabs', { screen: 'Routes' });
  };
  return <Button kind="quiet" label={t('routes.run.end')} onPress={() => once(end)} />;
}
