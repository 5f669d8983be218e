import type { ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { useServices } from '../../../../hooks/useServices';
import { createThemedStyles } from '../../../../theme';
import { createRangeDrag, createRuleDrag } from './drags';
import type { LayoutColumn } from './gridLayout';
import { MountedNumbers, MountedRows } from './MountedRules';
import { PressArea } from './PressArea';
import { ReorderIndicator, SelectionFill, SelectionFrame, SelectionHandle } from './SelectionLayers';
import { useGridDrag } from './useGridDrag';
import type { GridPresses } from './useGridPresses';
import type { MountedRulesSource } from './useMountedRules';

interface GridBodyProps extends MountedRulesSource {
  /** The columns in and near the viewport. */
  readonly columns: readonly LayoutColumn[];
  readonly presses: GridPresses;
  readonly editsInCell: boolean;
  /** Scrolls with the rules, below the last one. */
  readonly footer: ReactNode;
  onViewportLayout(event: LayoutChangeEvent): void;
  onContentLayout(event: LayoutChangeEvent): void;
}

/** The scroll views of the rule numbers and the cells. Positions come from the layout, so no rule is measured. */
export function GridBody(props: GridBodyProps): ReactNode {
  const { columns, presses, editsInCell, footer, onViewportLayout, onContentLayout, ...source } = props;
  const { table, layout, scroll } = source;
  const styles = useStyles();
  const { haptics } = useServices();
  const { offsetX } = scroll;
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
  const hasRules = table.rules.length > 0;

  return (
    <ScrollView
      ref={scroll.verticalRef}
      testID="rule-scroll-view"
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onLayout={onViewportLayout}
      onScroll={({ nativeEvent }) => scroll.reportOffsetY(nativeEvent.contentOffset.y)}
    >
      <View style={[styles.rules, { height: layout.height }]} onLayout={onContentLayout}>
        <GestureDetector gesture={ruleGesture}>
          <View collapsable={false} style={[styles.numbers, { width: layout.numberWidth }]}>
            <SelectionFill table={table} layout={layout} isInNumbers />
            {hasRules && (
              <PressArea layout={layout} presses={presses} isInNumbers>
                <MountedNumbers {...source} presses={presses} />
              </PressArea>
            )}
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
              {hasRules && (
                <PressArea layout={layout} presses={presses} isInNumbers={false}>
                  <MountedRows {...source} columns={columns} presses={presses} />
                </PressArea>
              )}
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
