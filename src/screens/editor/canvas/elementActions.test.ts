import { findElement } from '@terrace/dmn';
import { CANVAS_MODEL_XML } from '../../../../test/fixtures/canvasModel';
import { findShapeBounds, getElementKey, getOpenDocument, openModelText } from '../../../../test/support/editorState';
import { applyEdit } from '../../../store/history';
import { createElement, createRenameEdit } from './elementActions';
import { useViewportStore } from './viewport/viewportStore';

const LONG_TEXT = 'Prices are reviewed each quarter by the actuarial team and signed off by the chief underwriter.';

function replaceLabel(name: string, text: string): void {
  const key = getElementKey(name);
  const element = findElement(getOpenDocument(), key);
  if (element === undefined) throw new Error(`No element has the name ${name}`);
  const { labelKey, applyText } = createRenameEdit(key, element);
  applyEdit(labelKey, (document) => applyText(document, text));
}

beforeEach(() => openModelText(CANVAS_MODEL_XML));

it('enlarges a new note to show its first text', () => {
  createElement('textAnnotation', { x: 800, y: 0 });

  replaceLabel('', LONG_TEXT);

  expect(findShapeBounds(LONG_TEXT)).toMatchObject({ width: 320, height: 80 });
});

it('keeps the size of a note whose text changes', () => {
  createElement('textAnnotation', { x: 800, y: 0 });
  replaceLabel('', 'Short');

  replaceLabel('Short', LONG_TEXT);

  expect(findShapeBounds(LONG_TEXT)).toMatchObject({ width: 160, height: 60 });
});

it.each([
  ['group', 0.3],
  ['decisionService', 0.3],
  ['decision', 1],
] as const)('from a zoom of 0.3, shows a new %s at %d', (kind, expectedZoom) => {
  useViewportStore.setState({ viewport: { x: 0, y: 0, zoom: 0.3 }, frame: { x: 0, y: 0, width: 390, height: 700 } });

  createElement(kind);

  expect(useViewportStore.getState().viewport.zoom).toBe(expectedZoom);
});
