import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function EditorScreen(): ReactNode {
  return <Screen />;
}
