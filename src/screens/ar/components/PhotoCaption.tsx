import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RoundButton } from '../../../components/ui/RoundButton';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../shared/useWording';
import type { PhotoChoice } from '../usePhotoChoice';

export function PhotoCaption({ photos }: { photos: PhotoChoice }): ReactNode {
  const { t, local } = useWording();
  const { overlay, index, count, step } = photos;

  return (
    <View className="gap-1 px-1">
      <View className="flex-row items-center gap-2">
        <Text variant="caption" tone="candle" className="flex-1">
          {overlay.year}
        </Text>
        {count > 1 && (
          <>
            <RoundButton icon={ChevronLeft} label={t('ar.previous')} onPress={() => step(-1)} />
            <Text
              variant="smallStrong"
              aria-live="polite"
              accessibilityHint={t('ar.position', { number: index + 1, total: count })}
            >
              {index + 1}/{count}
            </Text>
            <RoundButton icon={ChevronRight} label={t('ar.next')} onPress={() => step(1)} />
          </>
        )}
      </View>
      <Text variant="small">{local(overlay.caption)}</Text>
      <Text variant="fine" tone="ash">
        {overlay.credit}
      </Text>
    </View>
  );
}
