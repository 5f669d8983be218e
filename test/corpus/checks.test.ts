import {
  checkDocument,
  fixProblem,
  isFixableProblem,
  parseDocument,
  serializeDocument,
  type DmnDocument,
} from '@terrace/dmn';

import { applyEditSequence } from '../edits/editSequence';
import { listCorpusModels } from './corpusFiles';

const ATTEMPT_COUNT = 20;

/** Each of these errors was compared with its file. Every other file has none. */
const EXPECTED_ERROR_CODES: Readonly<Record<string, readonly string[]>> = {
  'camunda-7/NoInformationRequirementAttribute.dmn': ['missingReference'],
  'camunda-modeler/diagram11.dmn': ['missingReference'],
  'dmn-js/DrdEditorActions.dmn': ['missingReference'],
  'dmn-js/DrdRules.grouped.dmn': ['missingReference', 'duplicateId'],
  'dmn-scala/cyclic-dependencies-in-bkm.dmn': ['cycle'],
  'dmn-scala/decision_with_spaces_in_item_definition_and_item_component.dmn': ['missingReference'],
  'dmn-scala/self-dependency-in-decision.dmn': ['cycle'],
  'jdmn/dummy-definitions.dmn': ['missingReference'],
  'jdmn/dummy-relation.dmn': ['missingReference'],
  'jdmn/test-boxed-expressions.dmn': ['ruleColumnMismatch'],
  'jdmn/test-dmn-modelling-style.dmn': ['missingReference', 'duplicateId'],
  'jdmn/test-dmn.dmn': ['missingReference'],
  'jdmn/test20161014.dmn': ['missingReference'],
  'kie-drools/AUTHREQ_DEP_REQ_AUTH_NOT_KNOWLEDGESOURCE.dmn': ['forbiddenRequirement'],
  'kie-drools/AUTHREQ_DEP_REQ_DEC_NOT_DECISION.dmn': ['forbiddenRequirement'],
  'kie-drools/DECISION_CYCLIC_DEPENDENCY_SELF_REFERENCE.dmn': ['cycle'],
  'kie-drools/DS1ofEach_missingDecisionInput.dmn': ['missingReference'],
  'kie-drools/INFOREQ_INPUT_NOT_INPUTDATA.dmn': ['forbiddenRequirement'],
  'kie-drools/KNOWREQ_REQ_DECISION_NOT_BKM.dmn': ['forbiddenRequirement'],
  'kie-drools/NaiveBayes.dmn': ['duplicateId'],
  'kie-drools/NeuralNetwork.dmn': ['duplicateId'],
  'kie-drools/business-knowledge-model-required-input.dmn': ['missingReference'],
  'kie-tools/dmn10.dmn': ['forbiddenRequirement'],
  'kie-wb-common/DROOLS-2372.dmn': ['duplicateId'],
  'kie-wb-common/associations.dmn': ['missingReference'],
};

const models = listCorpusModels();
const editableModels = models.filter(({ document }) => !document.isReadOnly).map((model, seed) => ({ ...model, seed }));

function describeProblems(document: DmnDocument): unknown[] {
  return checkDocument(document).map(({ code, elementName, cell }) => ({ code, elementName, cell }));
}

it.each(models)('$name has only its known errors', ({ name, document }) => {
  const errorCodes = checkDocument(document).flatMap(({ code, severity }) => (severity === 'error' ? code : []));

  expect(Array.from(new Set(errorCodes))).toEqual(EXPECTED_ERROR_CODES[name] ?? []);
});

it.each(editableModels.filter(({ name }) => name in EXPECTED_ERROR_CODES))(
  '$name has no fixable problem once each is fixed',
  ({ document }) => {
    const fixedDocument = checkDocument(document).filter(isFixableProblem).reduce(fixProblem, document);

    expect(checkDocument(fixedDocument).filter(isFixableProblem)).toEqual([]);
  },
);

it.each(editableModels)('$name has the same problems after edits as when it is reopened', ({ document, seed }) => {
  const revisions = [document, ...applyEditSequence(document, seed, ATTEMPT_COUNT).map((step) => step.document)];
  const lastRevision = revisions.at(-1) ?? document;

  const incrementalProblems = revisions.map(describeProblems).at(-1);

  expect(incrementalProblems).toEqual(describeProblems(parseDocument(serializeDocument(lastRevision))));
});
