import type { DecisionTable } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useLogicStore } from '../../logicStore';
import { ColumnSheet } from './ColumnSheet';
import { HitPolicySheet } from './HitPolicySheet';

export function TableSheets({ table }: { readonly table: DecisionTable }): ReactNode {
  const sheet = useLogicStore((state) => state.sheet);
  if (sheet?.name === 'column') {
    return <ColumnSheet table={table} kind={sheet.kind} columnIndex={sheet.columnIndex} />;
  }
  return sheet?.name === 'hitPolicy' && <HitPolicySheet table={table} />;
}
