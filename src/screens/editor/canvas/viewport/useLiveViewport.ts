import { useEffect, useMemo } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../../../theme';
import { coversView, isSameViewport, type Viewport } from './viewport';
import { useViewportStore } from './viewportStore';

/** The view counts as at rest after this long without a change. The notches of a wheel are closer together. */
const SETTLE_DELAY_MS = 150;

const TRANSITION_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** The viewport on screen. Gestures change it on the UI thread, without a React render. */
export interface LiveViewport extends Readonly<Record<keyof Viewport, SharedValue<number>>> {
  /** True while touches pan or pinch. The view is not at rest then, however still they are. */
  readonly isHeld: SharedValue<boolean>;
}

export function readLiveViewport(live: LiveViewport): Viewport {
  'worklet';
  return { x: live.x.get(), y: live.y.get(), zoom: live.zoom.get() };
}

export function writeLiveViewport(live: LiveViewport, viewport: Viewport): void {
  'worklet';
  live.x.set(viewport.x);
  live.y.set(viewport.y);
  live.zoom.set(viewport.zoom);
}

function startMotion(): void {
  useViewportStore.setState((state) => (state.motion === 'none' ? { motion: 'gesture' } : state));
}

function endMotion(viewport: Viewport): void {
  useViewportStore.setState((state) => {
    if (isSameViewport(state.viewport, viewport)) return { motion: 'none' };
    // An animation that rests before its destination has only missed some frames.
    return state.motion === 'animation' ? state : { motion: 'none', viewport };
  });
}

/** A gesture calls this when it takes the live viewport over, so that the store gives up its destination. */
export function interruptAnimation(): void {
  useViewportStore.setState((state) => (state.motion === 'animation' ? { motion: 'gesture' } : state));
}

/** Makes the live viewport follow the store's transitions, and the store follow the live viewport's gestures. */
export function useLiveViewport(): LiveViewport {
  const initialState = useViewportStore.getState();
  const x = useSharedValue(initialState.viewport.x);
  const y = useSharedValue(initialState.viewport.y);
  const zoom = useSharedValue(initialState.viewport.zoom);
  const isHeld = useSharedValue(false);
  const live = useMemo(() => ({ x, y, zoom, isHeld }), [x, y, zoom, isHeld]);
  const painted = useSharedValue({ viewport: initialState.viewport, frame: initialState.frame });
  const isRepaintPending = useSharedValue(false);
  const settleTimer = useSharedValue<ReturnType<typeof setTimeout> | null>(null);

  useEffect(
    () =>
      useViewportStore.subscribe(({ viewport, frame, transition }, previousState) => {
        painted.set({ viewport, frame });
        if (transition === previousState.transition) return;
        for (const property of ['x', 'y', 'zoom'] as const) {
          const value = viewport[property];
          live[property].set(transition.isAnimated ? withTiming(value, TRANSITION_TIMING) : value);
        }
      }),
    [live, painted],
  );

  // One request at a time, so that a slow render never has a queue of outdated ones behind it.
  function repaintScene(viewport: Viewport): void {
    useViewportStore.setState((state) => (state.motion === 'gesture' ? { viewport } : state));
    requestAnimationFrame(() => isRepaintPending.set(false));
  }

  useAnimatedReaction(
    () => ({ viewport: { x: x.get(), y: y.get(), zoom: zoom.get() }, isTouched: isHeld.get() }),
    ({ viewport, isTouched }, previous) => {
      if (previous === null) return;
      const timer = settleTimer.get();
      if (timer !== null) clearTimeout(timer);
      const { viewport: paintedViewport, frame } = painted.get();
      const isPainted = isSameViewport(viewport, paintedViewport);
      if (timer === null && !previous.isTouched && (isTouched || !isPainted)) scheduleOnRN(startMotion);
      if (!isRepaintPending.get() && !coversView(paintedViewport, viewport, frame.width, frame.height)) {
        isRepaintPending.set(true);
        scheduleOnRN(repaintScene, viewport);
      }
      const settle = (): void => {
        settleTimer.set(null);
        scheduleOnRN(endMotion, viewport);
      };
      settleTimer.set(isTouched ? null : setTimeout(settle, isPainted ? 0 : SETTLE_DELAY_MS));
    },
    [],
  );

  return live;
}
