import type { NodeKey } from '@terrace/dmn';
import {
  containsBounds,
  containsPoint,
  expandBounds,
  getBoundingBox,
  getCenter,
  intersectsBounds,
  subtractPoints,
  type Bounds,
  type Point,
} from '@terrace/layout';
import { createStore } from '../../../../store/createStore';
import { findKeyBounds, findOpenDiagram, getGeometryBounds } from '../openDiagram';
import {
  fitViewport,
  isSameViewport,
  scaleZoom,
  scrollIntoArea,
  toDiagramPoint,
  toViewBounds,
  toViewPoint,
  zoomViewport,
  type Insets,
  type Viewport,
} from './viewport';

const FIT_MARGIN_PT = 16;
const ZOOM_STEP = 1.25;
/** Zooming out stops here, or for a large diagram a step beyond the zoom that fits it. */
const MIN_ZOOM = 0.2;
/** An element that a search or a problem leads to is shown at no less than this. */
const READABLE_ZOOM = 0.75;
/** Below this zoom, the name of a new element could not be read. */
const ILLEGIBLE_ZOOM = 0.35;
const MIN_PAIR_ZOOM = 0.55;
/** Space beside a revealed element for its handles. */
const REVEAL_MARGIN = { width: 80, height: 56 };

interface ViewportState {
  /** What the scene is painted for. While the view moves, that is its destination or a recent position. */
  readonly viewport: Viewport;
  readonly motion: 'none' | 'gesture' | 'animation';
  /** A new object for each change of `viewport` that the view on screen has to follow. */
  readonly transition: { readonly isAnimated: boolean };
  /** The canvas in window coordinates. Without a width until it has been laid out. */
  readonly frame: Bounds;
  readonly insets: Insets;
}

export const useViewportStore = createStore<ViewportState>({
  viewport: { x: 0, y: 0, zoom: 1 },
  motion: 'none',
  transition: { isAnimated: false },
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
});

/** Returns the part of the canvas that nothing covers, in view coordinates. */
export function getFreeArea({ frame, insets }: Pick<ViewportState, 'frame' | 'insets'>): Bounds {
  const width = Math.max(1, frame.width - insets.left - insets.right);
  const height = Math.max(1, frame.height - insets.top - insets.bottom);
  return { x: insets.left, y: insets.top, width, height };
}

function getFitArea(): Bounds {
  const area = getFreeArea(useViewportStore.getState());
  return expandBounds(area, -Math.min(FIT_MARGIN_PT, area.width / 4, area.height / 4));
}

/** Whole points keep lines and text sharp. */
function roundViewport({ x, y, zoom }: Viewport): Viewport {
  return { x: Math.round(x), y: Math.round(y), zoom };
}

export function jumpToViewport(viewport: Viewport): void {
  useViewportStore.setState({ viewport: roundViewport(viewport), motion: 'none', transition: { isAnimated: false } });
}

function animateToViewport(target: Viewport): void {
  const { viewport, frame } = useViewportStore.getState();
  if (frame.width > 0 && !isSameViewport(roundViewport(target), roundViewport(viewport))) {
    useViewportStore.setState({
      viewport: roundViewport(target),
      motion: 'animation',
      transition: { isAnimated: true },
    });
  }
}

/** Returns the viewport that shows the whole diagram, never enlarged. */
export function getFittedViewport(): Viewport {
  const area = getFitArea();
  const diagram = findOpenDiagram()?.diagram;
  if (diagram === undefined || diagram.shapes.length === 0) return { x: area.x, y: area.y, zoom: 1 };
  return fitViewport(getGeometryBounds(diagram), area, 1);
}

export function getMinZoom(): number {
  return Math.min(MIN_ZOOM, getFittedViewport().zoom / ZOOM_STEP);
}

export function fitToView(): void {
  animateToViewport(getFittedViewport());
}

/** Zooms around the selection if that is in view, else around the view's center. */
function zoomTo(zoom: number): void {
  const { viewport } = useViewportStore.getState();
  const area = getFitArea();
  const openDiagram = findOpenDiagram();
  const selectionBounds = openDiagram && findKeyBounds(openDiagram.diagram, openDiagram.selection);
  const selectionCenter = selectionBounds && getCenter(toViewBounds(viewport, selectionBounds));
  const center = selectionCenter && containsPoint(area, selectionCenter) ? selectionCenter : getCenter(area);
  animateToViewport(zoomViewport(viewport, center, zoom));
}

export function zoomIn(): void {
  zoomTo(scaleZoom(useViewportStore.getState().viewport.zoom, ZOOM_STEP, 0));
}

export function zoomOut(): void {
  zoomTo(scaleZoom(useViewportStore.getState().viewport.zoom, 1 / ZOOM_STEP, getMinZoom()));
}

export function resetZoom(): void {
  zoomTo(1);
}

/** Zooms to 100% around `viewPoint`, or from there on back out to the whole diagram. */
export function toggleZoom(viewPoint: Point): void {
  const { viewport } = useViewportStore.getState();
  animateToViewport(viewport.zoom < 1 ? zoomViewport(viewport, viewPoint, 1) : getFittedViewport());
}

function findBoundsOnDiagram(keys: readonly NodeKey[]): Bounds | undefined {
  const diagram = findOpenDiagram()?.diagram;
  return diagram && findKeyBounds(diagram, keys);
}

/** Tests whether the center of the shapes and edges of `keys` lies in the free area. */
export function isCenterInView(keys: readonly NodeKey[]): boolean {
  const bounds = findBoundsOnDiagram(keys);
  const state = useViewportStore.getState();
  return bounds !== undefined && containsPoint(getFreeArea(state), toViewPoint(state.viewport, getCenter(bounds)));
}

function addRevealMargin({ x, y, width, height }: Bounds): Bounds {
  const margin = REVEAL_MARGIN;
  return {
    x: x - margin.width,
    y: y - margin.height,
    width: width + 2 * margin.width,
    height: height + 2 * margin.height,
  };
}

/** Scrolls the shapes and edges of `keys` into the free area, with space for their handles, unless they are in it. */
export function revealKeys(keys: readonly NodeKey[]): void {
  const bounds = findBoundsOnDiagram(keys);
  if (bounds === undefined) return;
  const state = useViewportStore.getState();
  const area = getFreeArea(state);
  const viewBounds = toViewBounds(state.viewport, bounds);
  const isOversized = viewBounds.width > area.width || viewBounds.height > area.height;
  if (isOversized && keys.length > 1 && intersectsBounds(area, viewBounds)) return;
  animateToViewport(scrollIntoArea(state.viewport, addRevealMargin(viewBounds), area));
}

/** Reveals a new shape, and zooms in on it if it would be too small to read. */
export function revealNewShape(key: NodeKey): void {
  if (useViewportStore.getState().viewport.zoom < ILLEGIBLE_ZOOM) focusKey(key);
  else revealKeys([key]);
}

/**
 * Reveals the new shape of `key` together with half of the shape of `originKey`, so that the user can go on from either.
 * It zooms out a little for that, and gives the origin up where that is not enough.
 */
export function revealBesideOrigin(key: NodeKey, originKey: NodeKey): void {
  const bounds = findBoundsOnDiagram([key]);
  const originBounds = findBoundsOnDiagram([originKey]);
  if (bounds === undefined || originBounds === undefined) return;
  const state = useViewportStore.getState();
  const area = getFreeArea(state);
  const originCenter = getCenter(originBounds);
  const pairBounds = getBoundingBox([bounds, originCenter]);
  const preferredZoom = state.viewport.zoom < ILLEGIBLE_ZOOM ? READABLE_ZOOM : state.viewport.zoom;
  const zoom = Math.min(
    preferredZoom,
    (area.width - REVEAL_MARGIN.width) / pairBounds.width,
    (area.height - 2 * REVEAL_MARGIN.height) / pairBounds.height,
  );
  if (zoom < Math.min(preferredZoom, MIN_PAIR_ZOOM)) {
    revealNewShape(key);
    return;
  }
  const viewport = zoomViewport(state.viewport, toViewPoint(state.viewport, originCenter), zoom);
  const viewBounds = getBoundingBox([
    addRevealMargin(toViewBounds(viewport, bounds)),
    toViewPoint(viewport, originCenter),
  ]);
  animateToViewport(scrollIntoArea(viewport, viewBounds, area));
}

/** Centers the shape or edge of `key` at a readable zoom, unless it can already be read where it is. */
export function focusKey(key: NodeKey): void {
  const bounds = findBoundsOnDiagram([key]);
  if (bounds === undefined) return;
  const { viewport } = useViewportStore.getState();
  const area = getFitArea();
  if (viewport.zoom >= READABLE_ZOOM && containsBounds(area, toViewBounds(viewport, bounds))) return;
  animateToViewport(fitViewport(bounds, area, viewport.zoom < READABLE_ZOOM ? 1 : viewport.zoom));
}

/** Returns the diagram point in the middle of the free area. */
export function getViewCenter(): Point {
  const state = useViewportStore.getState();
  return toDiagramPoint(state.viewport, getCenter(getFreeArea(state)));
}

/** Returns the diagram point under `windowPoint`, or undefined outside the canvas. */
export function convertWindowPoint(windowPoint: Point): Point | undefined {
  const { viewport, frame } = useViewportStore.getState();
  return containsPoint(frame, windowPoint) ? toDiagramPoint(viewport, subtractPoints(windowPoint, frame)) : undefined;
}
