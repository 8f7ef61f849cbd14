import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useTour } from '../../../shared/useTour';
import { useWording } from '../../../shared/useWording';

export function CityTitle({ compact }: { compact?: boolean }): ReactNode {
  const { t, local } = useWording();
  const { pack, stops } = useTour();
  return (
    <View className="min-h-touch justify-center">
      {!compact && (
        <Text variant="label" tone="candle">
          {t('map.eyebrow', { count: stops.length })}
        </Text>
      )}
      <Text variant="title" aria-level={1}>
        {local(pack.city)}
      </Text>
    </View>
  );
}
