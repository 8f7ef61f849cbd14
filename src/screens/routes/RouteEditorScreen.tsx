import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function RouteEditorScreen(): ReactNode {
  return <Screen title="RouteEditor">{null}</Screen>;
}
