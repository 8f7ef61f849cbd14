import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function WindowSourcesScreen(): ReactNode {
  return <Screen title="WindowSources">{null}</Screen>;
}
