import { DmnModdle } from 'dmn-moddle';
import fc from 'fast-check';
import { listDanglingReferences } from '../../../../test/edits/danglingReferences';
import { describeDocument } from '../../../../test/edits/describeDocument';
import { applyEditSequence } from '../../../../test/edits/editSequence';

import {
  BASIC_CONTENT,
  BASIC_DIAGRAM,
  IMPORT_XML,
  createAssociationXml,
  createElementXml,
  createInformationXml,
  createShapeXml,
  parseBiodiModel,
  parseModel,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { checkDocument, createDocument, serializeToText, type DmnDocument } from '..';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 12 };
const ATTEMPT_COUNT = 30;

/** Markup that other editors lose, in the order in which it must stay. */
const FOREIGN_MARKUP = [
  '<?vendor setting="on"?>',
  '<extensionElements><v:note xmlns:v="urn:vendor">Text <![CDATA[<raw>]]></v:note></extensionElements>',
  '<import xmlns:w="urn:other-vendor" w:modelName="Other" name="Other" namespace="urn:other" importType="urn:dmn"/>',
  '<!-- Reviewed -->',
  '<v:outside xmlns:v="urn:vendor">Text</v:outside>',
];

const MODELS: Readonly<Record<string, () => DmnDocument>> = {
  'a new model': () => createDocument({ name: 'Loans' }),
  'a decision service': () => parseServiceModel(),
  'DMN 1.1 geometry': () => parseBiodiModel(),
  'no diagram and an import': () =>
    parseModel(
      IMPORT_XML +
        BASIC_CONTENT +
        createElementXml('decision', 'offer', createInformationXml('requiredDecision', 'urn:other#score')),
      { version: '1.5' },
    ),
  'several diagrams and a repeated shape': () =>
    parseModel(`${BASIC_CONTENT}<textAnnotation id="note"/>${createAssociationXml('a1', 'note', 'r1')}`, {
      diagrams: [
        BASIC_DIAGRAM + createShapeXml('age', [0, 400, 100, 40]) + createShapeXml('note', [150, 100, 100, 40]),
        BASIC_DIAGRAM,
      ],
    }),
};

function assertForEachRevision(document: DmnDocument, assertRevision: (revision: DmnDocument) => void): void {
  const property = fc.property(fc.nat(), (seed) => {
    for (const step of applyEditSequence(document, seed, ATTEMPT_COUNT)) assertRevision(step.document);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

describe.each(Object.entries(MODELS))('random edits of a model with %s', (_description, createModel) => {
  it('reopen as the same model', () => {
    assertForEachRevision(createModel(), (revision) => {
      expect(describeDocument(reopenDocument(revision))).toEqual(describeDocument(revision));
    });
  });

  it('give the projection and the problems of a fresh document, whichever revision was projected before', () => {
    const describeRevision = (revision: DmnDocument) => ({
      model: describeDocument(revision),
      problems: checkDocument(revision).map(({ code, elementName }) => `${code} ${elementName}`),
    });
    const property = fc.property(fc.nat(), fc.array(fc.nat(), { minLength: 15 }), (seed, stepNumbers) => {
      const steps = applyEditSequence(createModel(), seed, ATTEMPT_COUNT);
      for (const stepNumber of stepNumbers) {
        const { document } = steps[stepNumber % steps.length];

        expect(describeRevision(document)).toEqual(describeRevision(reopenDocument(document)));
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leave no dangling reference', () => {
    assertForEachRevision(createModel(), (revision) => expect(listDanglingReferences(revision)).toEqual([]));
  });

  it('add no duplicate ID and no forbidden requirement', () => {
    assertForEachRevision(createModel(), (revision) => {
      expect(
        checkDocument(revision).filter(({ code }) => code === 'duplicateId' || code === 'forbiddenRequirement'),
      ).toEqual([]);
    });
  });
});

it('keeps foreign markup unchanged and in order through random edits', () => {
  assertForEachRevision(parseModel(FOREIGN_MARKUP.join('') + BASIC_CONTENT), (revision) => {
    const text = serializeToText(revision);
    const offsets = FOREIGN_MARKUP.map((markup) => text.indexOf(markup));

    expect(offsets).not.toContain(-1);
    expect(offsets).toEqual(offsets.slice().sort((first, second) => first - second));
  });
});

it('draws new models that dmn-moddle opens without a warning', async () => {
  const property = fc.asyncProperty(fc.nat(), async (seed) => {
    const lastStep = applyEditSequence(createDocument({ name: 'Loans' }), seed, 4 * ATTEMPT_COUNT).at(-1);
    if (!lastStep) throw new Error(`seed ${seed} made no edit`);

    const { warnings } = await new DmnModdle().fromXML(serializeToText(lastStep.document));

    expect(warnings).toEqual([]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
