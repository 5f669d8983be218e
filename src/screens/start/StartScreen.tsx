import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function StartScreen(): ReactNode {
  return <Screen />;
}
