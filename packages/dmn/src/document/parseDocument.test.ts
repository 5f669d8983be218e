import { cloneElement, serializeElement } from '@terrace/xml';
import fc from 'fast-check';

import { checkDocument } from '../checks';
import { listDiagrams } from '../index';
import { DmnParseError, type DmnParseFailure } from './DmnParseError';
import { parseDocument, parseDocumentText } from './parseDocument';
import { serializeDocument } from './serializeDocument';

function getFailure(source: string | Uint8Array): DmnParseFailure | undefined {
  try {
    parseDocument(Buffer.from(source));
    return undefined;
  } catch (error) {
    if (error instanceof DmnParseError) return error.failure;
    throw error;
  }
}

it.each([
  ['http://www.omg.org/spec/DMN/20151101/dmn.xsd', '1.1', false],
  ['http://www.omg.org/spec/DMN/20151101/dmn11.xsd', '1.1', false],
  ['http://www.omg.org/spec/DMN/20151101', '1.1', false],
  ['http://www.omg.org/spec/DMN/20180521/MODEL/', '1.2', false],
  ['https://www.omg.org/spec/DMN/20191111/MODEL/', '1.3', false],
  ['https://www.omg.org/spec/DMN/20211108/MODEL/', '1.4', false],
  ['http://www.omg.org/spec/DMN/20230324/MODEL/', '1.5', false],
  ['https://www.omg.org/spec/DMN/20240513/MODEL/', '1.6', true],
  ['https://www.omg.org/spec/DMN/20300101/MODEL/', 'later', true],
])('reads %s as version %s', (namespace, version, isReadOnly) => {
  expect(parseDocumentText(`<dmn:definitions xmlns:dmn="${namespace}"/>`)).toMatchObject({ version, isReadOnly });
});

it('ignores an unused prefix of another version', () => {
  const source =
    '<definitions xmlns:old="http://www.omg.org/spec/DMN/20151101/dmn.xsd" xmlns="https://www.omg.org/spec/DMN/20191111/MODEL/"/>';

  expect(parseDocumentText(source).version).toBe('1.3');
});

it.each([
  ['', { code: 'empty' }],
  ['<definitions>\n<decision>', { code: 'notXml', line: 2, column: 10 }],
  ['<definitions xmlns="http://www.omg.org/spec/BPMN/20100524/MODEL"/>', { code: 'bpmn' }],
  ['<html/>', { code: 'notDmn', rootName: 'html' }],
  ['<definitions/>', { code: 'notDmn', rootName: 'definitions' }],
  ['<testCases xmlns="http://www.omg.org/spec/DMN/20160719/testcase"/>', { code: 'notDmn', rootName: 'testCases' }],
  ['<Definitions xmlns="http://www.omg.org/spec/DMN/20130901"/>', { code: 'unsupportedVersion', version: '1.0' }],
  ['<definitions xmlns="http://www.omg.org/spec/DMN/20151130"/>', { code: 'unsupportedVersion', version: '20151130' }],
])('names the cause of refusing %j', (source, expectedFailure) => {
  expect(getFailure(source)).toEqual(expectedFailure);
});

describe('a mutated file', () => {
  const TOKENS = `<?xml version="1.0" encoding="UTF-8"?>
<definitions xmlns="https://www.omg.org/spec/DMN/20191111/MODEL/" xmlns:v="urn:vendor" name="é" namespace="urn:m">
  <!-- note --><?tool it's?>
  <inputData id="i" name="Age"><variable name="Age" typeRef="number"/></inputData>
  <decision id="d" name="Risk" v:x='1'>
    <informationRequirement><requiredInput href="#i"/></informationRequirement>
    <decisionTable><input><inputExpression><text>Age</text></inputExpression></input><output/>
      <rule><inputEntry><text><![CDATA[< 18]]></text></inputEntry><outputEntry><text>&quot;High&quot;</text></outputEntry></rule>
    </decisionTable>
  </decision>
  <DMNDI xmlns="https://www.omg.org/spec/DMN/20191111/DMNDI/" xmlns:dc="http://www.omg.org/spec/DMN/20180521/DC/"><DMNDiagram>
    <DMNShape dmnElementRef="i"><dc:Bounds x="10" y="200" width="140" height="60"/></DMNShape>
    <DMNShape dmnElementRef="d"><dc:Bounds x="10" y="20" width="160" height="80"/></DMNShape>
  </DMNDiagram></DMNDI>
</definitions>`.split(/(?=<)|(?<=>)/);

  const tokenIndexes = fc.nat(TOKENS.length - 1);
  const SOURCE = Buffer.from(TOKENS.join(''));

  function swapTokens([firstIndex, secondIndex]: [number, number]): Buffer {
    const tokens = TOKENS.slice();
    tokens[firstIndex] = TOKENS[secondIndex] ?? '';
    tokens[secondIndex] = TOKENS[firstIndex] ?? '';
    return Buffer.from(tokens.join(''));
  }

  function replaceByte([offset, byte]: [number, number]): Buffer {
    return Buffer.from(SOURCE).fill(byte, offset, offset + 1);
  }

  /** Replaces each match of `pattern` with one of `replacements`, or leaves it. */
  function replaceMatches(pattern: RegExp, replacements: readonly string[]): fc.Arbitrary<Buffer> {
    return fc
      .infiniteStream(fc.constantFrom(undefined, ...replacements))
      .map((stream) => Buffer.from(TOKENS.join('').replace(pattern, (match) => stream.next().value ?? match)));
  }

  it.each([
    ['truncation', fc.nat(SOURCE.length).map((length) => SOURCE.subarray(0, length))],
    ['swapped tags', fc.tuple(tokenIndexes, tokenIndexes).map(swapTokens)],
    [
      'a removed tag',
      tokenIndexes.map((removed) => Buffer.from(TOKENS.filter((_, index) => index !== removed).join(''))),
    ],
    ['a replaced byte', fc.tuple(fc.nat(SOURCE.length - 1), fc.nat(255)).map(replaceByte)],
    ['bad numbers in bounds', replaceMatches(/(?<=(x|y|width|height)=")\d+/g, ['', 'NaN', '-1', '0', '1e999', '1,5'])],
    ['a reference to itself or to nothing', replaceMatches(/(?<=href="#|Ref="|id=")[id](?=")/g, ['d', 'i', ''])],
  ])('opens without loss, or gives a DmnParseError, after %s', (_name, mutatedFiles) => {
    fc.assert(
      fc.property(mutatedFiles, (bytes) => {
        if (getFailure(bytes)) return;
        const document = parseDocument(bytes);
        checkDocument(document);
        expect(listDiagrams(document)).toHaveLength(1);
        expect(serializeElement(cloneElement(document.root))).toBe(serializeElement(document.root));
        expect(Buffer.from(serializeDocument(document))).toEqual(bytes);
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});
