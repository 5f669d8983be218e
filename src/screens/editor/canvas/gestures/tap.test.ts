import { CANVAS_MODEL_XML } from '../../../../../test/fixtures/canvasModel';
import { CanvasDriver } from '../../../../../test/support/CanvasDriver';
import { setMultiSelecting, setTool, useCanvasStore } from '../canvasStore';

describe('a tap', () => {
  it.each([
    ['a shape', [60, 240], ['Risk']],
    ['an edge 20 pt away', [80, 130], ['edge']],
    ['nothing on empty canvas', [400, 200], []],
  ] as const)('selects %s', (_target, position, expectedNames) => {
    expect(new CanvasDriver().select('Income').tap(position).listSelectedNames()).toEqual(expectedNames);
  });

  it('reaches a tiny shape from 20 pt away', () => {
    expect(new CanvasDriver({ zoom: 0.1 }).tap([460, 340]).listSelectedNames()).toEqual(['Offer']);
  });

  it('needs a mouse closer to an edge than a finger', () => {
    expect(new CanvasDriver({ isMouse: true }).tap([80, 130]).listSelectedNames()).toEqual([]);
  });

  it('adds to the selection and removes from it while selecting several', () => {
    const canvas = new CanvasDriver().select('Score');
    setMultiSelecting(true);

    expect(canvas.tap([60, 240]).tap([260, 340]).tap([60, 30]).listSelectedNames()).toEqual(['Risk', 'Offer']);
  });

  it('adds an element with the Add tool and starts naming it', () => {
    const canvas = new CanvasDriver();
    setTool({ type: 'add', elementKind: 'bkm' });

    canvas.tap([500, 200]);

    expect(canvas.getShape('New knowledge model').bounds).toEqual({ x: 420, y: 170, width: 160, height: 60 });
    expect(canvas.getName(useCanvasStore.getState().renamingKey)).toBe('New knowledge model');
    expect(useCanvasStore.getState().tool).toEqual({ type: 'select' });
  });
});

describe('the logic marker', () => {
  it('only selects its shape for the first tap of a finger', () => {
    expect(new CanvasDriver().tap([16, 216]).effects.openLogic).not.toHaveBeenCalled();
  });

  it('opens the logic of the selected shape', () => {
    const canvas = new CanvasDriver().select('Risk').tap([16, 216]);

    expect(canvas.effects.openLogic).toHaveBeenCalledWith(canvas.getShape('Risk').elementKey);
  });

  it('opens the logic for the first click of a mouse', () => {
    expect(new CanvasDriver({ isMouse: true }).tap([16, 216]).effects.openLogic).toHaveBeenCalledTimes(1);
  });
});

describe('a double tap', () => {
  it.each([
    ['Risk', [60, 240]],
    ['Offer', [260, 340]],
  ] as const)('opens the logic of the decision %s', (name, position) => {
    const canvas = new CanvasDriver().doubleTap(position);

    expect(canvas.effects.openLogic.mock.calls).toEqual([[canvas.getShape(name).elementKey]]);
  });

  it('renames input data', () => {
    const canvas = new CanvasDriver().doubleTap([60, 30]);

    expect(canvas.getName(useCanvasStore.getState().renamingKey)).toBe('Score');
  });

  it('is two single taps when they are slow', () => {
    expect(new CanvasDriver().tap([60, 240]).tap([60, 240]).effects.openLogic).not.toHaveBeenCalled();
  });

  it('is two single taps when they are on neighboring small shapes', () => {
    const canvas = new CanvasDriver({ zoom: 0.1 }).press([60, 30]).release().press([260, 30]).release();

    expect(canvas.listSelectedNames()).toEqual(['Income']);
  });
});

describe('a long press', () => {
  it('selects the shape and opens the menu on release', () => {
    const canvas = new CanvasDriver().press([60, 240]).hold().release();

    expect(canvas.listSelectedNames()).toEqual(['Risk']);
    expect(canvas.effects.openContextMenu).toHaveBeenCalledWith({ x: 60, y: 240 });
  });

  it('keeps a selection that includes the shape', () => {
    const canvas = new CanvasDriver().select('Risk', 'Offer').press([60, 240]).hold().release();

    expect(canvas.listSelectedNames()).toEqual(['Risk', 'Offer']);
  });

  it('is a click with a mouse', () => {
    const canvas = new CanvasDriver({ isMouse: true }).press([60, 240]).hold().release();

    expect(canvas.effects.openContextMenu).not.toHaveBeenCalled();
  });
});

describe('a read-only model', () => {
  const modelText = CANVAS_MODEL_XML.replace('20191111/MODEL', '20240513/MODEL').replace(
    '20191111/DMNDI',
    '20230324/DMNDI',
  );

  it('pans from a shape', () => {
    expect(new CanvasDriver({ modelText }).press([60, 240]).mode).toBe('pan');
  });

  it('selects but does not rename on a double tap', () => {
    expect(new CanvasDriver({ modelText }).doubleTap([60, 30]).listSelectedNames()).toEqual(['Score']);
    expect(useCanvasStore.getState().renamingKey).toBeNull();
  });
});
