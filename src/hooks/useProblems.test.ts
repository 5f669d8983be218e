import { act, renderHook } from '@testing-library/react-native';
import { listConnections, listElements, moveShapes, parseDocumentText } from '@terrace/dmn';
import {
  createDecisionXml,
  createModelXml,
  createRequirementXml,
  CYCLE_MODEL_XML,
} from '../../test/fixtures/reviewModels';
import { openDocument } from '../store/documentStore';
import { applyEdit } from '../store/history';
import { useProblems } from './useProblems';

function renderProblems(modelXml: string) {
  const document = parseDocumentText(modelXml);
  openDocument({ document, file: null });
  return { elements: listElements(document), connections: listConnections(document), ...renderHook(useProblems) };
}

it('marks every member and requirement of a cycle', () => {
  const { elements, connections, result } = renderProblems(CYCLE_MODEL_XML);

  const severities = [...elements, ...connections].map(({ key }) => result.current.severityByKey.get(key));

  expect(severities).toEqual(['error', 'error', 'warning', 'error', 'error']);
});

it('marks an element that has an error and a warning with the error', () => {
  const { elements, result } = renderProblems(
    createModelXml(createDecisionXml('A', 'Risk', createRequirementXml('Gone'))),
  );

  expect(result.current).toMatchObject({ errorCount: 1, warningCount: 1 });
  expect(result.current.severityByKey.get(elements[0].key)).toBe('error');
});

it('keeps the same report through an edit that changes no problem', () => {
  const { elements, result } = renderProblems(CYCLE_MODEL_XML);
  const report = result.current;

  act(() =>
    applyEdit('common.done', (document) =>
      moveShapes(document, { diagramIndex: 0, shapeKeys: [elements[0].key], delta: { x: 10, y: 0 } }),
    ),
  );

  expect(result.current).toBe(report);
});
