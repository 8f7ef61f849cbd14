import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function MapScreen(): ReactNode {
  return <Screen title="Map">{null}</Screen>;
}
