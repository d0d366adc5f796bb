export type DataErrorCode =
  | 'productLimit'
  | 'premiumRequired'
  | 'ruleLimit'
  | 'valueTooLarge'
  | 'exportDateNotSaved'
  | 'notABackup'
  | 'backupTruncated'
  | 'backupDamaged'
  | 'backupNewerVersion'
  | 'backupInvalidRecord'
  | 'backupTooLarge';

interface DataErrorDetails {
  subject?: string;
  field?: string;
  cause?: unknown;
}

/** A failure whose cause the user is told. Screens word it from `code`, never from `message`. */
export class DataError extends Error {
  override readonly name = 'DataError';
  readonly code: DataErrorCode;
  /** The name of the invalid product or rule. */
  readonly subject?: string;
  /** The last path segment of the invalid property, such as `redness`. */
  readonly field?: string;

  constructor(code: DataErrorCode, message: string, details: DataErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.code = code;
    this.subject = details.subject;
    this.field = details.field;
  }
}
