import { intersectsBounds, type Point } from '@terrace/layout';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openLogic } from '../../commands/diagram/editCommands';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useServices } from '../../hooks/useServices';
import { useDocumentStore } from '../../store/documentStore';
import { createThemedStyles } from '../../theme';
import { DiagramCanvas } from './canvas/DiagramCanvas';
import { findOpenDiagram } from './canvas/openDiagram';
import { toDiagramBounds, type Insets } from './canvas/viewport/viewport';
import { revealKeys, useViewportStore } from './canvas/viewport/viewportStore';
import { DOCKED_SHEET_WIDTH_PT, PanelSheet } from './panels/PanelSheet';
import { selectOpenSheet, usePanelStore } from './panels/panelStore';
import { useIsSheetDocked } from './panels/useIsSheetDocked';
import { CanvasControls, CONTROLS_MARGIN_PT, getToolbarWidth, hasSingleControlRow } from './toolbars/CanvasControls';
import { showContextMenu } from './toolbars/editorMenus';
import { PILL_HEIGHT_PT } from './toolbars/Pills';
import { TOOLBAR_HEIGHT_PT } from '../../components/toolbar/Toolbar';
import { useDiagramKeys } from './useDiagramKeys';

/** Scrolls the selection, or else the shapes in view if they fit, out from under a sheet or the returning controls. */
function revealContent(): void {
  const { selection } = useDocumentStore.getState();
  const { viewport, frame } = useViewportStore.getState();
  const area = toDiagramBounds(viewport, { ...frame, x: 0, y: 0 });
  const shapes = findOpenDiagram()?.diagram.shapes.filter(({ bounds }) => intersectsBounds(area, bounds)) ?? [];
  revealKeys(selection.length > 0 ? selection : shapes.map(({ key }) => key));
}

/** Takes the keyboard focus for the canvas. Its ring shows only while no selection outline marks the focus. */
function FocusFrame({ ref, children }: { readonly ref: Ref<View>; readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSelection = useDocumentStore(({ selection }) => selection.length > 0);
  return (
    <View
      ref={ref}
      role="application"
      aria-label={t('editor.diagramEditor')}
      tabIndex={0}
      // Android would otherwise mount the drawing as a sibling beneath this view, which then takes every touch.
      collapsable={false}
      style={[styles.canvas, hasSelection && styles.withoutFocusRing]}
    >
      <View style={styles.drawing}>{children}</View>
    </View>
  );
}

/** The canvas with whatever floats above it: the controls, or on a phone the open sheet. */
export function CanvasArea(): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const windowWidth = useWindowDimensions().width;
  const isWide = useIsWideLayout();
  const safeAreaBottom = useSafeAreaInsets().bottom;
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const sheet = usePanelStore(selectOpenSheet);
  const canvasRef = useRef<View>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  useDiagramKeys(canvasRef);

  const isDocked = useIsSheetDocked();
  // The window's width stands in until the canvas has been measured.
  const hasTopControls = useViewportStore(({ frame }) => !hasSingleControlRow(isWide, frame.width || windowWidth));
  const toolbarWidth = useViewportStore(({ frame }) => getToolbarWidth(frame.width || windowWidth));
  const insets = useMemo((): Insets => {
    if (sheet !== undefined) {
      const bottom = isDocked ? 0 : sheetHeight + keyboardHeight;
      return { top: 0, right: isDocked ? DOCKED_SHEET_WIDTH_PT : 0, bottom, left: 0 };
    }
    // In landscape the pills lie in the corners, and the little height goes to the diagram.
    const top = hasTopControls && (isWide || !isDocked) ? CONTROLS_MARGIN_PT + PILL_HEIGHT_PT : 0;
    return { top, right: 0, bottom: safeAreaBottom + CONTROLS_MARGIN_PT + TOOLBAR_HEIGHT_PT, left: 0 };
  }, [sheet, sheetHeight, keyboardHeight, isDocked, isWide, hasTopControls, safeAreaBottom]);

  // From the first sheet on. The canvas's effect has applied the new insets by now.
  useEffect(() => {
    if (sheet !== undefined || sheetHeight > 0) revealContent();
  }, [sheet, sheetHeight]);

  const handleContextMenu = useCallback((windowPoint: Point) => showContextMenu(services, windowPoint), [services]);

  return (
    <View style={styles.area}>
      <FocusFrame ref={canvasRef}>
        <DiagramCanvas
          insets={insets}
          hidesHandles={sheet !== undefined}
          onOpenLogic={openLogic}
          onContextMenu={handleContextMenu}
        />
      </FocusFrame>
      {sheet === undefined ? (
        <CanvasControls toolbarWidth={toolbarWidth} isSingleRow={!hasTopControls} />
      ) : (
        <PanelSheet key={sheet} panel={sheet} onHeightChange={setSheetHeight} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flex: 1, overflow: 'hidden' },
  canvas: { flex: 1, outlineColor: colors.selection, outlineOffset: -2 },
  withoutFocusRing: { outlineStyle: 'solid', outlineWidth: 0 },
  // Lies beneath its parent's keyboard focus ring.
  drawing: { flex: 1, zIndex: -1 },
}));
