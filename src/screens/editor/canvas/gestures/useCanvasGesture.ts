import { useCallback, useEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue, type FrameInfo } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useKeyPresses } from '../../../../hooks/useKeyPresses';
import { useServices } from '../../../../hooks/useServices';
import { useDocumentStore } from '../../../../store/documentStore';
import { setIsDragging } from '../../../../store/interactionStore';
import { useCanvasStore } from '../canvasStore';
import { usePreviewStore } from '../previewStore';
import { interruptAnimation, type LiveViewport } from '../viewport/useLiveViewport';
import { getFreeArea, getMinZoom, useViewportStore } from '../viewport/viewportStore';
import { createCanvasGesture, createSample, NO_TRACKING } from './createCanvasGesture';
import { getAutoScrollVelocity } from './panZoom';
import { PointerController } from './PointerController';
import type { CanvasEffects, PointerMode, PointerSample } from './types';

/** A longer frame is a stall, which must not make the canvas leap. */
const MAX_FRAME_DURATION_MS = 34;

/** Returns a listener that passes only the newest sample of each frame on, and a function that drops a waiting one. */
function throttleToFrames(listener: (sample: PointerSample) => void): [(sample: PointerSample) => void, () => void] {
  let waitingSample: PointerSample | null = null;
  function deliverSample(): void {
    const sample = waitingSample;
    waitingSample = null;
    if (sample) listener(sample);
  }
  function queueSample(sample: PointerSample): void {
    if (waitingSample === null) requestAnimationFrame(deliverSample);
    waitingSample = sample;
  }
  return [queueSample, () => (waitingSample = null)];
}

/** Connects the touches of the canvas to the viewport and to the pointer controller. `effects` must be stable. */
export function useCanvasGesture(live: LiveViewport, effects: CanvasEffects): PanGesture {
  const { keyboard } = useServices();
  const tracking = useSharedValue(NO_TRACKING);
  const mode = useSharedValue<PointerMode>('none');
  const flingAxisCount = useSharedValue(0);
  const minZoom = useSharedValue(0);
  const scrollArea = useSharedValue(getFreeArea(useViewportStore.getState()));

  const { controller, gesture, onMove } = useMemo(() => {
    function setMode(newMode: PointerMode): void {
      mode.set(newMode);
      scrollArea.set(getFreeArea(useViewportStore.getState()));
    }
    const controller = new PointerController(effects, setMode);
    const [onMove, dropMove] = throttleToFrames((sample) => controller.move(sample));
    const gesture = createCanvasGesture(
      { live, tracking, mode, flingAxisCount, minZoom },
      {
        onPress(sample) {
          dropMove();
          const hasShift = keyboard?.getModifiers().hasShift ?? false;
          controller.press({ ...sample, isAdditive: hasShift || useCanvasStore.getState().isMultiSelecting });
          Keyboard.dismiss();
        },
        onMove,
        onRelease: (sample) => controller.release(sample),
        onCancel: () => controller.cancel(),
        onViewportGesture() {
          minZoom.set(getMinZoom());
          controller.cancel();
          interruptAnimation();
        },
      },
    );
    return { controller, gesture, onMove };
  }, [effects, flingAxisCount, keyboard, live, minZoom, mode, scrollArea, tracking]);

  const autoScroll = useFrameCallback(
    useCallback(
      ({ timeSincePreviousFrame }: FrameInfo) => {
        'worklet';
        const { owner, touches, pressPoint, isMouse } = tracking.get();
        const [touch] = touches;
        if (touch === undefined || owner !== 'pointer' || mode.get() !== 'drag') return;
        const velocity = getAutoScrollVelocity(pressPoint, touch, scrollArea.get());
        if (velocity.x === 0 && velocity.y === 0) return;
        const durationMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
        live.x.set(live.x.get() + velocity.x * durationMs);
        live.y.set(live.y.get() + velocity.y * durationMs);
        scheduleOnRN(onMove, createSample(live, touch, isMouse));
      },
      [live, mode, onMove, scrollArea, tracking],
    ),
    false,
  );

  useEffect(() => {
    function reportActivity(): void {
      const hasPreview = usePreviewStore.getState().preview !== null;
      if (autoScroll.isActive !== hasPreview) autoScroll.setActive(hasPreview);
      setIsDragging(hasPreview || useViewportStore.getState().motion === 'gesture');
    }
    const subscriptions = [
      usePreviewStore.subscribe(reportActivity),
      useViewportStore.subscribe(reportActivity),
      // A gesture refers to the document that it began on, so an undo by keyboard ends it.
      useDocumentStore.subscribe((state, previousState) => {
        if (state.document !== previousState.document) controller.cancel();
      }),
    ];
    return () => {
      controller.cancel();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      setIsDragging(false);
    };
  }, [autoScroll, controller]);

  useKeyPresses(({ key }) => {
    if (key !== 'Escape' || !controller.isActive) return false;
    controller.cancel();
    return true;
  });

  return gesture;
}
