import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function NavigateScreen(): ReactNode {
  return <Screen title="Navigate">{null}</Screen>;
}
