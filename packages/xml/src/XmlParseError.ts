export const MAX_FILE_SIZE_MB = 32;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;
export const MAX_NESTING_DEPTH = 256;

/** Why a file is not readable XML. `line` and `column` start at 1. */
export type XmlParseFailure =
  | { readonly code: 'empty' }
  | { readonly code: 'notXml'; readonly line: number; readonly column: number }
  | { readonly code: 'tooLarge'; readonly maxMegabytes: number }
  | { readonly code: 'tooDeep'; readonly maxDepth: number }
  | { readonly code: 'entities' }
  | { readonly code: 'encoding'; readonly encoding: string };

export class XmlParseError extends Error {
  readonly failure: XmlParseFailure;

  constructor(failure: XmlParseFailure, options?: ErrorOptions) {
    super(`Cannot parse XML: ${JSON.stringify(failure)}`, options);
    this.name = 'XmlParseError';
    this.failure = failure;
  }
}
