import type { XmlParseFailure } from '@terrace/xml';

/** Why a file is not a readable DMN model. The interface translates `code`, with the other fields as parameters. */
export type DmnParseFailure =
  | XmlParseFailure
  | { readonly code: 'bpmn' }
  | { readonly code: 'notDmn'; readonly rootName: string }
  /** `version` is `1.0`, or the date in the namespace of a draft. */
  | { readonly code: 'unsupportedVersion'; readonly version: string };

export class DmnParseError extends Error {
  readonly code: DmnParseFailure['code'];
  readonly failure: DmnParseFailure;

  constructor(failure: DmnParseFailure, options?: ErrorOptions) {
    super(`Cannot parse the DMN document: ${JSON.stringify(failure)}`, options);
    this.name = 'DmnParseError';
    this.code = failure.code;
    this.failure = failure;
  }
}
