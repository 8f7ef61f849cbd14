import Blend from 'lucide-react-native/icons/blend';
import { startTransition, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Icon } from '../../../components/ui/Icon';
import { Slider } from '../../../components/ui/Slider';
import { Text } from '../../../components/ui/Text';
import { palette } from '../../../core/tokens';
import { useWording } from '../../../shared/useWording';
import { savePrefs, usePrefsStore } from '../../../stores/prefsStore';

const savedOpacity = (): number => usePrefsStore.getState().value.overlayOpacity;

export function OpacitySlider({ opacity }: { opacity: SharedValue<number> }): ReactNode {
  const { t } = useWording();
  const [percent, setPercent] = useState(savedOpacity);

  const show = (value: number): void => {
    opacity.set(value);
    // The photograph follows each frame; the figure may skip some.
    startTransition(() => setPercent(value));
  };
  const save = async (overlayOpacity: number): Promise<void> => {
    if (!(await savePrefs({ overlayOpacity }))) show(savedOpacity());
  };

  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon icon={Blend} size={18} colour={palette.ash} />
      <View className="flex-1">
        <Slider
          label={t('ar.opacity')}
          value={percent}
          max={100}
          valueText={`${percent}%`}
          keyStep={5}
          onSlide={show}
          onSettle={value => void save(value)}
        />
      </View>
      {/* A fixed width, so that the track does not shift under the finger. */}
      <Text aria-hidden variant="smallStrong" className="min-w-[2.75rem] text-right tabular-nums">
        {percent}%
      </Text>
    </View>
  );
}
