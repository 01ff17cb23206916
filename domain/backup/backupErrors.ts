import { MAX_BACKUP_BYTES } from './backup';

export type InvalidBackupReason =
  | 'tooLarge'
  | 'unreadable'
  | 'invalidJson'
  | 'wrongFormat'
  | 'unknownVersion'
  | 'invalidField'
  | 'repeatedId';

export class InvalidBackupError extends Error {
  /** `detail` is the version for `unknownVersion`, and the field's path for a field error. */
  constructor(
    readonly reason: InvalidBackupReason,
    readonly detail = '',
  ) {
    super(`Invalid backup: reason=${reason}, detail=${detail}`);
    this.name = 'InvalidBackupError';
  }
}

/** The stored data would produce a backup that the app refuses to import. */
export class ExportSizeError extends Error {
  constructor(byteCount: number) {
    super(`Export byteCount=${byteCount} exceeds the limit of ${MAX_BACKUP_BYTES}`);
    this.name = 'ExportSizeError';
  }
}
