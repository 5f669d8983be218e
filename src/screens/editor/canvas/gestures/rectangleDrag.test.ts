import { CONTAINER_MODEL_XML } from '../../../../../test/fixtures/canvasModel';
import { CanvasDriver } from '../../../../../test/support/CanvasDriver';
import { setMultiSelecting } from '../canvasStore';

it('selects what the rectangle touches after a long press', () => {
  const canvas = new CanvasDriver().select('Offer').press([380, 130]).hold().moveTo([100, 40]).release();

  expect(canvas.listSelectedNames()).toEqual(['Score', 'Income']);
});

it('selects nothing without the long press', () => {
  expect(new CanvasDriver().drag([380, 130], [100, 40]).listSelectedNames()).toEqual([]);
});

it('extends the selection at once with Shift', () => {
  const canvas = new CanvasDriver({ isMouse: true }).select('Offer');
  canvas.hasShift = true;

  expect(canvas.drag([380, 130], [250, 40]).listSelectedNames()).toEqual(['Offer', 'Income']);
});

it('needs no long press while selecting several', () => {
  const canvas = new CanvasDriver();
  setMultiSelecting(true);

  expect(canvas.drag([380, 130], [250, 40]).listSelectedNames()).toEqual(['Income']);
});

it('leaves out a group that it does not enclose', () => {
  const canvas = new CanvasDriver({ modelText: CONTAINER_MODEL_XML });

  expect(canvas.press([300, 430]).hold().moveTo([100, 450]).release().listSelectedNames()).toEqual(['Age']);
});
