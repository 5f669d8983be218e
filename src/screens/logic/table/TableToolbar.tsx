import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { copyCellsCommand, pasteCellsCommand } from '../../../commands/table/cellCommands';
import { addAnnotationCommand, addInputCommand, addOutputCommand } from '../../../commands/table/columnCommands';
import { hitPolicyCommand } from '../../../commands/table/logicCommands';
import { addRuleCommand } from '../../../commands/table/ruleCommands';
import { Toolbar, TOOLBAR_HEIGHT_PT } from '../../../components/toolbar/Toolbar';
import { createActionItem, createMenuOnlyItem, type ToolbarItem } from '../../../components/toolbar/toolbarItem';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { SPACING } from '../../../theme';
import { HEADER_INDEX, useLogicStore } from '../logicStore';
import { clearSelection } from './selection';
import { createCellMenu, createColumnMenu, createRuleMenu } from './tableMenus';

const MAX_WIDTH_PT = 480;

/** The height that the toolbar covers, above the bottom safe area. */
export const TOOLBAR_CLEARANCE_PT = TOOLBAR_HEIGHT_PT + 2 * SPACING.md;

const DONE_ITEM: ToolbarItem = { ...createActionItem('common.done', 'check', clearSelection), isEmphasized: true };

const TABLE_ITEMS: readonly ToolbarItem[] = [
  { ...addRuleCommand, isEmphasized: true },
  addInputCommand,
  addOutputCommand,
  { ...addAnnotationCommand, isOptional: true },
  { ...hitPolicyCommand, isOptional: true },
];

const SELECTION_ITEMS: readonly ToolbarItem[] = [
  { ...copyCellsCommand, isOptional: true },
  { ...pasteCellsCommand, isOptional: true },
  createMenuOnlyItem('logic.toolbar.cells', 'select-drag', createCellMenu),
  createMenuOnlyItem('logic.toolbar.rule', 'table-row', createRuleMenu),
  createMenuOnlyItem('logic.toolbar.column', 'table-column', createColumnMenu),
  DONE_ITEM,
];

const READ_ONLY_SELECTION_ITEMS: readonly ToolbarItem[] = [copyCellsCommand, DONE_ITEM];

/** The floating bar: what can be added to the table or, on a touch screen, what can be done with the selected cells. */
export const TableToolbar = memo(function TableToolbar({
  isEditable,
  editsInCell,
}: {
  isEditable: boolean;
  editsInCell: boolean;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const windowWidth = useWindowDimensions().width;
  const hasSelectedCells = useLogicStore(
    ({ selection }) => (selection?.active.ruleIndex ?? HEADER_INDEX) !== HEADER_INDEX,
  );
  const showsSelectionItems = hasSelectedCells && !editsInCell;
  if (!isEditable && !showsSelectionItems) {
    return null;
  }
  const selectionItems = isEditable ? SELECTION_ITEMS : READ_ONLY_SELECTION_ITEMS;
  const width = Math.min(MAX_WIDTH_PT, windowWidth - insets.left - insets.right - 2 * SPACING.md);
  return (
    <View style={[styles.area, { bottom: insets.bottom + (isWide ? SPACING.lg : SPACING.md) }]}>
      <Toolbar items={showsSelectionItems ? selectionItems : TABLE_ITEMS} width={width} />
    </View>
  );
});

const styles = StyleSheet.create({
  area: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
});
