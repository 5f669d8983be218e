import { isContainerShape, type Diagram, type Shape } from '@terrace/dmn';
import { intersectsBounds, type Bounds, type Point } from '@terrace/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { createThemedStyles, RADIUS } from '../../../../theme';
import { useEditorState } from '../../useEditorState';
import { selectIsIdle, useCanvasStore } from '../canvasStore';
import type { OpenDiagram } from '../openDiagram';
import { usePreviewStore } from '../previewStore';
import { toDiagramBounds, toViewBounds, toViewPoint, type Viewport } from '../viewport/viewport';
import { getFreeArea, useViewportStore } from '../viewport/viewportStore';
import { listHandles, POINT_HANDLE_RADIUS_PT, type Handle } from './listHandles';
import { CONNECT_HANDLE_RADIUS_PT } from './positionConnectHandle';
import { QuickCreatePalettes } from './QuickCreatePalettes';

/** Only a picture: the canvas finds the handle under a pointer by geometry. */
function HandleView({ type, center }: { readonly type: Handle['type']; readonly center: Point }): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      testID={`${type}-handle`}
      style={[styles.handle, styles[type], { left: center.x, top: center.y }]}
    >
      {type === 'connect' && <Icon name="arrow-top-right" size={20} color="surface" />}
    </View>
  );
}

/** Returns the view bounds of the other shapes in `freeArea`. A container is mostly empty, so it is left out. */
function listNeighbors(diagram: Diagram, shape: Shape, viewport: Viewport, freeArea: Bounds): Bounds[] {
  const area = toDiagramBounds(viewport, freeArea);
  return diagram.shapes
    .filter((other) => intersectsBounds(area, other.bounds) && other.key !== shape.key && !isContainerShape(other))
    .map(({ bounds }) => toViewBounds(viewport, bounds));
}

function HandleSet(openDiagram: OpenDiagram): ReactNode {
  const viewportState = useViewportStore();
  const { viewport } = viewportState;
  const freeArea = getFreeArea(viewportState);
  const handles = listHandles(openDiagram, viewport.zoom);
  const connectHandle = handles.find((handle) => handle.type === 'connect');
  const shapeBounds = connectHandle && toViewBounds(viewport, connectHandle.shape.bounds);

  return (
    <>
      {handles.map(({ type, point }, index) => (
        <HandleView key={index} type={type} center={toViewPoint(viewport, point)} />
      ))}
      {connectHandle && shapeBounds && intersectsBounds(freeArea, shapeBounds) && (
        <QuickCreatePalettes
          document={openDiagram.document}
          shape={connectHandle.shape}
          surroundings={{
            shape: shapeBounds,
            connectCenter: toViewPoint(viewport, connectHandle.point),
            neighbors: listNeighbors(openDiagram.diagram, connectHandle.shape, viewport, freeArea),
            freeArea,
          }}
        />
      )}
    </>
  );
}

/** The handles of the selection, at a constant size. They are hidden while the view or a drag is moving. */
export function SelectionHandles(props: Omit<OpenDiagram, 'selection'>): ReactNode {
  const selection = useEditorState((state) => state.selection);
  const isIdle = useCanvasStore(selectIsIdle);
  const hasPreview = usePreviewStore(({ preview }) => preview !== null);
  const isAtRest = useViewportStore(({ motion }) => motion === 'none');
  const styles = useStyles();
  // Hidden, not unmounted, so that a drop does not have to build the buttons again.
  return (
    selection.length === 1 &&
    isIdle && (
      <View style={[styles.layer, (hasPreview || !isAtRest) && styles.hidden]}>
        <HandleSet {...props} selection={selection} />
      </View>
    )
  );
}

function centerSize(width: number, height = width): Record<'width' | 'height' | 'marginLeft' | 'marginTop', number> {
  return { width, height, marginLeft: -width / 2, marginTop: -height / 2 };
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  handle: {
    position: 'absolute',
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.selection,
    backgroundColor: colors.surface,
  },
  resize: centerSize(2 * POINT_HANDLE_RADIUS_PT),
  bend: centerSize(2 * POINT_HANDLE_RADIUS_PT),
  edgeEnd: {
    ...centerSize(2 * POINT_HANDLE_RADIUS_PT + 2),
    borderColor: colors.surface,
    backgroundColor: colors.selection,
  },
  midpoint: {
    ...centerSize(2 * POINT_HANDLE_RADIUS_PT - 3),
    borderWidth: 1.5,
    backgroundColor: colors.selectionContainer,
  },
  divider: centerSize(32, 10),
  connect: { ...centerSize(2 * CONNECT_HANDLE_RADIUS_PT), borderWidth: 0, backgroundColor: colors.selection },
}));
