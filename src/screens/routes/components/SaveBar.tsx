import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { MIN_STOPS } from '../../../core/routes/userRoutes';
import type { Stop } from '../../../core/tour';
import { useWording } from '../../../shared/useWording';
import { RouteSummary } from './RouteSummary';

interface Props {
  stops: Stop[];
  tooFewStops: boolean;
  onSave: () => void;
}

export function SaveBar({ stops, tooFewStops, onSave }: Props): ReactNode {
  const { t } = useWording();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View className="shrink grow-[3] basis-[8rem]">
        {tooFewStops ? (
          <Text role="alert" variant="small" tone="alarm">
            {t('routes.editor.tooFew', { min: MIN_STOPS })}
          </Text>
        ) : (
          <RouteSummary stops={stops} />
        )}
      </View>
      <Button kind="main" className="grow" label={t('routes.editor.save')} onPress={onSave} />
    </View>
  );
}
