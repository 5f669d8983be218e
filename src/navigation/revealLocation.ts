import type { CellAddress, ColumnAddress, NodeKey } from '@terrace/dmn';
import { revealElement } from '../screens/editor/canvas/revealElement';
import { showLogic } from '../screens/logic/showLogic';

/** Where a problem or a search match is. */
interface ModelLocation {
  readonly tableKey?: NodeKey;
  readonly cell?: CellAddress;
  readonly column?: ColumnAddress;
}

/** Opens the table at the cell or column header of `location`. Without one, shows the element on its diagram. */
export function revealLocation(elementKey: NodeKey, { tableKey, cell, column }: ModelLocation): void {
  const address = cell ?? column;
  if (tableKey === undefined || address === undefined) {
    revealElement(elementKey);
  } else {
    showLogic({ elementKey, target: { tableKey, ...address } });
  }
}
