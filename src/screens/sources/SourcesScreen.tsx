import type { ReactNode } from 'react';
import { SourceBrowser } from './components/SourceBrowser';

export function SourcesScreen(): ReactNode {
  return <SourceBrowser />;
}
