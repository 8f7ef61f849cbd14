import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function SavedScreen(): ReactNode {
  return <Screen title="Saved">{null}</Screen>;
}
