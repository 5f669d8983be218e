import type { Point } from '@terrace/layout';
import { Gesture, PointerType, type GestureTouchEvent, type PanGesture } from 'react-native-gesture-handler';
import { withDecay, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { readLiveViewport, writeLiveViewport, type LiveViewport } from '../viewport/useLiveViewport';
import { toDiagramPoint } from '../viewport/viewport';
import { followTouches, type Touch } from './panZoom';
import { getTapSlop, type PointerMode, type PointerSample } from './types';

const MIN_FLING_SPEED_PT_PER_S = 300;
/** A finger that has rested this long before it lifts does not fling, whatever velocity was measured last. */
const FLING_TIMEOUT_MS = 60;
const FLING_DECELERATION = 0.994;

/** The touches as the UI thread last acted on them. */
interface Tracking {
  /** `pointer`: the JavaScript thread interprets the one touch. `viewport`: the touches pan and zoom. */
  readonly owner: 'none' | 'pointer' | 'viewport';
  readonly touches: readonly Touch[];
  readonly pressPoint: Point;
  readonly isMouse: boolean;
  readonly canFling: boolean;
  readonly moveTimeMs: number;
}

export const NO_TRACKING: Tracking = {
  owner: 'none',
  touches: [],
  pressPoint: { x: 0, y: 0 },
  isMouse: false,
  canFling: false,
  moveTimeMs: 0,
};

interface GestureValues {
  readonly live: LiveViewport;
  readonly tracking: SharedValue<Tracking>;
  /** Set by the JavaScript thread once it has found what the press is on. */
  readonly mode: SharedValue<PointerMode>;
  /** The number of axes along which a fling still runs. */
  readonly flingAxisCount: SharedValue<number>;
  readonly minZoom: SharedValue<number>;
}

/** Called on the JavaScript thread. */
interface PointerListeners {
  readonly onPress: (sample: PointerSample) => void;
  readonly onMove: (sample: PointerSample) => void;
  readonly onRelease: (sample: PointerSample) => void;
  readonly onCancel: () => void;
  /** The touches have begun to pan or zoom. */
  readonly onViewportGesture: () => void;
}

export function createSample(live: LiveViewport, { x, y }: Point, isMouse: boolean): PointerSample {
  'worklet';
  const viewport = readLiveViewport(live);
  return { point: toDiagramPoint(viewport, { x, y }), viewPoint: { x, y }, zoom: viewport.zoom, isMouse };
}

function readTouches({ allTouches }: GestureTouchEvent): Touch[] {
  'worklet';
  return allTouches.map(({ id, x, y }) => ({ id, x, y }));
}

/**
 * One recognizer reports every touch. Panning and pinching stay on the UI thread; a single touch goes to `listeners`
 * until it turns out to be a pan, or a second one joins it.
 */
export function createCanvasGesture(values: GestureValues, listeners: PointerListeners): PanGesture {
  const { live, tracking, mode, flingAxisCount, minZoom } = values;
  const { onPress, onMove, onRelease, onCancel, onViewportGesture } = listeners;
  return Gesture.Pan()
    .minDistance(0)
    .averageTouches(true)
    .onTouchesDown((event) => {
      'worklet';
      // Assigning the current position stops a fling.
      if (flingAxisCount.get() > 0) writeLiveViewport(live, readLiveViewport(live));
      const touches = readTouches(event);
      const [touch] = touches;
      if (touch === undefined || touches.length > 1) {
        tracking.set({ ...NO_TRACKING, owner: 'viewport', touches });
        scheduleOnRN(onViewportGesture);
        return;
      }
      const isMouse = event.pointerType === PointerType.MOUSE;
      mode.set('none');
      tracking.set({ ...NO_TRACKING, owner: 'pointer', touches, pressPoint: touch, isMouse });
      scheduleOnRN(onPress, createSample(live, touch, isMouse));
    })
    .onTouchesMove((event) => {
      'worklet';
      const state = tracking.get();
      const touches = readTouches(event);
      const [touch] = touches;
      if (touch === undefined || state.owner === 'none') return;
      const { pressPoint, isMouse } = state;
      let { touches: previousTouches, canFling } = state;
      if (state.owner === 'pointer') {
        const isBeyondSlop = Math.hypot(touch.x - pressPoint.x, touch.y - pressPoint.y) > getTapSlop(isMouse);
        if (!isBeyondSlop || mode.get() !== 'pan') {
          tracking.set({ ...state, touches });
          scheduleOnRN(onMove, createSample(live, touch, isMouse));
          return;
        }
        previousTouches = [{ ...pressPoint, id: touch.id }];
        canFling = !isMouse;
        scheduleOnRN(onViewportGesture);
      }
      live.isHeld.set(true);
      writeLiveViewport(live, followTouches(readLiveViewport(live), previousTouches, touches, minZoom.get()));
      tracking.set({ ...state, owner: 'viewport', touches, canFling, moveTimeMs: Date.now() });
    })
    .onTouchesUp(({ changedTouches }) => {
      'worklet';
      const state = tracking.get();
      const touches = state.touches.filter(({ id }) => !changedTouches.some((touch) => touch.id === id));
      tracking.set({ ...state, touches, owner: touches.length === 0 ? 'none' : state.owner });
      if (touches.length === 0) live.isHeld.set(false);
      const [touch] = changedTouches;
      if (touch && state.owner === 'pointer') scheduleOnRN(onRelease, createSample(live, touch, state.isMouse));
    })
    .onTouchesCancelled(() => {
      'worklet';
      tracking.set(NO_TRACKING);
      live.isHeld.set(false);
      scheduleOnRN(onCancel);
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const { canFling, moveTimeMs } = tracking.get();
      const isFast = Math.hypot(velocityX, velocityY) >= MIN_FLING_SPEED_PT_PER_S;
      if (canFling && isFast && Date.now() - moveTimeMs <= FLING_TIMEOUT_MS) {
        const endAxis = (): void => flingAxisCount.set(flingAxisCount.get() - 1);
        flingAxisCount.set(2);
        live.x.set(withDecay({ velocity: velocityX, deceleration: FLING_DECELERATION }, endAxis));
        live.y.set(withDecay({ velocity: velocityY, deceleration: FLING_DECELERATION }, endAxis));
      }
    });
}
