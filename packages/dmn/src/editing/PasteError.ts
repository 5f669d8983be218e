type PasteFailureReason =
  /** The text is not a DMN document with at least one element. */
  | 'notDiagramContent'
  /** The text holds something that the DMN version of the target model lacks. */
  | 'unsupportedByVersion';

export class PasteError extends Error {
  readonly reason: PasteFailureReason;

  constructor(reason: PasteFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'PasteError';
    this.reason = reason;
  }
}
