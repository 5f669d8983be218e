import type { DmnDocument } from '../../document/DmnDocument';
import { getBlankText } from './ruleNodes';
import { setRangeTexts, type RangeParameters } from './setRangeTexts';

interface FillCellsParameters extends RangeParameters {
  readonly text: string;
}

/** Writes `text` into every cell of the range. An empty input cell gets `-`. */
export function fillCells(document: DmnDocument, parameters: FillCellsParameters): DmnDocument {
  return setRangeTexts(
    document,
    parameters,
    (_ruleOffset, _columnOffset, { kind }) => parameters.text || getBlankText(kind),
  );
}
