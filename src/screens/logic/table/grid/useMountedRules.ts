import type { DecisionTable, Rule } from '@terrace/dmn';
import { useLogicStore } from '../../logicStore';
import { findRuleIndex, type GridLayout } from './gridLayout';
import { useSteppedOffsetY, type GridScroll } from './useGridScroll';

/** Rules are mounted this far beyond the viewport, once the user has scrolled. */
const OVERSCAN_PT = 440;

export interface MountedRulesSource {
  readonly table: DecisionTable;
  readonly layout: GridLayout;
  readonly scroll: GridScroll;
  /** At least the height of the viewport. It is estimated, so that the first render needs no measurement. */
  readonly mountedHeight: number;
}

interface MountedRule {
  readonly rule: Rule;
  readonly ruleIndex: number;
  readonly top: number;
  readonly height: number;
}

/** Returns the rules in and near the viewport, and the one on which a drag started. */
export function useMountedRules({ table, layout, scroll, mountedHeight }: MountedRulesSource): MountedRule[] {
  const offsetY = useSteppedOffsetY(scroll);
  const draggedIndex = useLogicStore(({ dragOrigin }) => dragOrigin && findRuleIndex(layout, dragOrigin.y));
  // A deletion can leave the offset beyond the end until the scroll view reports its new one.
  const y = Math.min(offsetY, Math.max(0, layout.height - mountedHeight));
  const firstIndex = findRuleIndex(layout, y - OVERSCAN_PT);
  const lastIndex = findRuleIndex(layout, y + mountedHeight + Math.min(y, OVERSCAN_PT));
  const ruleIndexes = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => firstIndex + index);
  if (draggedIndex !== null && !ruleIndexes.includes(draggedIndex)) {
    ruleIndexes.splice(draggedIndex < firstIndex ? 0 : ruleIndexes.length, 0, draggedIndex);
  }
  return ruleIndexes.flatMap((ruleIndex) => {
    const rule = table.rules[ruleIndex];
    const top = layout.rowOffsets[ruleIndex] ?? 0;
    return rule ? { rule, ruleIndex, top, height: (layout.rowOffsets[ruleIndex + 1] ?? 0) - top } : [];
  });
}
