import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StopRow } from '../../../components/StopRow';
import { Text } from '../../../components/ui/Text';
import type { Source } from '../../../core/model/content';
import { lookUp } from '../../../core/tour';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { useTour } from '../../../shared/useTour';
import { useWording } from '../../../shared/useWording';

export function SourceDetails({ source }: { source: Source }): ReactNode {
  const navigation = useAppNavigation();
  const { t, local, date } = useWording();
  const stops = lookUp(useTour().stopById, source.windowIds);

  return (
    <View className="w-full max-w-measure gap-3 self-center px-gutter pb-8 pt-3">
      <View className="gap-1">
        {source.standIn && (
          <Text variant="label" tone="candle">
            {t('common.standIn')}
          </Text>
        )}
        <Text variant="heading">{local(source.title)}</Text>
        <Text variant="caption" tone="ash">
          {source.date ? date(source.date) : t('sources.undated')}
        </Text>
      </View>
      <Text selectable>{local(source.caption)}</Text>
      <View className="gap-1">
        <Text variant="label" tone="ash">
          {t('sources.credit')}
        </Text>
        <Text selectable variant="small">
          {source.credit}
        </Text>
      </View>
      {stops.length > 0 && (
        <View>
          <Text variant="label" tone="ash">
            {t('sources.windows')}
          </Text>
          {stops.map(stop => (
            <StopRow
              key={stop.window.id}
              stop={stop}
              onPress={() => navigation.push('Window', { windowId: stop.window.id })}
            />
          ))}
        </View>
      )}
    </View>
  );
}
