import { CanvasDriver } from '../../../../../test/support/CanvasDriver';
import { setTool, useCanvasStore } from '../canvasStore';

const INCOME_CONNECT_HANDLE = [260, 92] as const;

describe('the connect handle', () => {
  it('picks the kind and connects, with a haptic', () => {
    const canvas = new CanvasDriver().select('Income').drag(INCOME_CONNECT_HANDLE, [260, 340]);

    expect(canvas.listConnections()).toContain('information: Income -> Offer');
    expect(canvas.effects.playHaptic).toHaveBeenLastCalledWith('connection');
  });

  it('draws the rubber band from the outline to the pointer', () => {
    const canvas = new CanvasDriver().select('Income').press(INCOME_CONNECT_HANDLE).moveTo([260, 200]);

    expect(canvas.preview?.rubberBand?.waypoints).toEqual([
      { x: 260, y: 60 },
      { x: 260, y: 200 },
    ]);
  });

  it('marks a forbidden target during the drag', () => {
    const canvas = new CanvasDriver().select('Income').press(INCOME_CONNECT_HANDLE).moveTo([60, 30]);

    expect(canvas.getName(canvas.preview?.refusal?.shape.key)).toBe('Score');
  });

  it.each([
    ['empty canvas', [400, 200]],
    ['the source', [260, 30]],
  ] as const)('does nothing when dropped on %s', (_target, position) => {
    const canvas = new CanvasDriver().select('Income').drag(INCOME_CONNECT_HANDLE, position);

    expect(canvas.undoStepCount).toBe(0);
    expect(useCanvasStore.getState().refusal).toBeNull();
  });

  it('connects to the shape that is tapped after it, once', () => {
    const canvas = new CanvasDriver().select('Income').tap(INCOME_CONNECT_HANDLE).tap([260, 340]).tap([60, 240]);

    expect(canvas.listConnections()).toEqual(['information: Score -> Risk', 'information: Income -> Offer']);
  });
});

describe('an edge tool', () => {
  it('draws its kind from shape to shape', () => {
    const canvas = new CanvasDriver();
    setTool({ type: 'connect', connectionKind: 'authority' });

    expect(canvas.drag([260, 30], [260, 340]).listConnections()).toContain('authority: Income -> Offer');
  });

  it('connects a tapped source to a tapped target, and stays on', () => {
    const canvas = new CanvasDriver();
    setTool({ type: 'connect' });

    canvas.tap([260, 30]).tap([260, 340]).tap([60, 240]).tap([260, 340]);

    expect(canvas.listConnections().slice(1)).toEqual(['information: Income -> Offer', 'information: Risk -> Offer']);
  });

  it.each([
    ['knowledge', [260, 30], 'forbiddenSource'],
    ['information', [60, 30], 'duplicate'],
  ] as const)('refuses %s from %j as %s', (connectionKind, origin, expectedReason) => {
    const canvas = new CanvasDriver();
    setTool({ type: 'connect', connectionKind });

    canvas.drag(origin, [60, 240]);

    expect(useCanvasStore.getState().refusal?.verdict.reason).toBe(expectedReason);
    expect(canvas.effects.playHaptic).toHaveBeenLastCalledWith('refusal');
    expect(canvas.undoStepCount).toBe(0);
  });

  it('forgets the source on a tap on empty canvas', () => {
    const canvas = new CanvasDriver();
    setTool({ type: 'connect' });

    canvas.tap([260, 30]).tap([400, 200]);

    expect(useCanvasStore.getState()).toMatchObject({ tool: { type: 'connect' }, connectionSourceKey: null });
  });

  it('pans from empty canvas', () => {
    const canvas = new CanvasDriver();
    setTool({ type: 'connect' });

    expect(canvas.press([400, 200]).hold().mode).toBe('pan');
  });
});
