import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function AddToRouteScreen(): ReactNode {
  return <Screen title="AddToRoute">{null}</Screen>;
}
