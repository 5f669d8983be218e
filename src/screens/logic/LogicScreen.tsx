import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function LogicScreen(): ReactNode {
  return <Screen />;
}
