import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function SourceScreen(): ReactNode {
  return <Screen title="Source">{null}</Screen>;
}
