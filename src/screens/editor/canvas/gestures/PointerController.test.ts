import { CanvasDriver } from '../../../../../test/support/CanvasDriver';
import { startRenaming, useCanvasStore } from '../canvasStore';
import { usePreviewStore } from '../previewStore';

it('takes a finger that wobbles within the slop as a tap', () => {
  const canvas = new CanvasDriver().drag([260, 340], [265, 345]);

  expect(canvas.listSelectedNames()).toEqual(['Offer']);
  expect(canvas.undoStepCount).toBe(0);
});

it('takes a release far from the press as a drag, though no move was delivered', () => {
  const canvas = new CanvasDriver().press([260, 340]);

  canvas.controller.release({ point: { x: 260, y: 440 }, viewPoint: { x: 260, y: 440 }, zoom: 1, isMouse: false });

  expect(canvas.getShape('Offer').bounds.y).toBe(400);
});

it('keeps the selection through a pan', () => {
  expect(new CanvasDriver().select('Risk').drag([400, 200], [450, 200]).listSelectedNames()).toEqual(['Risk']);
});

it.each([
  ['move', [60, 240]],
  ['resize', [324, 64]],
  ['connection', [260, 92]],
  ['selection rectangle', [400, 200]],
] as const)('leaves no trace of a canceled %s', (_gesture, origin) => {
  const canvas = new CanvasDriver().select('Income').press(origin).hold().moveTo([260, 340]);
  expect(canvas.mode).toBe('drag');

  canvas.controller.cancel();
  canvas.moveTo([270, 350]).release();

  expect([canvas.undoStepCount, canvas.preview, canvas.mode]).toEqual([0, null, 'none']);
  expect(canvas.listSelectedNames()).toEqual(['Income']);
});

it('hides the same set from the scene throughout a drag', () => {
  const canvas = new CanvasDriver().press([60, 240]).moveTo([80, 300]);
  const { hiddenKeys } = usePreviewStore.getState();

  canvas.moveTo([100, 320]);

  expect(hiddenKeys.size).toBe(2);
  expect(usePreviewStore.getState().hiddenKeys).toBe(hiddenKeys);
});

it('ends a rename on a tap on empty canvas, and keeps the element selected', () => {
  const canvas = new CanvasDriver().select('Score');
  startRenaming(canvas.getShape('Score').key);

  canvas.tap([400, 200]);

  expect(useCanvasStore.getState().renamingKey).toBeNull();
  expect(canvas.listSelectedNames()).toEqual(['Score']);
});
