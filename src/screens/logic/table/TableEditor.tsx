import type { DecisionTable } from '@terrace/dmn';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addRuleCommand } from '../../../commands/table/ruleCommands';
import { AppText } from '../../../components/AppText';
import { CommandButton } from '../../../components/CommandButton';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { subscribeToStores } from '../../../store/createStore';
import { SPACING } from '../../../theme';
import { isEditingCell } from './editing/cellEditing';
import { CellInputBar } from './editing/CellInputBar';
import { TableInputHandlers } from './editing/TableInputHandlers';
import { useEditsInCell } from './editing/useEditsInCell';
import { TableGrid } from './grid/TableGrid';
import { MismatchBanner } from './MismatchBanner';
import { useSelection } from './selection';
import { TableSheets } from './sheets/TableSheets';
import { getTableStructure } from './tableStructure';
import { TableToolbar, TOOLBAR_CLEARANCE_PT } from './TableToolbar';

interface TableEditorProps {
  readonly table: DecisionTable;
  /** True while the keyboard leaves room for little more than the edited rule. */
  readonly isCompact: boolean;
}

function ActiveCellInputBar({ table, isCompact }: TableEditorProps): ReactNode {
  const selection = useSelection(table);
  return selection && <CellInputBar selection={selection} isCompact={isCompact} />;
}

function GridFooter({ table }: { readonly table: DecisionTable }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {table.rules.length === 0 && (
        <AppText color="textSecondary" style={styles.emptyMessage}>
          {t('logic.grid.noRules')}
        </AppText>
      )}
      {table.isEditable && <CommandButton command={addRuleCommand} variant="text" style={styles.addRuleButton} />}
    </>
  );
}

export function TableEditor({ table, isCompact }: TableEditorProps): ReactNode {
  const editsInCell = useEditsInCell();
  const isWide = useIsWideLayout();
  const { bottom } = useSafeAreaInsets();
  const showsInputBar = useSyncExternalStore(subscribeToStores, () => !editsInCell && isEditingCell());
  const hasMismatch = getTableStructure(table).mismatchedRuleIndexes.length > 0;
  const clearance = showsInputBar ? 0 : bottom + TOOLBAR_CLEARANCE_PT;
  return (
    <View style={styles.editor}>
      <TableInputHandlers editsInCell={editsInCell} />
      {!isCompact && hasMismatch && <MismatchBanner table={table} />}
      <TableGrid
        table={table}
        editsInCell={editsInCell}
        showsHeader={!isCompact}
        bottomMargin={table.isEditable ? Math.max(0, clearance - SPACING.lg) : 0}
        footer={
          <View style={!isWide && { paddingBottom: clearance }}>
            <GridFooter table={table} />
          </View>
        }
      />
      {showsInputBar ? (
        <ActiveCellInputBar table={table} isCompact={isCompact} />
      ) : (
        <TableToolbar isEditable={table.isEditable} editsInCell={editsInCell} />
      )}
      <TableSheets table={table} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  emptyMessage: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  addRuleButton: { justifyContent: 'flex-start', paddingHorizontal: 14, borderRadius: 0 },
});
