import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import type { RunProgress } from '../../../core/routes/run';
import { useWording } from '../../../shared/useWording';

export function RunProgressBar({ progress }: { progress: RunProgress }): ReactNode {
  const { t } = useWording();
  const { position, stops } = progress;
  return (
    <View className="flex-row items-center gap-3">
      <Text aria-live="polite" variant="strong" tone="candle">
        {`${position}/${stops.length}`}
      </Text>
      <View className="flex-1">
        <ProgressBar
          fraction={position / stops.length}
          label={t('routes.run.progress', { position, total: stops.length })}
        />
      </View>
    </View>
  );
}
