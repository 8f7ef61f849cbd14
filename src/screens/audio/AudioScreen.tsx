import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function AudioScreen(): ReactNode {
  return <Screen title="Audio">{null}</Screen>;
}
