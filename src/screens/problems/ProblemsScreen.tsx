import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function ProblemsScreen(): ReactNode {
  return <Screen />;
}
