import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { NotFound } from '../../components/NotFound';
import type { Stop } from '../../core/tour';
import type { ScreenProps } from '../../shared/useAppNavigation';
import { useTour } from '../../shared/useTour';
import { CompareView } from './components/CompareView';
import { LiveView } from './components/LiveView';
import { StorySheet } from './components/StorySheet';
import { useCameraChoice } from './useCameraChoice';
import { usePhotoChoice } from './usePhotoChoice';

export function ArScreen({ route }: ScreenProps<'Ar'>): ReactNode {
  const stop = useTour().stopById.get(route.params.windowId);
  return stop ? <ArView key={stop.window.id} stop={stop} /> : <NotFound />;
}

function ArView({ stop }: { stop: Stop }): ReactNode {
  const camera = useCameraChoice();
  const photos = usePhotoChoice(stop.overlays);
  const [storyOpen, setStoryOpen] = useState(false);
  const Mode = camera.comparing ? CompareView : LiveView;

  return (
    <View className="flex-1 overflow-hidden bg-night web:overflow-clip">
      <Mode stop={stop} photos={photos} camera={camera} onStory={() => setStoryOpen(true)} />
      {storyOpen && <StorySheet stop={stop} onClose={() => setStoryOpen(false)} />}
    </View>
  );
}
