export { listAvailableNames } from './availableNames';
export { getColumnTitle } from './columnTitle';
export { tokenizeFeel, type FeelDialect, type FeelToken, type FeelTokenKind } from './feel';
export { getLogic, listDecisionTables } from './getLogic';
export { getHitPolicyBadge } from './hitPolicy';
export { clearCells } from './operations/clearCells';
export { createLogic } from './operations/createLogic';
export { canDeleteColumn, deleteColumn } from './operations/deleteColumn';
export { deleteRules } from './operations/deleteRules';
export { duplicateColumn } from './operations/duplicateColumn';
export { duplicateRules } from './operations/duplicateRules';
export { fillCells } from './operations/fillCells';
export { insertColumn } from './operations/insertColumn';
export { insertRule } from './operations/insertRule';
export { moveColumn } from './operations/moveColumn';
export { moveRule } from './operations/moveRule';
export { pasteCells, type PasteCellsResult } from './operations/pasteCells';
export { removeLogic } from './operations/removeLogic';
export { repairRule } from './operations/repairRule';
export { setCellText } from './operations/setCellText';
export { setHitPolicy } from './operations/setHitPolicy';
export { setLiteralText } from './operations/setLiteralText';
export { setLiteralType } from './operations/setLiteralType';
export { updateColumn, type ColumnChanges } from './operations/updateColumn';
export { isSimpleFeel } from './simpleFeel';
export { formatSpreadsheetText, parseSpreadsheetText } from './spreadsheetText';
export { listCellSuggestions, listModelValues } from './suggestions';
export {
  findRuleMismatch,
  getCellText,
  getColumnCount,
  getEntries,
  getRangeTexts,
  listColumns,
  type RuleMismatch,
} from './tableCells';
export * from './types';
export { containsExpression } from './visitExpressions';
