import type { Rule } from '@terrace/dmn';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useFeelHighlighter } from '../../feel/FeelText';
import { describeCell } from '../tableLabels';
import { getDialect, getEntryText } from '../tableStructure';
import { CellContent, getDisplayedText } from './CellContent';
import { CELL_BORDER_WIDTH_PT, useCellStyles } from './cellStyles';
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
  readonly lineHeight: number;
  readonly presses: GridPresses;
  /** A prop, because `useTranslation` takes as long to mount as several cells. */
  readonly t: TFunction;
}

/** The cells of one rule. The selection and the typed text are drawn over it, so they never render it again. */
export const RuleRow = memo(function RuleRow(props: RuleRowProps): ReactNode {
  const { rule, ruleIndex, columns, top, height, lineCount, lineHeight, presses, t } = props;
  const styles = useCellStyles();
  const highlightText = useFeelHighlighter();
  const ruleLabel = t('logic.grid.rule', { ruleNumber: ruleIndex + 1 });

  function renderCell(column: LayoutColumn): ReactNode {
    const { id, gridIndex, kind, width, isExtra } = column;
    const text = getEntryText(rule, column);
    const label = describeCell(ruleLabel, column.name, isExtra ? (text ?? '') : text);
    const activateCell = (): void => presses.onPress({ ruleIndex, gridIndex });
    // A cell of one line, as most are, is centered by its padding and needs no view around its text.
    if (lineCount === 1 && text !== undefined && !isExtra) {
      const { style, children } = highlightText(getDisplayedText(text), getDialect(kind));
      return (
        <Text
          key={id}
          role="cell"
          accessible
          aria-label={label}
          accessibilityActions={ACTIVATE_ACTIONS}
          onAccessibilityAction={activateCell}
          numberOfLines={1}
          style={[style, styles.cell, { width, paddingTop: (height - CELL_BORDER_WIDTH_PT - lineHeight) / 2 }]}
        >
          {children}
        </Text>
      );
    }
    const isInvalid = isExtra === (text !== undefined);
    return (
      <View
        key={id}
        role="cell"
        accessible
        aria-label={label}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={activateCell}
        style={[styles.cell, styles.centered, isExtra && styles.unavailable, isInvalid && styles.invalid, { width }]}
      >
        <CellContent text={text} column={column} numberOfLines={lineCount} />
      </View>
    );
  }

  return (
    <View role="row" testID="rule-row" style={[styles.row, { top, height, left: columns[0]?.x }]}>
      {columns.map(renderCell)}
    </View>
  );
});
