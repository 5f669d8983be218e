import type { DmnDocument } from '../../document/DmnDocument';
import { getBlankText } from './ruleNodes';
import { setRangeTexts, type RangeParameters } from './setRangeTexts';

/** Sets the input cells of the range to `-` and empties the others. */
export function clearCells(document: DmnDocument, parameters: RangeParameters): DmnDocument {
  return setRangeTexts(document, parameters, (_ruleOffset, _columnOffset, { kind }) => getBlankText(kind));
}
