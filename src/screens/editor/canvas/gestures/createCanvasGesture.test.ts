import { renderHook } from '@testing-library/react-native';
import { PointerType, State, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { readLiveViewport } from '../viewport/useLiveViewport';
import { createCanvasGesture, NO_TRACKING } from './createCanvasGesture';
import type { PointerMode } from './types';

type Phase = 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp' | 'onTouchesCancelled';

function createEvent(xs: readonly number[]): GestureTouchEvent {
  const allTouches = xs.map((x, id) => ({ id, x, y: 0, absoluteX: x, absoluteY: 0 }));
  return {
    handlerTag: 1,
    state: State.ACTIVE,
    eventType: 0,
    pointerType: PointerType.TOUCH,
    numberOfTouches: xs.length,
    allTouches,
    changedTouches: allTouches.slice(-1),
  };
}

/** `modeAfterPress` is what the JavaScript thread answers to a press. */
function createHarness(modeAfterPress: PointerMode) {
  const values = renderHook(() => ({
    live: { x: useSharedValue(0), y: useSharedValue(0), zoom: useSharedValue(1), isHeld: useSharedValue(false) },
    tracking: useSharedValue(NO_TRACKING),
    mode: useSharedValue<PointerMode>('none'),
    flingAxisCount: useSharedValue(0),
    minZoom: useSharedValue(0.2),
  })).result.current;
  const calls: string[] = [];
  const { handlers } = createCanvasGesture(values, {
    onPress() {
      calls.push('press');
      values.mode.set(modeAfterPress);
    },
    onMove: ({ point }) => calls.push(`move ${point.x}`),
    onRelease: ({ point }) => calls.push(`release ${point.x}`),
    onCancel: () => calls.push('cancel'),
    onViewportGesture: () => calls.push('viewport'),
  });
  const stateManager = { handlerTag: 1, begin: jest.fn(), activate: jest.fn(), fail: jest.fn(), end: jest.fn() };

  function sendTouches(phase: Phase, ...xs: number[]): void {
    handlers[phase]?.(createEvent(xs), stateManager);
    jest.runOnlyPendingTimers();
  }
  return { calls, sendTouches, getViewport: () => readLiveViewport(values.live) };
}

beforeEach(() => jest.useFakeTimers());

it('hands a drag on a shape to the JavaScript thread', () => {
  const { calls, sendTouches, getViewport } = createHarness('none');

  sendTouches('onTouchesDown', 100);
  sendTouches('onTouchesMove', 150);
  sendTouches('onTouchesUp', 150);

  expect(calls).toEqual(['press', 'move 150', 'release 150']);
  expect(getViewport().x).toBe(0);
});

it('pans the whole distance from the press, without a call per frame', () => {
  const { calls, sendTouches, getViewport } = createHarness('pan');

  sendTouches('onTouchesDown', 100);
  [105, 120, 150].forEach((x) => sendTouches('onTouchesMove', x));
  sendTouches('onTouchesUp', 150);

  expect(calls).toEqual(['press', 'move 105', 'viewport']);
  expect(getViewport().x).toBe(50);
});

it('takes a drag over for a second finger, and goes on panning when that lifts', () => {
  const { calls, sendTouches, getViewport } = createHarness('drag');

  sendTouches('onTouchesDown', 100);
  sendTouches('onTouchesDown', 100, 200);
  sendTouches('onTouchesMove', 100, 300);
  sendTouches('onTouchesUp', 100, 300);
  sendTouches('onTouchesMove', 130);
  sendTouches('onTouchesUp', 130);

  expect(calls).toEqual(['press', 'viewport']);
  expect(getViewport()).toEqual({ x: -70, y: 0, zoom: 2 });
});

it('reports a cancellation by the system, and nothing after it', () => {
  const { calls, sendTouches } = createHarness('drag');

  sendTouches('onTouchesDown', 100);
  sendTouches('onTouchesCancelled', 100);
  sendTouches('onTouchesUp', 100);

  expect(calls).toEqual(['press', 'cancel']);
});
