import type { DecisionTable } from '@terrace/dmn';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addRuleCommand } from '../../../commands/table/ruleCommands';
import { AppText } from '../../../components/AppText';
import { CommandButton } from '../../../components/CommandButton';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useRouteStore } from '../../../navigation/navigation';
import { useOverlayStore } from '../../../store/overlayStore';
import { SPACING } from '../../../theme';
import { useLogicStore } from '../logicStore';
import { useLogicKeys } from '../useLogicKeys';
import { stopEditing } from './editing/cellEditing';
import { CellInputBar } from './editing/CellInputBar';
import { handleGridKey } from './editing/gridKeys';
import { useEditsInCell } from './editing/useEditsInCell';
import { TableGrid } from './grid/TableGrid';
import { MismatchBanner } from './MismatchBanner';
import { clearSelection, resolveSelection, selectRange, useSelection } from './selection';
import { TableSheets } from './sheets/TableSheets';
import { TableToolbar, TOOLBAR_CLEARANCE_PT } from './TableToolbar';

const FIRST_CELL = { ruleIndex: 0, gridIndex: 0 };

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
  const isEditingCell = useLogicStore(
    ({ isEditing, selection }) =>
      isEditing && selection !== null && resolveSelection(table, selection).cell !== undefined,
  );
  const showsInputBar = isEditingCell && !editsInCell;
  const hasSelection = useLogicStore((state) => state.selection !== null);
  const isInFront = useRouteStore((state) => state.routeName === 'Logic');

  useBackHandler(hasSelection && isInFront && !editsInCell, clearSelection);
  useLogicKeys((keyPress) => !isEditingCell && handleGridKey(keyPress));

  useEffect(() => useLogicStore.setState({ editsInCell }), [editsInCell]);

  // With a keyboard there is always an active cell, which typing goes to.
  const needsSelection = editsInCell && !hasSelection;
  useEffect(() => {
    if (needsSelection && useLogicStore.getState().selection === null) {
      selectRange(FIRST_CELL, FIRST_CELL);
    }
  }, [needsSelection]);

  useEffect(() => {
    const unsubscribeFromRoute = useRouteStore.subscribe(({ routeName }) => routeName !== 'Logic' && stopEditing());
    const unsubscribeFromOverlays = useOverlayStore.subscribe(
      (state, previousState) => state.modalCount > previousState.modalCount && stopEditing(),
    );
    return () => {
      unsubscribeFromRoute();
      unsubscribeFromOverlays();
    };
  }, []);

  const clearance = showsInputBar ? 0 : bottom + TOOLBAR_CLEARANCE_PT;
  return (
    <View style={styles.editor}>
      {!isCompact && <MismatchBanner table={table} />}
      <View
        style={[styles.editor, isWide && table.isEditable && { marginBottom: Math.max(0, clearance - SPACING.lg) }]}
      >
        <TableGrid
          table={table}
          editsInCell={editsInCell}
          showsHeader={!isCompact}
          footer={
            <View style={!isWide && { paddingBottom: clearance }}>
              <GridFooter table={table} />
            </View>
          }
        />
      </View>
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
