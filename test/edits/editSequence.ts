import type { DmnDocument } from '@terrace/dmn';

import { DIAGRAM_EDITS } from './diagramEdits';
import { LOGIC_EDITS } from './logicEdits';
import { PROPERTY_EDITS } from './propertyEdits';
import { createRandom } from './random';
import type { RandomEdits } from './randomEdit';

/** Every operation that the seeded sequences apply. */
export const RANDOM_EDITS: RandomEdits = { ...DIAGRAM_EDITS, ...PROPERTY_EDITS, ...LOGIC_EDITS };

interface EditStep {
  readonly editName: string;
  readonly document: DmnDocument;
}

/** Tries `attemptCount` random edits in turn, and returns the revisions of those that changed the document. */
export function applyEditSequence(document: DmnDocument, seed: number, attemptCount: number): EditStep[] {
  const random = createRandom(seed);
  const steps: EditStep[] = [];
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    const currentDocument = steps.at(-1)?.document ?? document;
    const editName = random.pickItem(Object.keys(RANDOM_EDITS)) ?? '';
    const editedDocument = RANDOM_EDITS[editName]?.(currentDocument, random);
    if (editedDocument && editedDocument !== currentDocument) steps.push({ editName, document: editedDocument });
  }
  return steps;
}
