import { getHitPolicyBadge, type DecisionTable } from '@terrace/dmn';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '../../../../components/IconButton';
import { useServices } from '../../../../hooks/useServices';
import { describeHitPolicy } from '../../../../i18n/describeHitPolicy';
import { commitPendingInput } from '../../../../store/documentStore';
import { createThemedStyles } from '../../../../theme';
import { HEADER_INDEX, showLogicSheet, useLogicStore } from '../../logicStore';
import { HitPolicyBadge } from '../HitPolicyBadge';
import { resolveSelection } from '../selection';
import { useCellStyles } from './cellStyles';
import { ColumnHeader } from './ColumnHeader';
import { createHeaderDrag } from './drags';
import type { GridLayout, LayoutColumn } from './gridLayout';
import { ResizeZone } from './ResizeZone';
import { useGridDrag } from './useGridDrag';
import type { GridPresses } from './useGridPresses';
import type { GridScroll } from './useGridScroll';

const BADGE_SIZE_PT = 34;

interface GridHeaderProps {
  readonly table: DecisionTable;
  readonly layout: GridLayout;
  /** The columns in and near the viewport. */
  readonly columns: readonly LayoutColumn[];
  readonly scroll: GridScroll;
  readonly presses: GridPresses;
}

function showHitPolicies(): void {
  commitPendingInput();
  showLogicSheet({ name: 'hitPolicy' });
}

export function GridHeader({ table, layout, columns, scroll, presses }: GridHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cellStyles = useCellStyles();
  const { haptics } = useServices();
  const [wasHovered, setWasHovered] = useState(false);
  const selectedGridIndex = useLogicStore(({ selection }) => {
    const active = selection && resolveSelection(table, selection).active;
    return active?.ruleIndex === HEADER_INDEX ? active.gridIndex : undefined;
  });
  const { offsetX } = scroll;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offsetX.get() }] }));
  const gesture = useGridDrag(scroll, ({ x, y }, isMouse) =>
    createHeaderDrag({ layout, scroll, haptics }, { x: x + scroll.getOffset().x, y }, isMouse),
  );

  return (
    <View style={[styles.header, { height: layout.headerHeight }]}>
      {/* In a row of its own, so that each column header has the index of its cells. */}
      <View role="row" style={[cellStyles.borders, styles.corner, { width: layout.numberWidth }]}>
        <View role="cell">
          <IconButton
            label={describeHitPolicy(table)}
            onPress={showHitPolicies}
            style={selectedGridIndex === HEADER_INDEX && cellStyles.selectionBorder}
          >
            <HitPolicyBadge text={getHitPolicyBadge(table)} size={BADGE_SIZE_PT} />
          </IconButton>
        </View>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          role="row"
          collapsable={false}
          onPointerEnter={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && setWasHovered(true)}
          style={styles.viewport}
        >
          <Animated.View style={[styles.content, { width: layout.width }, scrollStyle]}>
            {columns.map((column) => (
              <ColumnHeader
                key={column.id}
                bandHeight={layout.bandHeight}
                column={column}
                isSelected={column.gridIndex === selectedGridIndex}
                presses={presses}
                t={t}
              />
            ))}
            {wasHovered && columns.map((column) => <ResizeZone key={column.id} column={column} />)}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row' },
  corner: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
}));
