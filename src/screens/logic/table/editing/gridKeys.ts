import type { KeyPress } from '@terrace/services';
import { getOpenTable, HEADER_INDEX, type GridPosition } from '../../logicStore';
import {
  clampPosition,
  extendSelection,
  getSelection,
  isSamePosition,
  revealPosition,
  selectPosition,
  tabToPosition,
  type ResolvedSelection,
} from '../selection';
import { editPosition, findAdjacentPosition } from './cellEditing';

const PAGE_RULE_COUNT = 12;

const KEY_STEPS: Partial<Record<string, readonly [ruleStep: number, columnStep: number]>> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-PAGE_RULE_COUNT, 0],
  PageDown: [PAGE_RULE_COUNT, 0],
  Home: [0, -Infinity],
  End: [0, Infinity],
};

/** Only a single step leads into the header: a jump ends at the first rule or column. */
function addStep(index: number, step: number, isJump: boolean): number {
  if (step === 0) {
    return index;
  }
  return isJump || Math.abs(step) > 1 ? Math.max(0, index + (isJump ? step * Infinity : step)) : index + step;
}

function findKeyTarget({ table, active, extent }: ResolvedSelection, keyPress: KeyPress): GridPosition | undefined {
  const { key, hasPrimary, hasShift, hasAlt } = keyPress;
  const steps = KEY_STEPS[key];
  if (steps === undefined || hasAlt) {
    return undefined;
  }
  const [ruleStep, columnStep] = steps;
  const origin = hasShift ? extent : active;
  const isCornerJump = hasPrimary && !Number.isFinite(columnStep);
  return clampPosition(table, {
    ruleIndex: addStep(origin.ruleIndex, isCornerJump ? columnStep : ruleStep, hasPrimary),
    gridIndex: addStep(origin.gridIndex, columnStep, hasPrimary),
  });
}

/** Returns false at either end of the table, where Tab leaves the grid. */
function selectAdjacentCell({ table }: ResolvedSelection, step: 1 | -1): boolean {
  const position = findAdjacentPosition(step);
  if (position === undefined || position.ruleIndex < HEADER_INDEX || position.ruleIndex >= table.rules.length) {
    return false;
  }
  tabToPosition(position);
  return true;
}

/** Handles the navigation keys of a grid in which no cell is being edited. Returns whether it used the key. */
export function handleGridKey(keyPress: KeyPress): boolean {
  const { key, hasShift, hasPrimary, hasAlt, focusTarget } = keyPress;
  const selection = getSelection();
  if (selection === undefined) {
    const isEntering = key in KEY_STEPS && getOpenTable() !== undefined;
    if (isEntering) {
      selectPosition({ ruleIndex: 0, gridIndex: 0 });
    }
    return isEntering;
  }
  const target = findKeyTarget(selection, keyPress);
  if (target && hasShift) {
    extendSelection(target);
    revealPosition(target);
  } else if (target) {
    selectPosition(target);
  } else if (key === 'Escape' && !isSamePosition(selection.active, selection.extent)) {
    selectPosition(selection.active);
  } else if (focusTarget === 'control' || hasPrimary || hasAlt) {
    return false;
  } else if (key === 'Enter') {
    editPosition(selection.active);
  } else {
    return key === 'Tab' && selectAdjacentCell(selection, hasShift ? -1 : 1);
  }
  return true;
}
