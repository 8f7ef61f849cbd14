import type { ReactNode } from 'react';
import { FirstRunScreen } from '../screens/firstRun/FirstRunScreen';
import { usePackStore } from '../stores/packStore';
import { TourStack } from './TourStack';

export function RootNavigator(): ReactNode {
  const hasTour = usePackStore(state => state.tour !== undefined);
  return hasTour ? <TourStack /> : <FirstRunScreen />;
}
