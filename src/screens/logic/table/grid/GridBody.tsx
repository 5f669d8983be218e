import { findRuleMismatch, type DecisionTable } from '@terrace/dmn';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { useServices } from '../../../../hooks/useServices';
import { createThemedStyles } from '../../../../theme';
import { useLogicStore } from '../../logicStore';
import { createRangeDrag, createRuleDrag } from './drags';
import { findRuleIndex, getLineCount, type GridLayout, type LayoutColumn } from './gridLayout';
import { RuleNumber } from './RuleNumber';
import { RuleRow } from './RuleRow';
import { ReorderIndicator, SelectionFill, SelectionFrame, SelectionHandle } from './SelectionLayers';
import { useGridDrag } from './useGridDrag';
import type { GridPresses } from './useGridPresses';
import type { GridScroll } from './useGridScroll';

/** The mounted rules change once per this distance of scrolling. */
const SCROLL_STEP_PT = 132;
/** Rules are mounted this far beyond the viewport, once the user has scrolled. */
const OVERSCAN_PT = 440;
/** The screen's header and the margins of the card. */
const DESKTOP_FRAME_HEIGHT_PT = 108;

interface GridBodyProps {
  readonly table: DecisionTable;
  readonly layout: GridLayout;
  /** The columns in and near the viewport. */
  readonly columns: readonly LayoutColumn[];
  readonly scroll: GridScroll;
  readonly presses: GridPresses;
  readonly editsInCell: boolean;
  /** Scrolls with the rules, below the last one. */
  readonly footer: ReactNode;
  onViewportLayout(event: LayoutChangeEvent): void;
  onContentLayout(event: LayoutChangeEvent): void;
}

/** Mounts only the rules near the viewport. Their positions come from the layout, so nothing is measured. */
export function GridBody(props: GridBodyProps): ReactNode {
  const { table, layout, columns, scroll, presses, editsInCell, footer, onViewportLayout, onContentLayout } = props;
  const styles = useStyles();
  const { haptics } = useServices();
  // A finger scrolls ahead of JavaScript, so a touch screen also mounts the height that the headers take.
  const mountedHeight =
    useWindowDimensions().height - (editsInCell ? layout.headerHeight + DESKTOP_FRAME_HEIGHT_PT : 0);
  const [steppedOffsetY, setSteppedOffsetY] = useState(0);
  const draggedIndex = useLogicStore(({ dragOrigin }) => dragOrigin && findRuleIndex(layout, dragOrigin.y));
  const { offsetX, offsetY } = scroll;
  const handleHorizontalScroll = useAnimatedScrollHandler(({ contentOffset }) => offsetX.set(contentOffset.x));
  const ruleGesture = useGridDrag(
    scroll,
    (origin) => createRuleDrag({ layout, scroll, haptics }, origin),
    table.isEditable && table.rules.length > 1,
  );
  const rangeGesture = useGridDrag(
    scroll,
    (origin, isMouse) => (isMouse ? createRangeDrag(layout, origin) : undefined),
    editsInCell,
  );

  // A deletion can leave the offset beyond the end until the scroll view reports its new one.
  const top = Math.min(steppedOffsetY, Math.max(0, layout.height - mountedHeight));
  const firstIndex = findRuleIndex(layout, top - OVERSCAN_PT);
  const lastIndex = findRuleIndex(layout, top + mountedHeight + Math.min(top, OVERSCAN_PT));
  const ruleIndexes = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => firstIndex + index);
  if (draggedIndex !== null && !ruleIndexes.includes(draggedIndex)) {
    ruleIndexes.splice(draggedIndex < firstIndex ? 0 : ruleIndexes.length, 0, draggedIndex);
  }
  const rows = ruleIndexes.flatMap((ruleIndex) => {
    const rule = table.rules[ruleIndex];
    const rowTop = layout.rowOffsets[ruleIndex] ?? 0;
    const height = (layout.rowOffsets[ruleIndex + 1] ?? 0) - rowTop;
    return rule ? { rule, position: { ruleIndex, top: rowTop, height } } : [];
  });

  return (
    <ScrollView
      ref={scroll.verticalRef}
      testID="rule-scroll-view"
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onLayout={onViewportLayout}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        offsetY.set(contentOffset.y);
        setSteppedOffsetY(Math.max(0, Math.ceil(contentOffset.y / SCROLL_STEP_PT)) * SCROLL_STEP_PT);
      }}
    >
      <View style={[styles.rules, { height: layout.height }]} onLayout={onContentLayout}>
        <GestureDetector gesture={ruleGesture}>
          <View
            role={rows.length > 0 ? 'row' : undefined}
            collapsable={false}
            style={[styles.numbers, { width: layout.numberWidth }]}
          >
            <SelectionFill table={table} layout={layout} isInNumbers />
            {rows.map(({ rule, position }) => (
              <RuleNumber
                key={position.ruleIndex}
                {...position}
                isMismatched={findRuleMismatch(table, rule) !== undefined}
                hasGrip={table.isEditable}
                presses={presses}
              />
            ))}
          </View>
        </GestureDetector>
        <Animated.ScrollView
          ref={scroll.horizontalRef}
          horizontal
          bounces={false}
          overScrollMode="never"
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={1}
          onScroll={handleHorizontalScroll}
        >
          <GestureDetector gesture={rangeGesture} touchAction="manipulation">
            <View collapsable={false} style={{ width: layout.width, height: layout.height }}>
              <SelectionFill table={table} layout={layout} />
              {rows.map(({ rule, position }) => (
                <RuleRow
                  key={rule.key}
                  {...position}
                  rule={rule}
                  columns={columns}
                  lineCount={getLineCount(layout, position.height)}
                  presses={presses}
                />
              ))}
              <SelectionFrame table={table} layout={layout} />
              <ReorderIndicator layout={layout} />
              {!editsInCell && <SelectionHandle table={table} layout={layout} scroll={scroll} />}
            </View>
          </GestureDetector>
        </Animated.ScrollView>
      </View>
      <View role="row">
        <View role="cell">{footer}</View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rules: { flexDirection: 'row' },
  numbers: { backgroundColor: colors.surfaceVariant },
}));
