import type * as DmnPackage from '@terrace/dmn';

// This runs under the phones' presets, which resolve the libraries' React Native builds as Metro does.
it('opens and saves a model without Buffer and without a TextDecoder for its encoding', () => {
  const source =
    '<?xml version="1.0" encoding="ISO-8859-1"?><definitions xmlns="http://www.omg.org/spec/DMN/20151101"><decision name="Größe"/></definitions>';
  const bytes = Uint8Array.from(source, (character) => character.charCodeAt(0));
  const nodeGlobals = { Buffer, TextDecoder };
  Object.assign(globalThis, { Buffer: undefined, TextDecoder: undefined });
  try {
    const dmn = jest.requireActual<typeof DmnPackage>('@terrace/dmn');
    const document = dmn.parseDocument(bytes);
    const elementKey = dmn.listElements(document)[0]?.key ?? 0;

    const savedBytes = dmn.serializeDocument(dmn.createLogic(document, { elementKey, kind: 'literal' }));

    expect(dmn.listElements(dmn.parseDocument(savedBytes))).toMatchObject([{ name: 'Größe', logicKind: 'literal' }]);
  } finally {
    Object.assign(globalThis, nodeGlobals);
  }
});
