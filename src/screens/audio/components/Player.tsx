import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { RoundButton } from '../../../components/ui/RoundButton';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import type { AudioTrack } from '../../../core/model/content';
import { candleGlow, palette } from '../../../core/tokens';
import { playTrack, skipInTrack } from '../../../shared/audioGuide';
import { useViewport } from '../../../shared/useViewport';
import { useWording } from '../../../shared/useWording';
import { pauseAudio, useAudioStore } from '../../../stores/audioStore';
import { Scrubber } from './Scrubber';

const SKIP_SECONDS = 15;

/** The controls of one track, which need not be the one that is playing. */
export function Player({ track }: { track: AudioTrack }): ReactNode {
  const { t } = useWording();
  const playing = useAudioStore(state => state.cue?.track === track && state.playing);
  const failure = useAudioStore(state => state.cue?.track === track && state.failure);
  // Three buttons with large text do not fit side by side on a small phone.
  const { width, textScale } = useViewport();
  const Skip = width / textScale < 240 ? RoundButton : Button;
  const skip = { seconds: SKIP_SECONDS };

  return (
    <View className="gap-3">
      <Scrubber track={track} />
      <View className="flex-row items-center justify-center gap-3">
        <Skip
          icon={RotateCcw}
          label={t('audio.skipAmount', skip)}
          aria-label={t('audio.back', skip)}
          onPress={() => skipInTrack(track, -SKIP_SECONDS)}
        />
        <Tappable
          aria-label={t(playing ? 'audio.pause' : 'audio.play')}
          className="h-14 w-14 items-center justify-center rounded-full bg-candle"
          style={{ boxShadow: candleGlow }}
          onPress={playing ? pauseAudio : () => playTrack(track)}
        >
          <Icon icon={playing ? Pause : Play} size={24} colour={palette.night} filled />
        </Tappable>
        <Skip
          icon={RotateCw}
          label={t('audio.skipAmount', skip)}
          aria-label={t('audio.forward', skip)}
          onPress={() => skipInTrack(track, SKIP_SECONDS)}
        />
      </View>
      {failure && <Banner isError icon={TriangleAlert} message={t(`audio.${failure}`)} />}
      <View className="gap-1 pt-1">
        {track.standIn && (
          <Text variant="label" tone="candle">
            {t('audio.synthetic')}
          </Text>
        )}
        <Text variant="small" tone="ash">
          {track.credit}
        </Text>
      </View>
    </View>
  );
}
