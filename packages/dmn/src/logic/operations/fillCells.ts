import type { DmnDocument } from '../../document/DmnDocument';
import { setRangeTexts, type RangeParameters } from './setRangeTexts';

interface FillCellsParameters extends RangeParameters {
  readonly text: string;
}

/** Writes `text` into every cell of the range. */
export function fillCells(document: DmnDocument, parameters: FillCellsParameters): DmnDocument {
  return setRangeTexts(document, parameters, () => parameters.text);
}
