import type { ReactNode } from 'react';
import { Text } from '../../../components/ui/Text';
import type { TimeWindow } from '../../../core/model/content';
import { useDistanceTo } from '../../../shared/useDistanceTo';
import { useLocationWatch } from '../../../shared/useLocationWatch';
import { useWording } from '../../../shared/useWording';

export function PlaceLine({ window }: { window: TimeWindow }): ReactNode {
  const { t, local } = useWording();
  useLocationWatch();
  const distance = useDistanceTo(window);
  return (
    <Text variant="small" tone="ash">
      {local(window.placeNow)}
      {distance && ' · '}
      {distance && <Text variant="smallStrong">{t('place.away', { distance })}</Text>}
    </Text>
  );
}
