import { getHitPolicyBadge, type DecisionTable } from '@terrace/dmn';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { describeHitPolicy } from '../../../i18n/describeHitPolicy';
import { useTheme } from '../../../theme';
import { CellContent } from '../table/grid/CellContent';
import { HEADER_FILLS, useCellStyles } from '../table/grid/cellStyles';
import { ColumnTitle } from '../table/grid/ColumnHeader';
import { layOutColumns } from '../table/grid/columnLayout';
import type { LayoutColumn } from '../table/grid/gridLayout';
import { HitPolicyBadge } from '../table/HitPolicyBadge';
import { getEntryText } from '../table/tableStructure';
import { useBoxStyles } from './Box';

const PREVIEW_CELL_COUNT = 100;
const NUMBER_WIDTH_PT = 52;
const LAYOUT_WIDTH_PT = 340;

/** Shows a nested table in the full grid, which holds any number of rules. */
export const OpenTableContext = createContext<((table: DecisionTable) => void) | null>(null);

/** The first rules of a table inside a boxed expression. */
export function TableBox({ table }: { readonly table: DecisionTable }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useBoxStyles();
  const cellStyles = useCellStyles();
  const openTable = useContext(OpenTableContext);
  const { fontScale } = useWindowDimensions();
  const columns = layOutColumns(table, { fontScale, availableWidth: LAYOUT_WIDTH_PT, userWidths: {} });
  const rules = table.rules.slice(0, Math.ceil(PREVIEW_CELL_COUNT / Math.max(1, columns.length)));
  const numberStyle = [styles.box, styles.label, { width: NUMBER_WIDTH_PT * fontScale, alignItems: 'center' as const }];

  function renderCell(column: LayoutColumn, content: ReactNode, backgroundColor?: string): ReactNode {
    return (
      <View key={column.id} style={[styles.box, styles.stack, { width: column.width, backgroundColor }]}>
        {content}
        {column.hasDoubleBorder && <View style={cellStyles.doubleBorder} />}
      </View>
    );
  }

  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        <View accessible aria-label={describeHitPolicy(table)} style={numberStyle}>
          <HitPolicyBadge text={getHitPolicyBadge(table)} size={28} />
        </View>
        {columns.map((column) =>
          renderCell(column, <ColumnTitle column={column} />, colors[HEADER_FILLS[column.kind]]),
        )}
      </View>
      {rules.map((rule, ruleIndex) => (
        <View key={rule.key} style={styles.row}>
          <View style={numberStyle}>
            <AppText variant="caption" color="textSecondary">
              {ruleIndex + 1}
            </AppText>
          </View>
          {columns.map((column) =>
            renderCell(column, <CellContent text={getEntryText(rule, column)} column={column} />),
          )}
        </View>
      ))}
      <Button
        variant="text"
        icon="arrow-expand"
        label={t('logic.boxed.openTable', { count: table.rules.length })}
        onPress={() => openTable?.(table)}
        style={styles.button}
      />
    </View>
  );
}
