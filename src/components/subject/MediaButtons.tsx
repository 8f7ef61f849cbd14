import Headphones from 'lucide-react-native/icons/headphones';
import Images from 'lucide-react-native/icons/images';
import { useMemo, type ReactNode } from 'react';
import type { TimeWindow } from '../../core/model/content';
import { sourcesAt } from '../../core/tour';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useTour } from '../../shared/useTour';
import { useWording } from '../../shared/useWording';
import { Button } from '../ui/Button';

/** A window's sources and audio, for a wrapping row. */
export function MediaButtons({ window: { id, audioId } }: { window: TimeWindow }): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useWording();
  const tour = useTour();
  const number = useMemo(() => sourcesAt(tour, id).length, [tour, id]);

  return (
    <>
      <Button
        icon={Images}
        label={t('place.sources', { number })}
        disabled={number === 0}
        className="grow"
        onPress={() => navigation.push('WindowSources', { windowId: id })}
      />
      {audioId && (
        <Button
          icon={Headphones}
          label={t('place.audioIntro')}
          className="grow"
          onPress={() => navigation.push('Track', { trackId: audioId })}
        />
      )}
    </>
  );
}
