import type { AppState } from './AppDriver';
import { EDITOR_STATES } from './editorStates';
import { FILE_STATES } from './fileStates';
import { LOGIC_STATES } from './logicStates';
import { REVIEW_STATES } from './reviewStates';

/** Every screen, sheet and dialog. The accessibility audit and the screenshots both go through these lists. */
export const STATES_BY_AREA: Readonly<Record<string, readonly AppState[]>> = {
  file: FILE_STATES,
  editor: EDITOR_STATES,
  logic: LOGIC_STATES,
  review: REVIEW_STATES,
};
