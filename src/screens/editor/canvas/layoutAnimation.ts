import type { Diagram, DmnDocument } from '@terrace/dmn';
import { useLayoutEffect } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';
import type { TranslationKey } from '../../../i18n';
import { createStore } from '../../../store/createStore';
import { applyEdit } from '../../../store/history';
import { MOTION_DURATION_MS } from '../../../theme';
import { interpolateGeometry } from './interpolateGeometry';
import { findOpenDiagram } from './openDiagram';
import { setPreview } from './previewStore';
import { fitToView } from './viewport/viewportStore';

/** Each frame draws every moving shape anew, which a larger diagram cannot afford on a phone. */
const MAX_ANIMATED_SHAPE_COUNT = 150;

const easeOut = Easing.out(Easing.cubic);

interface Transition {
  readonly start: Diagram;
  readonly end: Diagram;
}

const useTransitionStore = createStore<{ readonly transition: Transition | null }>({ transition: null });

/** Applies `edit` as one undo step, and lets the shapes glide to their new positions. */
export function applyLayoutEdit(
  labelKey: TranslationKey,
  edit: (document: DmnDocument) => DmnDocument,
  { fitsView }: { readonly fitsView: boolean },
): void {
  const start = findOpenDiagram()?.diagram;
  applyEdit(labelKey, edit);
  const end = findOpenDiagram()?.diagram;
  if (fitsView) fitToView();
  if (start && end && start !== end && end.shapes.length <= MAX_ANIMATED_SHAPE_COUNT) {
    useTransitionStore.setState({ transition: { start, end } });
  }
}

/** Plays the transitions of `applyLayoutEdit` as previews, for as long as `diagram` is their end. */
export function useLayoutAnimation(diagram: Diagram): void {
  const transition = useTransitionStore((state) => state.transition);
  const isMotionReduced = useReducedMotion();

  useLayoutEffect(() => {
    if (transition === null) return undefined;
    const { start, end } = transition;
    const startTimeMs = performance.now();
    let frameId = 0;
    function showFrame(): void {
      const progress = (performance.now() - startTimeMs) / MOTION_DURATION_MS;
      if (progress >= 1 || isMotionReduced || diagram !== end) {
        useTransitionStore.setState({ transition: null });
        return;
      }
      setPreview({ geometry: interpolateGeometry(start, end, easeOut(progress)) });
      frameId = requestAnimationFrame(showFrame);
    }
    showFrame();
    return () => {
      cancelAnimationFrame(frameId);
      setPreview(null);
    };
  }, [diagram, isMotionReduced, transition]);
}
