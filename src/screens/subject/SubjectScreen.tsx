import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function SubjectScreen(): ReactNode {
  return <Screen title="Subject">{null}</Screen>;
}
