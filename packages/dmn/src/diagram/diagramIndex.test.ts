import {
  BASIC_CONTENT,
  BASIC_DIAGRAM,
  IMPORT_XML,
  createAssociationXml,
  createEdgeXml,
  createElementXml,
  createInformationXml,
  createShapeXml,
  findEdge,
  findShape,
  getKey,
  listKeys,
  listShapeNames,
  parseBasicModel,
  parseModel,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import {
  checkDocument,
  getDiagram,
  listDiagrams,
  listElementsNotOnDiagram,
  moveShapes,
  renameElement,
  resolveSelection,
  serializeToText,
  type DmnDocument,
} from '..';

describe('a stored diagram', () => {
  it('has the stored bounds and waypoints', () => {
    const document = parseBasicModel();

    expect(findShape(document, 'risk')?.bounds).toEqual({ x: 300, y: 0, width: 100, height: 40 });
    expect(findEdge(document, 'r1')?.waypoints).toEqual([
      { x: 100, y: 20 },
      { x: 300, y: 20 },
    ]);
  });

  it.each([
    ['are missing', ''],
    [
      'lie at the centers',
      createEdgeXml('r1', [
        [50, 20],
        [350, 20],
      ]),
    ],
    [
      'end on the far sides',
      createEdgeXml('r1', [
        [0, 20],
        [400, 20],
      ]),
    ],
    [
      'are reversed',
      createEdgeXml('r1', [
        [300, 20],
        [100, 20],
      ]),
    ],
    [
      'are unreadable',
      createEdgeXml('r1', [
        [NaN, 20],
        [300, 20],
      ]),
    ],
  ])('draws an edge between the outlines when its waypoints %s', (_description, edgeXml) => {
    const document = parseModel(BASIC_CONTENT, {
      diagrams: [createShapeXml('age', [0, 0, 100, 40]) + createShapeXml('risk', [300, 0, 100, 40]) + edgeXml],
    });

    expect(findEdge(document, 'r1')?.waypoints).toEqual([
      { x: 100, y: 20 },
      { x: 300, y: 20 },
    ]);
  });

  it('lists an element without a shape as not on the diagram, and leaves out its edges', () => {
    const document = parseModel(BASIC_CONTENT, { diagrams: [createShapeXml('risk', [0, 0, 100, 40])] });

    expect(listElementsNotOnDiagram(document, 0).map(({ name }) => name)).toEqual(['age', 'price']);
    expect(getDiagram(document, 0).edges).toEqual([]);
  });

  it('uses the default size for a size that is unreadable or not positive', () => {
    const document = parseModel(BASIC_CONTENT, { diagrams: [createShapeXml('risk', [5, 6, NaN, -1])] });

    expect(findShape(document, 'risk')?.bounds).toEqual({ x: 5, y: 6, width: 160, height: 80 });
  });

  it.each([NaN, Infinity, 1e300])('leaves out a shape at x = %s', (x) => {
    const document = parseModel(BASIC_CONTENT, {
      diagrams: [createShapeXml('risk', [x, 0, 100, 40]) + createShapeXml('age', [0, 0, 100, 40])],
    });

    expect(listShapeNames(document)).toEqual(['age']);
  });

  it('ends an edge on the nearer of two shapes of one element', () => {
    const diagram = createShapeXml('age', [0, 500, 100, 40]) + BASIC_DIAGRAM;
    const document = parseModel(BASIC_CONTENT, { diagrams: [diagram] });

    const sourceShape = getDiagram(document, 0).shapes.find(
      ({ key }) => key === findEdge(document, 'r1')?.sourceShapeKey,
    );

    expect(sourceShape?.bounds.y).toBe(0);
  });

  it('gives each of two elements that share an ID its own shape', () => {
    const diagram = createShapeXml('a', [0, 0, 100, 40]) + createShapeXml('a', [0, 100, 100, 40]);

    expect(
      listShapeNames(
        parseModel('<decision id="a" name="first"/><decision id="a" name="second"/>', { diagrams: [diagram] }),
      ),
    ).toEqual(['first', 'second']);
  });

  it('resolves a dmnElementRef to an invalid ID that contains a colon', () => {
    const document = parseModel(createElementXml('decision', 'a:b'), {
      diagrams: [createShapeXml('a:b', [1, 2, 100, 40])],
    });

    expect(findShape(document, 'a:b')?.bounds).toMatchObject({ x: 1, y: 2 });
  });

  it('resolves a prefixed dmnElementRef to a placeholder', () => {
    const document = parseModel(IMPORT_XML, {
      rootAttributes: 'xmlns:o="urn:other"',
      diagrams: [createShapeXml('o:score', [0, 0, 100, 40])],
    });

    expect(listShapeNames(document)).toEqual(['score']);
  });

  it('draws an association that ends on a requirement to the middle of its edge', () => {
    const document = parseBasicModel(
      '<textAnnotation id="note"/>' + createAssociationXml('a1', 'note', 'r1'),
      createShapeXml('note', [150, 100, 100, 40]),
    );

    expect(findEdge(document, 'a1')?.waypoints).toEqual([
      { x: 200, y: 100 },
      { x: 200, y: 20 },
    ]);
  });

  it('paints a decision service below its members', () => {
    expect(listShapeNames(parseServiceModel())[0]).toBe('service');
  });

  it('puts a missing divider below the output decisions', () => {
    const content =
      createElementXml('decision', 'offer') +
      createElementXml('decisionService', 'service', '<outputDecision href="#offer"/>');
    const document = parseModel(content, {
      diagrams: [createShapeXml('service', [0, 0, 200, 200]) + createShapeXml('offer', [20, 110, 100, 40])],
    });

    expect(findShape(document, 'service')?.dividerY).toBe(160);
  });

  it('keeps the identity of the shapes and edges that a move leaves alone', () => {
    const document = parseServiceModel();
    const { shapes, edges } = getDiagram(document, 0);

    const moved = getDiagram(
      moveShapes(document, { diagramIndex: 0, shapeKeys: listKeys(document, 'income'), delta: { x: 0, y: 10 } }),
      0,
    );

    expect(moved.shapes.filter((shape) => !shapes.includes(shape)).map(({ key }) => key)).toEqual(
      listKeys(document, 'income'),
    );
    expect(moved.edges.filter((edge) => !edges.includes(edge)).map(({ key }) => key)).toEqual(listKeys(document, 'r3'));
  });

  it('resolves selected shapes, edges and hidden elements, and ignores other keys', () => {
    const document = parseBasicModel(createElementXml('decision', 'hidden'));

    const selection = resolveSelection(document, {
      diagramIndex: 0,
      keys: [...listKeys(document, 'age', 'r1', 'hidden'), -1],
    });

    expect(selection).toMatchObject({
      shapes: [{ kind: 'inputData' }],
      edges: [{ kind: 'information' }],
      elements: [{ id: 'age' }, { id: 'hidden' }],
      connections: [{ id: 'r1' }],
    });
  });
});

describe('a generated diagram', () => {
  const moveRisk = (document: DmnDocument): DmnDocument =>
    moveShapes(document, { diagramIndex: 0, shapeKeys: listKeys(document, 'risk'), delta: { x: 10, y: 0 } });

  it.each([
    ['no diagram', []],
    ['only dangling shapes', [createShapeXml('gone', [0, 0, 100, 40])]],
  ])('shows all elements of a file with %s', (_description, diagrams) => {
    const document = parseModel(BASIC_CONTENT, { diagrams });

    expect(listDiagrams(document)).toMatchObject([{ isGenerated: true, edges: [{ kind: 'information' }] }]);
    expect(listShapeNames(document)).toEqual(['age', 'risk', 'price']);
  });

  it('is neither stored nor changed by a rename', () => {
    const document = parseModel(BASIC_CONTENT);
    const diagram = getDiagram(document, 0);

    const renamedDocument = renameElement(document, {
      elementKey: getKey(document, 'risk'),
      name: 'A much longer name '.repeat(9),
    });

    expect(getDiagram(renamedDocument, 0)).toBe(diagram);
    expect(serializeToText(renamedDocument)).not.toContain('DMNDI');
  });

  it('keeps its keys and its unmoved shapes when the first move stores it', () => {
    const document = parseModel(BASIC_CONTENT);
    const generated = getDiagram(document, 0);

    const stored = getDiagram(moveRisk(document), 0);

    expect(stored.isGenerated).toBe(false);
    expect([...stored.shapes, ...stored.edges].map(({ key }) => key)).toEqual(
      [...generated.shapes, ...generated.edges].map(({ key }) => key),
    );
    expect(stored.shapes[0]).toBe(generated.shapes[0]);
  });

  it('is stored with the IDs that it needs', () => {
    const document = parseModel(
      '<inputData id="age" name="age"/><decision name="risk">' +
        createInformationXml('requiredInput', '#age') +
        '</decision>',
    );

    const savedDocument = reopenDocument(moveRisk(document));

    expect(listShapeNames(savedDocument)).toEqual(['age', 'risk']);
    expect(serializeToText(savedDocument)).toMatch(
      /<informationRequirement id="(\w+)">.*<dmndi:DMNEdge id="\w+" dmnElementRef="\1">/,
    );
  });

  it('shows and saves both of two elements that share an ID, with one error', () => {
    const savedDocument = reopenDocument(
      moveRisk(parseModel('<decision id="a" name="risk"/><decision id="a" name="price"/>')),
    );

    expect(listShapeNames(savedDocument)).toEqual(['risk', 'price']);
    expect(checkDocument(savedDocument).filter(({ code }) => code === 'duplicateId')).toHaveLength(1);
  });

  it('stores the shape of a placeholder under a declared prefix', () => {
    const document = parseModel(
      IMPORT_XML + createElementXml('decision', 'risk', createInformationXml('requiredInput', 'urn:other#score')),
    );

    expect(serializeToText(moveRisk(document))).toMatch(/xmlns:included="urn:other".*dmnElementRef="included:score"/);
  });
});
