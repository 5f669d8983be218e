import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function FindScreen(): ReactNode {
  return <Screen />;
}
