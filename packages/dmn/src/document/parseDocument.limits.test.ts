import { MAX_FILE_SIZE_BYTES } from '@terrace/xml';
import { execFileSync } from 'node:child_process';

const MAX_NESTING_DEPTH = 256;
/** Too little for the tree of any of these files, so a parser that builds one before it refuses runs out of memory. */
const HEAP_LIMIT_MB = 128;

const PARSE_STANDARD_INPUT = `
  const { parseDocument } = require(${JSON.stringify(require.resolve('./parseDocument'))});
  try {
    parseDocument(require('node:fs').readFileSync(0));
  } catch (error) {
    process.stdout.write(error.failure.code);
  }`;

/** Parses `text` in a process with a capped heap, and returns the code of the failure. */
function parseUnderMemoryCap(text: string): string {
  const nodeArguments = [`--max-old-space-size=${HEAP_LIMIT_MB}`, '--require=tsx/cjs', '--eval', PARSE_STANDARD_INPUT];
  return execFileSync(process.execPath, nodeArguments, { input: text, encoding: 'utf8' });
}

function createSiblings(byteCount: number): string {
  return '<b/>'.repeat(Math.floor(byteCount / 4));
}

it('refuses a file one byte over the size limit', () => {
  const text = `<a>${createSiblings(MAX_FILE_SIZE_BYTES - 8)}</a>`.padEnd(MAX_FILE_SIZE_BYTES + 1);

  expect(parseUnderMemoryCap(text)).toBe('tooLarge');
});

it('refuses nesting one level over the limit without reading the rest of the file', () => {
  const content = createSiblings(MAX_FILE_SIZE_BYTES / 2);
  const text = '<a>'.repeat(MAX_NESTING_DEPTH) + content + '</a>'.repeat(MAX_NESTING_DEPTH);

  expect(parseUnderMemoryCap(text)).toBe('tooDeep');
});

it('refuses millions of unclosed elements', () => {
  expect(parseUnderMemoryCap('<a>'.repeat(10_000_000))).toBe('tooDeep');
});
