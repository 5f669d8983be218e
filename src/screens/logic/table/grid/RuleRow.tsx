import type { Rule } from '@terrace/dmn';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useFeelHighlighter } from '../../feel/FeelText';
import { describeCell } from '../tableLabels';
import { getDialect, getEntryText } from '../tableStructure';
import { CellContent, getDisplayedText } from './CellContent';
import { useCellStyles } from './cellStyles';
import type { LayoutColumn } from './gridLayout';
import { ACTIVATE_ACTIONS } from './PressArea';
import type { GridPresses } from './useGridPresses';

interface RuleRowProps {
  readonly rule: Rule;
  readonly ruleIndex: number;
  /** The columns in and near the viewport. */
  readonly columns: readonly LayoutColumn[];
  readonly top: number;
  readonly height: number;
  readonly lineCount: number;
  readonly presses: GridPresses;
  /** A prop, because `useTranslation` takes as long to mount as several cells. */
  readonly t: TFunction;
}

/** The cells of one rule. The selection and the typed text are drawn over it, so they never render it again. */
export const RuleRow = memo(function RuleRow(props: RuleRowProps): ReactNode {
  const { rule, ruleIndex, columns, top, height, lineCount, presses, t } = props;
  const styles = useCellStyles();
  const highlightText = useFeelHighlighter();
  const ruleLabel = t('logic.grid.rule', { ruleNumber: ruleIndex + 1 });

  function renderContent(text: string | undefined, column: LayoutColumn): ReactNode {
    if (text === undefined) {
      return <CellContent text={text} column={column} />;
    }
    const { style, children } = highlightText(getDisplayedText(text), getDialect(column.kind));
    return (
      <Text numberOfLines={lineCount} style={style}>
        {children}
      </Text>
    );
  }

  // The cell is a view, because iOS keeps the name and position of an accessible text until its string changes.
  function renderCell(column: LayoutColumn): ReactNode {
    const { id, gridIndex, width, isExtra } = column;
    const text = getEntryText(rule, column);
    const isInvalid = isExtra === (text !== undefined);
    const activateCell = (): void => presses.onPress({ ruleIndex, gridIndex });
    return (
      <View
        key={id}
        role="cell"
        accessible
        aria-label={describeCell(ruleLabel, column.name, isExtra ? (text ?? '') : text)}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={activateCell}
        onAccessibilityTap={activateCell}
        style={[styles.cell, isExtra && styles.unavailable, isInvalid && styles.invalid, { width }]}
      >
        {renderContent(text, column)}
      </View>
    );
  }

  return (
    <View role="row" testID="rule-row" style={[styles.row, { top, height, left: columns[0]?.x }]}>
      {columns.map(renderCell)}
    </View>
  );
});
