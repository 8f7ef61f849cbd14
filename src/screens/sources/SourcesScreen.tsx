import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function SourcesScreen(): ReactNode {
  return <Screen title="Sources">{null}</Screen>;
}
