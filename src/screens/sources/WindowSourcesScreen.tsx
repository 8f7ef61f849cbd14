import type { ReactNode } from 'react';
import { NotFound } from '../../components/NotFound';
import type { ScreenProps } from '../../shared/useAppNavigation';
import { useTour } from '../../shared/useTour';
import { SourceBrowser } from './components/SourceBrowser';

export function WindowSourcesScreen({ route }: ScreenProps<'WindowSources'>): ReactNode {
  const { windowId } = route.params;
  if (!useTour().stopById.has(windowId)) return <NotFound />;
  return <SourceBrowser key={windowId} presetWindowId={windowId} />;
}
