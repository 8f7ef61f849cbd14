import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function TrackScreen(): ReactNode {
  return <Screen title="Track">{null}</Screen>;
}
