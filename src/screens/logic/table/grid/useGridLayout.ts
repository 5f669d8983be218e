import type { DecisionTable } from '@terrace/dmn';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useLogicStore } from '../../logicStore';
import { layOutColumns } from './columnLayout';
import { getGridMetrics, type GridLayout } from './gridLayout';
import { createLineCounter, layOutRows } from './rowLayout';

/** `columns` keeps its identity for as long as no column changes, so that an edit renders only its own row. */
export function useGridLayout(table: DecisionTable, gridWidth: number): GridLayout {
  useTranslation();
  const { fontScale } = useWindowDimensions();
  const userWidths = useLogicStore((state) => state.columnWidths);
  const { rules } = table;
  const metrics = useMemo(() => getGridMetrics(rules.length, fontScale), [rules.length, fontScale]);
  const currentColumns = layOutColumns(table, {
    fontScale,
    availableWidth: gridWidth - metrics.numberWidth,
    userWidths,
  });

  const [stored, setStored] = useState(() => ({
    columns: currentColumns,
    fontScale,
    lineCounter: createLineCounter(currentColumns, fontScale),
  }));
  const isUnchanged =
    stored.fontScale === fontScale &&
    stored.columns.length === currentColumns.length &&
    stored.columns.every((column, gridIndex) => shallow(column, currentColumns[gridIndex]));
  const current = isUnchanged
    ? stored
    : {
        columns: currentColumns,
        fontScale,
        lineCounter: createLineCounter(currentColumns, fontScale, stored.lineCounter),
      };
  if (!isUnchanged) {
    setStored(current);
  }
  const { columns } = current;
  const { countLines } = current.lineCounter;

  return useMemo(() => {
    const rowOffsets = layOutRows(rules, metrics, countLines);
    const width = columns.reduce((sum, column) => sum + column.width, 0);
    return { ...metrics, columns, rowOffsets, width, height: rowOffsets[rules.length] ?? 0 };
  }, [rules, metrics, columns, countLines]);
}
