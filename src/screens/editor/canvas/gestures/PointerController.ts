import { createCenteredBounds, getDistance } from '@terrace/layout';
import { commitPendingInput } from '../../../../store/documentStore';
import { finishRenaming, selectIsIdle, setRefusal, useCanvasStore } from '../canvasStore';
import { findOpenDiagram, type OpenDiagram } from '../openDiagram';
import { setPreview, usePreviewStore, type Preview } from '../previewStore';
import { getHitKey } from './hitTesting';
import { chooseDrag, findPressTarget, type PressTarget } from './pressTarget';
import { handleContextPress, handleDoubleTap, handleTap } from './tap';
import { getTapSlop, type CanvasEffects, type Drag, type PointerMode, type PointerSample, type Press } from './types';

export const LONG_PRESS_DURATION_MS = 450;
export const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE_PT = 24;
/** The square that shows a long press has begun a selection rectangle is larger than the finger on it. */
const HOLD_INDICATOR_SIZE_PT = 72;

interface Tap {
  readonly press: Press;
  readonly target: PressTarget;
}

interface PressedState extends Tap {
  readonly type: 'pressed';
  readonly openDiagram: OpenDiagram;
  readonly isHeld: boolean;
  /** The tap that makes this press the second half of a double tap. */
  readonly previousTap: Tap | undefined;
  /** Such a tap on empty canvas only confirms the name, and leaves the element selected. */
  readonly endsRename: boolean;
}

type State = { readonly type: 'idle' } | PressedState | { readonly type: 'dragging'; readonly drag: Drag };

/** Two quick taps on different shapes are two taps, however close together the shapes are drawn. */
function isSecondTap(first: Tap, second: Tap): boolean {
  const [firstHit, secondHit] = [first.target.hit, second.target.hit];
  const hasOtherShape = secondHit?.type === 'shape' && (!firstHit || getHitKey(firstHit) !== secondHit.shape.key);
  return !hasOtherShape && getDistance(first.press.viewPoint, second.press.viewPoint) <= DOUBLE_TAP_DISTANCE_PT;
}

function createHoldPreview({ target: { hit }, press, openDiagram: { selection } }: PressedState): Preview {
  if (hit) return selection.includes(getHitKey(hit)) ? {} : { selection: [getHitKey(hit)] };
  const size = HOLD_INDICATOR_SIZE_PT / press.zoom;
  return { selectionRectangle: createCenteredBounds(press.point, { width: size, height: size }) };
}

/** Tells the taps, double taps, long presses and drags of one pointer apart, and runs them. */
export class PointerController {
  private state: State = { type: 'idle' };
  private lastTap: Tap | undefined;
  /** Ends the time for a long press while the pointer is down, and for a double tap after it. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly effects: CanvasEffects,
    private readonly setMode: (mode: PointerMode) => void,
  ) {}

  get isActive(): boolean {
    return this.state.type !== 'idle';
  }

  press(press: Press): void {
    const { lastTap } = this;
    const { renamingKey } = useCanvasStore.getState();
    this.cancel();
    commitPendingInput();
    setRefusal(null);
    const openDiagram = findOpenDiagram();
    if (openDiagram === undefined) return;

    // The handles are hidden during a rename, so the target is found before that ends.
    const target = findPressTarget(openDiagram, press);
    const endsRename = renamingKey !== null;
    if (endsRename) finishRenaming(renamingKey);
    const previousTap = lastTap && isSecondTap(lastTap, { press, target }) ? lastTap : undefined;
    const state: PressedState = { type: 'pressed', openDiagram, press, target, isHeld: false, previousTap, endsRename };
    this.state = state;
    this.setMode(chooseDrag({ ...state, effects: this.effects }) ? 'none' : 'pan');
    this.timer = setTimeout(() => this.hold(state), LONG_PRESS_DURATION_MS);
  }

  move(sample: PointerSample): void {
    if (this.state.type === 'pressed') this.startDragBeyondSlop(this.state, sample);
    if (this.state.type === 'dragging') this.showPreview(this.state.drag.update(sample));
  }

  release(sample: PointerSample): void {
    if (this.state.type === 'pressed') this.startDragBeyondSlop(this.state, sample);
    const { state } = this;
    this.cancel();
    if (state.type === 'dragging') state.drag.finish(sample);
    else if (state.type === 'pressed') this.finishPress(state);
  }

  /** Discards the gesture. The pointer's remaining events are ignored. */
  cancel(): void {
    clearTimeout(this.timer);
    this.lastTap = undefined;
    if (!this.isActive) return;
    if (this.state.type === 'dragging') this.setMode('none');
    this.state = { type: 'idle' };
    setPreview(null);
  }

  private hold(state: PressedState): void {
    const canvasState = useCanvasStore.getState();
    if (state.target.handle || !(selectIsIdle(canvasState) || canvasState.isMultiSelecting)) return;
    this.state = { ...state, isHeld: true };
    this.setMode('none');
    if (state.press.isMouse) return;
    setPreview(createHoldPreview(state));
    this.effects.playHaptic('snap');
  }

  private startDragBeyondSlop(state: PressedState, { viewPoint, isMouse }: PointerSample): void {
    if (getDistance(state.press.viewPoint, viewPoint) <= getTapSlop(isMouse)) return;
    const startDrag = chooseDrag({ ...state, effects: this.effects });
    if (startDrag === undefined) {
      this.cancel();
      return;
    }
    clearTimeout(this.timer);
    this.state = { type: 'dragging', drag: startDrag() };
    this.setMode('drag');
  }

  private showPreview(preview: Preview): void {
    const previous = usePreviewStore.getState().preview;
    const hasSnapped = (preview.guides?.length ?? 0) > (previous?.guides?.length ?? 0);
    const hasReachedTarget = preview.acceptingShape && preview.acceptingShape !== previous?.acceptingShape;
    if (hasSnapped || hasReachedTarget) this.effects.playHaptic('snap');
    setPreview(preview);
  }

  private finishPress({ openDiagram, press, target, isHeld, previousTap, endsRename }: PressedState): void {
    if (isHeld && !press.isMouse) {
      handleContextPress(openDiagram, target, press, this.effects);
    } else if (previousTap) {
      handleDoubleTap(openDiagram, previousTap.target, press, this.effects);
    } else if (target.hit || !endsRename) {
      const wasIdle = selectIsIdle(useCanvasStore.getState());
      handleTap(openDiagram, target, press, this.effects);
      if (wasIdle && !press.isAdditive && selectIsIdle(useCanvasStore.getState())) {
        this.lastTap = { press, target };
        this.timer = setTimeout(() => (this.lastTap = undefined), DOUBLE_TAP_INTERVAL_MS);
      }
    }
  }
}
