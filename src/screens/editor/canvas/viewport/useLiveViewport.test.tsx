import { parseDocumentText } from '@terrace/dmn';
import { act } from '@testing-library/react-native';
import { Profiler } from 'react';
import { CANVAS_MODEL_XML } from '../../../../../test/fixtures/canvasModel';
import { renderComponent } from '../../../../../test/support/renderApp';
import { openDocument } from '../../../../store/documentStore';
import { DiagramCanvas } from '../DiagramCanvas';
import * as liveViewport from './useLiveViewport';
import { OVERSCAN_PT, type Viewport } from './viewport';
import { useViewportStore } from './viewportStore';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const FRAME_DURATION_MS = 17;

/** Starts a gesture on the canvas, which renders it once. `advanceFrame` does what each further touch event does. */
function startGesture(changeViewport: (viewport: Viewport) => Viewport) {
  jest.useFakeTimers();
  const useLiveViewport = jest.spyOn(liveViewport, 'useLiveViewport');
  const onRender = jest.fn();
  openDocument({ document: parseDocumentText(CANVAS_MODEL_XML), file: null });
  renderComponent(
    <Profiler id="canvas" onRender={onRender}>
      <DiagramCanvas insets={NO_INSETS} onOpenLogic={jest.fn()} onContextMenu={jest.fn()} />
    </Profiler>,
  );
  act(() => jest.advanceTimersByTime(1000));
  const live: liveViewport.LiveViewport = useLiveViewport.mock.results.at(-1)?.value;

  function advanceFrames(frameCount: number): void {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      act(() => {
        liveViewport.writeLiveViewport(live, changeViewport(liveViewport.readLiveViewport(live)));
        jest.advanceTimersByTime(FRAME_DURATION_MS);
      });
    }
  }
  advanceFrames(2);
  onRender.mockClear();
  return { onRender, advanceFrames };
}

// Reanimated initializes itself in a real timer, which must run before the timers are faked.
beforeAll(() => new Promise((resolve) => setTimeout(resolve)));

it.each([
  ['pan', (viewport: Viewport) => ({ ...viewport, x: viewport.x + 4 })],
  ['pinch', (viewport: Viewport) => ({ ...viewport, zoom: viewport.zoom * 1.02 })],
])('renders nothing during 20 frames of a %s', (_gestureName, changeViewport) => {
  const { onRender, advanceFrames } = startGesture(changeViewport);

  advanceFrames(20);

  expect(useViewportStore.getState().motion).toBe('gesture');
  expect(onRender).not.toHaveBeenCalled();
});

it('renders once when a pan has used up the overscan', () => {
  const { onRender, advanceFrames } = startGesture((viewport) => ({ ...viewport, x: viewport.x + OVERSCAN_PT / 16 }));

  advanceFrames(20);

  expect(onRender).toHaveBeenCalledTimes(1);
});
