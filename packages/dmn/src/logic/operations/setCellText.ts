import type { DmnDocument } from '../../document/DmnDocument';
import type { CellAddress } from '../types';
import { setRangeTexts } from './setRangeTexts';
import type { TableParameters } from './tableNodes';

interface SetCellTextParameters extends TableParameters, CellAddress {
  readonly text: string;
}

export function setCellText(
  document: DmnDocument,
  { tableKey, ruleIndex, kind, columnIndex, text }: SetCellTextParameters,
): DmnDocument {
  const range = { ruleIndex, ruleCount: 1, columns: [{ kind, columnIndex }] };
  return setRangeTexts(document, { tableKey, range }, () => text);
}
