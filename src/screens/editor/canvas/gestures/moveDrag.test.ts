import { addElement, findElement } from '@terrace/dmn';
import { CONTAINER_MODEL_XML } from '../../../../../test/fixtures/canvasModel';
import { CanvasDriver } from '../../../../../test/support/CanvasDriver';
import { applyEdit } from '../../../../store/history';

it('moves a shape to the grid as one undo step, and selects it', () => {
  const canvas = new CanvasDriver().press([260, 340]).moveTo([280, 370]).moveTo([293, 402]).release();

  expect(canvas.getShape('Offer').bounds).toEqual({ x: 230, y: 360, width: 120, height: 80 });
  expect(canvas.undoStepCount).toBe(1);
  expect(canvas.listSelectedNames()).toEqual(['Offer']);
});

it('previews the move without changing the document', () => {
  const canvas = new CanvasDriver().press([260, 340]).moveTo([290, 400]);

  expect(canvas.preview?.geometry?.shapes.map(({ bounds }) => bounds.y)).toEqual([360]);
  expect(canvas.getShape('Offer').bounds.y).toBe(300);
});

it('moves a shape after a long press too', () => {
  const canvas = new CanvasDriver().press([260, 340]).hold().moveTo([260, 440]).release();

  expect(canvas.getShape('Offer').bounds.y).toBe(400);
  expect(canvas.effects.openContextMenu).not.toHaveBeenCalled();
});

it('snaps to a neighbor, with a guide and one haptic', () => {
  const canvas = new CanvasDriver().press([260, 340]).moveTo([290, 246]).moveTo([291, 245]);

  expect(canvas.preview?.guides).toEqual([{ start: { x: 0, y: 240 }, end: { x: 350, y: 240 } }]);
  expect(canvas.effects.playHaptic.mock.calls).toEqual([['snap']]);
  expect(canvas.release().getShape('Offer').bounds.y).toBe(200);
});

it('takes the edges of the shape along', () => {
  const canvas = new CanvasDriver().drag([60, 240], [60, 340]);

  expect(canvas.firstEdge.waypoints.at(-1)).toEqual({ x: 60, y: 300 });
});

it('moves the whole selection', () => {
  const canvas = new CanvasDriver().select('Income', 'Offer').drag([260, 340], [300, 340]);

  expect(canvas.getShape('Income').bounds.x).toBe(240);
  expect(canvas.listSelectedNames()).toEqual(['Income', 'Offer']);
});

it('leaves the selection behind when another shape is dragged', () => {
  const canvas = new CanvasDriver().select('Income').drag([260, 340], [300, 340]);

  expect(canvas.getShape('Income').bounds.x).toBe(200);
});

it('adds no undo step for a shape that returns to its position', () => {
  const canvas = new CanvasDriver().press([260, 340]).moveTo([300, 400]).moveTo([261, 341]).release();

  expect(canvas.undoStepCount).toBe(0);
});

it('pans from a shape that is too small to aim at', () => {
  expect(new CanvasDriver({ zoom: 0.1 }).press([260, 340]).mode).toBe('pan');
});

it('previews a large selection as one picture, and stretches the edges that leave it', () => {
  const canvas = new CanvasDriver();
  const addedNames = Array.from({ length: 12 }, (_, index) => `Added ${index}`);
  for (const name of addedNames) {
    const parameters = { diagramIndex: 0, kind: 'decision', name, center: { x: 900, y: 900 } } as const;
    applyEdit('canvas.edits.add', (document) => addElement(document, parameters).document);
  }

  canvas
    .select('Risk', ...addedNames)
    .press([60, 240])
    .moveTo([60, 440]);

  expect(canvas.preview?.carried?.geometry.shapes).toHaveLength(13);
  expect(canvas.preview?.carried?.offset).toEqual({ x: 0, y: 200 });
  expect(canvas.preview?.geometry?.edges.map(({ waypoints }) => waypoints.at(-1))).toEqual([{ x: 60, y: 400 }]);
});

describe('a container', () => {
  it.each([
    ['border', [240, 420], [280, 420]],
    ['label', [100, 358], [140, 358]],
  ] as const)('is dragged by its %s, with its content', (_part, origin, target) => {
    const canvas = new CanvasDriver({ modelText: CONTAINER_MODEL_XML }).drag(origin, target);

    expect(canvas.getShape('Age').bounds.x).toBe(60);
  });

  it('pans from its inside', () => {
    expect(new CanvasDriver({ modelText: CONTAINER_MODEL_XML }).press([190, 430]).mode).toBe('pan');
  });
});

describe('a decision over a decision service', () => {
  it('highlights the compartment that it would join', () => {
    const canvas = new CanvasDriver({ modelText: CONTAINER_MODEL_XML }).press([280, 30]).moveTo([100, 210]);

    expect(canvas.preview?.dropZone).toEqual({ x: 0, y: 140, width: 200, height: 140 });
  });

  it('is encapsulated when dropped below the divider', () => {
    const canvas = new CanvasDriver({ modelText: CONTAINER_MODEL_XML }).drag([280, 30], [100, 210]);

    const service = findElement(canvas.openDiagram.document, canvas.getShape('Pricing').key);
    expect(service?.members?.encapsulatedDecisionKeys.map((key) => canvas.getName(key))).toEqual(['Fee']);
  });
});
