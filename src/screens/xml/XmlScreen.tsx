import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function XmlScreen(): ReactNode {
  return <Screen />;
}
