import { CanvasDriver } from '../../../../../test/support/CanvasDriver';
import { useCanvasStore } from '../canvasStore';

function selectEdge(): CanvasDriver {
  return new CanvasDriver().tap([60, 130]);
}

it('moves the target end to another decision', () => {
  expect(selectEdge().drag([60, 200], [260, 340]).listConnections()).toEqual(['information: Score -> Offer']);
});

it('moves the source end to another input', () => {
  expect(selectEdge().drag([60, 60], [260, 30]).listConnections()).toEqual(['information: Income -> Risk']);
});

it('refuses a forbidden end and keeps the connection', () => {
  const canvas = selectEdge().drag([60, 200], [260, 30]);

  expect(useCanvasStore.getState().refusal?.verdict.reason).toBe('forbiddenTarget');
  expect(canvas.undoStepCount).toBe(0);
});

it('changes nothing when the end is dropped on empty canvas', () => {
  expect(selectEdge().drag([60, 200], [400, 150]).undoStepCount).toBe(0);
});

it('slides the end along the outline of its own shape', () => {
  const canvas = selectEdge().drag([60, 200], [100, 202]);

  expect(canvas.firstEdge.waypoints.at(-1)).toEqual({ x: 99, y: 200 });
});
