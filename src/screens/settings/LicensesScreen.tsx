import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function LicensesScreen(): ReactNode {
  return <Screen />;
}
