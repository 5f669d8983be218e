import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { selectIsReadOnly, useDocumentStore } from '../../../store/documentStore';
import { SPACING } from '../../../theme';
import { useIsCanvasBannerVisible } from '../canvas/CanvasBanner';
import { useDerivedList } from '../useDerivedList';
import { MultiSelectionHint } from './MultiSelectionHint';
import { CompactZoomPill, HistoryPill, ZoomPill } from './Pills';
import { Toolbar, TOOLBAR_HEIGHT_PT } from '../../../components/toolbar/Toolbar';
import { listCompactItems, WIDE_ITEMS } from './toolbarItems';

export const CONTROLS_MARGIN_PT = SPACING.md;

const MAX_TOOLBAR_WIDTH_PT = 440;
/** From this canvas width on, the wide toolbar and the zoom buttons fit into one row. */
const SINGLE_ROW_MIN_WIDTH_PT = 668;

/** Returns whether all controls lie along the bottom of the canvas. Otherwise the pills lie along the top. */
export function hasSingleControlRow(isWide: boolean, canvasWidth: number): boolean {
  return isWide && canvasWidth >= SINGLE_ROW_MIN_WIDTH_PT;
}

export function getToolbarWidth(canvasWidth: number): number {
  return Math.min(MAX_TOOLBAR_WIDTH_PT, canvasWidth - 2 * CONTROLS_MARGIN_PT);
}

function CompactToolbar({ width }: { readonly width: number }): ReactNode {
  return <Toolbar items={useDerivedList(listCompactItems)} width={width} />;
}

function TopControls(): ReactNode {
  const isWide = useIsWideLayout();
  const isReadOnly = useDocumentStore(selectIsReadOnly);
  const isBannerVisible = useIsCanvasBannerVisible();
  if (isBannerVisible) {
    return null;
  }
  return (
    <View style={styles.topRow}>
      <View style={styles.start}>{!isWide && !isReadOnly && <HistoryPill />}</View>
      {isWide ? <ZoomPill /> : <CompactZoomPill />}
    </View>
  );
}

interface CanvasControlsProps {
  readonly toolbarWidth: number;
  readonly isSingleRow: boolean;
}

/** The toolbar and the pills that float above the canvas. */
export const CanvasControls = memo(function CanvasControls({
  toolbarWidth,
  isSingleRow,
}: CanvasControlsProps): ReactNode {
  const bottom = useSafeAreaInsets().bottom + CONTROLS_MARGIN_PT;
  return (
    <>
      {!isSingleRow && <TopControls />}
      <View style={[styles.bottomRow, { bottom: bottom + TOOLBAR_HEIGHT_PT + SPACING.sm }]}>
        <MultiSelectionHint width={toolbarWidth} hasDoneButton={isSingleRow} />
      </View>
      <View style={[styles.bottomRow, { bottom }]}>
        {isSingleRow ? (
          <>
            <View style={styles.start} />
            <Toolbar items={WIDE_ITEMS} width={toolbarWidth} />
            <View style={styles.end}>
              <ZoomPill />
            </View>
          </>
        ) : (
          <CompactToolbar width={toolbarWidth} />
        )}
      </View>
    </>
  );
});

const row = {
  position: 'absolute',
  left: CONTROLS_MARGIN_PT,
  right: CONTROLS_MARGIN_PT,
  flexDirection: 'row',
  alignItems: 'center',
  pointerEvents: 'box-none',
} as const;

const styles = StyleSheet.create({
  topRow: { ...row, top: CONTROLS_MARGIN_PT },
  bottomRow: { ...row, justifyContent: 'center' },
  start: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  end: { flex: 1, minWidth: 200, alignItems: 'flex-end', pointerEvents: 'box-none' },
});
