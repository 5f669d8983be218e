import { findRuleMismatch } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCellStyles } from './cellStyles';
import type { LayoutColumn } from './gridLayout';
import { getLineCount } from './rowLayout';
import { RuleNumber } from './RuleNumber';
import { RuleRow } from './RuleRow';
import type { GridPresses } from './useGridPresses';
import { useMountedRules, type MountedRulesSource } from './useMountedRules';

interface MountedRulesProps extends MountedRulesSource {
  readonly presses: GridPresses;
}

/** Scrolling renders only this and `MountedRows`, and neither the scroll views nor their gestures. */
export function MountedNumbers({ presses, ...source }: MountedRulesProps): ReactNode {
  const { t } = useTranslation();
  const { table } = source;
  return useMountedRules(source).map(({ rule, ruleIndex, top, height }) => (
    <RuleNumber
      key={ruleIndex}
      ruleIndex={ruleIndex}
      top={top}
      height={height}
      isMismatched={findRuleMismatch(table, rule) !== undefined}
      hasGrip={table.isEditable}
      presses={presses}
      t={t}
    />
  ));
}

interface MountedRowsProps extends MountedRulesProps {
  /** The columns in and near the viewport. */
  readonly columns: readonly LayoutColumn[];
}

export function MountedRows({ columns, presses, ...source }: MountedRowsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useCellStyles();
  const { layout } = source;
  return (
    <>
      {useMountedRules(source).map(({ rule, ruleIndex, top, height }) => (
        <RuleRow
          key={rule.key}
          rule={rule}
          ruleIndex={ruleIndex}
          columns={columns}
          top={top}
          height={height}
          lineCount={getLineCount(layout, height)}
          presses={presses}
          t={t}
        />
      ))}
      {columns.map(
        ({ id, x, width, hasDoubleBorder }) =>
          hasDoubleBorder && <View key={id} style={[styles.doubleBorder, { right: layout.width - x - width }]} />,
      )}
    </>
  );
}
