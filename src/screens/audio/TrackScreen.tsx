import { useEffect, type ReactNode } from 'react';
import { NotFound } from '../../components/NotFound';
import { Screen } from '../../components/Screen';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { playTrack } from '../../shared/audioGuide';
import type { ScreenProps } from '../../shared/useAppNavigation';
import { useTour } from '../../shared/useTour';
import { useWording } from '../../shared/useWording';
import { Player } from './components/Player';

export function TrackScreen({ route }: ScreenProps<'Track'>): ReactNode {
  const { t, local } = useWording();
  const track = useTour().trackById.get(route.params.trackId);
  // Only a route that a link opened has a path, and a link should make no sound.
  const openedByButton = route.path === undefined;

  useEffect(() => {
    if (track && openedByButton) playTrack(track);
  }, [track, openedByButton]);

  if (!track) return <NotFound />;
  return (
    <Screen title={t('audio.intro')}>
      <Card highlighted heading={local(track.title)}>
        <Player track={track} />
      </Card>
      <Card heading={t('audio.transcript')}>
        <Text selectable>{local(track.transcript)}</Text>
      </Card>
    </Screen>
  );
}
