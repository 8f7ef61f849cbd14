import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useTour } from '../../../shared/useTour';
import { useWording } from '../../../shared/useWording';
import { ask } from '../../../stores/dialogStore';
import { clearRun, useRunStore } from '../../../stores/runStore';
import { clearVisits, useVisitStore } from '../../../stores/visitStore';
import { FoldedStops } from '../../routes/components/FoldedStops';

export function VisitsCard(): ReactNode {
  const { t } = useWording();
  const { stops } = useTour();
  const visits = useVisitStore(state => state.value);
  const hasRun = useRunStore(state => state.value !== null);
  const visited = stops.filter(stop => visits.some(visit => visit.windowId === stop.window.id));

  const reset = async (): Promise<void> => {
    const confirmed = await ask({
      title: t('saved.resetTitle'),
      message: t('saved.resetBody'),
      confirmLabel: t('saved.resetConfirm'),
      cancelLabel: t('common.cancel'),
      destructive: true,
    });
    if (confirmed && (await clearVisits())) await clearRun();
  };

  return (
    <Card highlighted>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" className="shrink">
          {t('saved.visited')}
        </Text>
        <Text variant="title" tone="candle" role="none">
          {`${visited.length}/${stops.length}`}
        </Text>
      </View>
      <ProgressBar fraction={visited.length / stops.length} label={t('saved.visited')} />
      {visited.length > 0 ? (
        <FoldedStops
          stops={visited}
          showLabel={t('saved.showVisited')}
          hideLabel={t('saved.hideVisited')}
        />
      ) : (
        <Text variant="small" tone="ash">
          {t('saved.noVisits')}
        </Text>
      )}
      {(visits.length > 0 || hasRun) && (
        <Button icon={RotateCcw} label={t('saved.reset')} onPress={() => void reset()} />
      )}
    </Card>
  );
}
