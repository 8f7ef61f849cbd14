import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function RoutesScreen(): ReactNode {
  return <Screen title="Routes">{null}</Screen>;
}
