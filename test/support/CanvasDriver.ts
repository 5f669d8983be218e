import { findElement, listConnections, listElements, parseDocumentText, type Edge, type Shape } from '@terrace/dmn';
import { getItem, getRequired } from '@terrace/layout';
import { useCanvasStore } from '../../src/screens/editor/canvas/canvasStore';
import {
  DOUBLE_TAP_INTERVAL_MS,
  LONG_PRESS_DURATION_MS,
  PointerController,
} from '../../src/screens/editor/canvas/gestures/PointerController';
import type { PointerMode, PointerSample } from '../../src/screens/editor/canvas/gestures/types';
import { findOpenDiagram, type OpenDiagram } from '../../src/screens/editor/canvas/openDiagram';
import { usePreviewStore } from '../../src/screens/editor/canvas/previewStore';
import { openDocument, setSelection, useDocumentStore } from '../../src/store/documentStore';
import { CANVAS_MODEL_XML } from '../fixtures/canvasModel';

/** In diagram coordinates. */
type Position = readonly [x: number, y: number];

interface CanvasDriverOptions {
  readonly modelText?: string;
  readonly zoom?: number;
  readonly isMouse?: boolean;
}

/** Opens a model and sends plain pointer sequences to the canvas's gestures. It switches Jest to fake timers. */
export class CanvasDriver {
  readonly effects = { playHaptic: jest.fn(), openLogic: jest.fn(), openContextMenu: jest.fn() };
  readonly controller = new PointerController(this.effects, (mode) => (this.mode = mode));
  mode: PointerMode = 'none';
  hasShift = false;
  private position: Position = [0, 0];

  constructor(private readonly options: CanvasDriverOptions = {}) {
    jest.useFakeTimers();
    openDocument({ document: parseDocumentText(options.modelText ?? CANVAS_MODEL_XML), file: null });
  }

  private createSample([x, y]: Position): PointerSample {
    const { zoom = 1, isMouse = false } = this.options;
    this.position = [x, y];
    return { point: { x, y }, viewPoint: { x: x * zoom, y: y * zoom }, zoom, isMouse };
  }

  press(position: Position): this {
    const isAdditive = this.hasShift || useCanvasStore.getState().isMultiSelecting;
    this.controller.press({ ...this.createSample(position), isAdditive });
    return this;
  }

  hold(): this {
    jest.advanceTimersByTime(LONG_PRESS_DURATION_MS);
    return this;
  }

  moveTo(position: Position): this {
    this.controller.move(this.createSample(position));
    return this;
  }

  release(): this {
    this.controller.release(this.createSample(this.position));
    return this;
  }

  tap(position: Position): this {
    this.press(position).release();
    jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS);
    return this;
  }

  doubleTap(position: Position): this {
    return this.press(position).release().press(position).release();
  }

  drag(origin: Position, target: Position): this {
    return this.press(origin).moveTo(target).release();
  }

  select(...names: string[]): this {
    setSelection(names.map((name) => this.getShape(name).key));
    return this;
  }

  get openDiagram(): OpenDiagram {
    const openDiagram = findOpenDiagram();
    if (openDiagram === undefined) throw new Error('No document is open');
    return openDiagram;
  }

  get preview() {
    return usePreviewStore.getState().preview;
  }

  get undoStepCount(): number {
    return useDocumentStore.getState().undoStack.length;
  }

  get firstEdge(): Edge {
    return getItem(this.openDiagram.diagram.edges, 0);
  }

  getName(key: Shape['key'] | null | undefined): string | undefined {
    return key === null || key === undefined ? undefined : findElement(this.openDiagram.document, key)?.name;
  }

  getShape(name: string): Shape {
    const { document, diagram } = this.openDiagram;
    const element = listElements(document).find((candidate) => candidate.name === name);
    if (element === undefined) throw new Error(`No element has the name ${name}`);
    return getRequired(diagram.shapesByKey, element.key);
  }

  /** An edge is listed as `edge`. */
  listSelectedNames(): string[] {
    return this.openDiagram.selection.map((key) => this.getName(key) ?? 'edge');
  }

  listConnections(): string[] {
    return listConnections(this.openDiagram.document).map(
      ({ kind, sourceKey, targetKey }) => `${kind}: ${this.getName(sourceKey)} -> ${this.getName(targetKey)}`,
    );
  }
}
