import { EXAMPLE_MODEL_XML } from '../fixtures/exampleModel';
import {
  createDecisionXml,
  createDiagramsXml,
  createLiteralXml,
  createModelXml,
  createRequirementXml,
  createShapeXml,
  createTableXml,
} from '../fixtures/reviewModels';

const LONG_TEXT = 'Eligibility of the applicant for supplementary cover under the Berufsunfähigkeitszusatzversicherung';
const LARGE_ELEMENT_COUNT = 300;

export const LONG_FILE_NAME = `${LONG_TEXT}.dmn`;

export const READ_ONLY_EXAMPLE_XML = EXAMPLE_MODEL_XML.replace('20191111/MODEL', '20240513/MODEL');

/** The example with a cycle, a decision without logic and an unused input. */
export const FAULTY_EXAMPLE_XML = EXAMPLE_MODEL_XML.replace(
  '<informationRequirement id="creditScore_to_risk">',
  `${createRequirementXml('approval')}$&`,
).replace(
  '<knowledgeSource ',
  `${createDecisionXml('rate', 'Interest rate')}<inputData id="postalCode" name="Postal code"/>$&`,
);

/** Every name, label and cell is long. The first decision has a table and starts with "Eligibility". */
export const LONG_TEXT_MODEL_XML = createModelXml(
  createDecisionXml(
    'first',
    LONG_TEXT,
    `<description>${LONG_TEXT.repeat(4)}</description><variable name="result" typeRef="${LONG_TEXT}"/>` +
      createRequirementXml('second') +
      createTableXml([LONG_TEXT, LONG_TEXT], [[`"${LONG_TEXT}"`, '-', `"${LONG_TEXT.repeat(3)}"`]]),
  ) +
    createDecisionXml('second', `Second ${LONG_TEXT}`, createRequirementXml('first')) +
    createDiagramsXml({
      [LONG_TEXT]: createShapeXml('first', [0, 0, 180, 80]) + createShapeXml('second', [0, 200, 180, 80]),
      [`Second ${LONG_TEXT}`]: '',
    }),
  LONG_TEXT,
);

/** A tree of decisions without a stored layout. */
export const LARGE_MODEL_XML = createModelXml(
  Array.from({ length: LARGE_ELEMENT_COUNT }, (_, index) => {
    const requirement = index === 0 ? '' : createRequirementXml(`decision${Math.floor((index - 1) / 2)}`);
    return createDecisionXml(`decision${index}`, `Step ${index + 1}`, requirement + createLiteralXml('true'));
  }).join('\n'),
);

/** The decision "Risk level" has a table whose second rule lacks a cell. */
export const MISMATCHED_TABLE_MODEL_XML = createModelXml(
  createDecisionXml(
    'risk',
    'Risk level',
    createTableXml(
      ['Age', 'Plan'],
      [
        ['< 25', '"A"', '"High"'],
        ['>= 25', '"Low"'],
      ],
    ),
  ),
);
