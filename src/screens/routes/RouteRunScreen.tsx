import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function RouteRunScreen(): ReactNode {
  return <Screen title="RouteRun">{null}</Screen>;
}
