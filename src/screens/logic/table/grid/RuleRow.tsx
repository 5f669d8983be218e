import type { Rule } from '@terrace/dmn';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { i18n } from '../../../../i18n';
import { FeelText } from '../../feel/FeelText';
import { describeCell } from '../tableLabels';
import { getDialect, getEntryText } from '../tableStructure';
import { useCellStyles } from './cellStyles';
import type { LayoutColumn } from './gridLayout';
import type { GridPresses } from './useGridPresses';

/** More than the tallest row can display. */
const MAX_DISPLAYED_LENGTH = 2000;

interface CellContentProps {
  readonly text: string | undefined;
  readonly column: LayoutColumn;
  /** Unlimited when left out. */
  readonly lineCount?: number;
}

export function CellContent({ text, column, lineCount }: CellContentProps): ReactNode {
  if (text !== undefined) {
    const displayedText = text.slice(0, MAX_DISPLAYED_LENGTH).trim();
    return <FeelText text={displayedText} dialect={getDialect(column.kind)} numberOfLines={lineCount} />;
  }
  return column.isExtra ? null : (
    <AppText variant="captionStrong" color="error" numberOfLines={1}>
      {i18n.t('logic.grid.missingCell')}
    </AppText>
  );
}

interface RuleRowProps {
  readonly rule: Rule;
  readonly ruleIndex: number;
  /** The columns in and near the viewport. */
  readonly columns: readonly LayoutColumn[];
  readonly top: number;
  readonly height: number;
  readonly lineCount: number;
  readonly presses: GridPresses;
}

/** The cells of one rule. The selection and the typed text are drawn over it, so they never render it again. */
export const RuleRow = memo(function RuleRow(props: RuleRowProps): ReactNode {
  const { rule, ruleIndex, columns, top, height, lineCount, presses } = props;
  useTranslation();
  const styles = useCellStyles();
  return (
    <View role="row" testID="rule-row" style={[styles.row, { top, height, left: columns[0]?.x }]}>
      {columns.map((column) => {
        const position = { ruleIndex, gridIndex: column.gridIndex };
        const text = getEntryText(rule, column);
        const isInvalid = column.isExtra === (text !== undefined);
        return (
          <Pressable
            key={column.id}
            role="cell"
            tabIndex={-1}
            aria-label={describeCell(ruleIndex, column.name, column.isExtra ? (text ?? '') : text)}
            onPointerDown={(event) => presses.onPointerDown(position, event)}
            onPress={() => presses.onPress(position)}
            onLongPress={() => presses.onLongPress(position)}
            style={({ pressed }) => [
              styles.cell,
              { width: column.width },
              column.isExtra && styles.unavailable,
              isInvalid && styles.invalid,
              pressed && styles.pressed,
            ]}
          >
            <CellContent text={text} column={column} lineCount={lineCount} />
            {column.hasDoubleBorder && <View style={styles.doubleBorder} />}
          </Pressable>
        );
      })}
    </View>
  );
});
