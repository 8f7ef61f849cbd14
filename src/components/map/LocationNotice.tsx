import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { openDeviceSettings } from '../../shared/outsideLinks';
import { useWording } from '../../shared/useWording';
import { useLocationStore } from '../../stores/locationStore';
import { Banner } from '../ui/Banner';

/** Says what keeps the app from knowing the position, if anything does. */
export function LocationNotice(): ReactNode {
  const { t } = useWording();
  const access = useLocationStore(state => state.access);
  if (access === 'precise' || access === 'unasked') return null;
  return (
    <Banner
      icon={LocateOff}
      message={t(`map.location.${access}`)}
      action={{ label: t('common.openSettings'), onPress: openDeviceSettings }}
    />
  );
}
