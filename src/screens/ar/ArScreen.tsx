import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function ArScreen(): ReactNode {
  return <Screen title="Ar">{null}</Screen>;
}
