import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/ui/Banner';
import { useWording } from '../../../shared/useWording';

export function RemovedNotice({ count }: { count: number }): ReactNode {
  const { t } = useWording();
  return count > 0 && <Banner icon={MapPinOff} message={t('routes.removed', { count })} />;
}
