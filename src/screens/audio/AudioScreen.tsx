import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { useTour } from '../../shared/useTour';
import { useWording } from '../../shared/useWording';
import { useAudioStore } from '../../stores/audioStore';
import { TrackCard } from './components/TrackCard';

export function AudioScreen(): ReactNode {
  const { t } = useWording();
  const { tracks } = useTour().pack;
  const current = useAudioStore(state => state.cue?.track) ?? tracks[0];

  return (
    <Screen title={t('common.tabs.Audio')}>
      {tracks.map(track => (
        <TrackCard key={track.id} track={track} open={track === current} />
      ))}
      {!current && (
        <EmptyState icon={Headphones} title={t('audio.noneTitle')} message={t('audio.noneBody')} />
      )}
    </Screen>
  );
}
