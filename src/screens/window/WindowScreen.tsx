import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function WindowScreen(): ReactNode {
  return <Screen title="Window">{null}</Screen>;
}
