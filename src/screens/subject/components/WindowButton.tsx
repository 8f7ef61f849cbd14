import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import type { TimeWindow } from '../../../core/model/content';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { useWording } from '../../../shared/useWording';

export function WindowButton({ window, main }: { window: TimeWindow; main: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useWording();

  const open = (): void => {
    const { routes, index } = navigation.getState();
    const beneath = routes[index - 1];
    const cameFromIt =
      beneath?.name === 'Window' && (beneath.params as { windowId: string }).windowId === window.id;
    if (cameFromIt) navigation.goBack();
    else navigation.navigate('Window', { windowId: window.id });
  };

  return (
    <Button
      kind={main ? 'main' : 'plain'}
      icon={MapPin}
      label={t('place.toWindow', { number: window.number })}
      className="grow"
      onPress={open}
    />
  );
}
