import type { CardFields } from '@/domain/card/card';
import type { CardError } from '@/domain/card/validateCard';

export type InvalidReason = CardError | 'noSeparator' | 'lineTooLong';

export interface RowFields extends CardFields {
  /** One-based, counting blank lines too. */
  lineNumber: number;
}

export type BatchRow = RowFields &
  (
    | { status: 'valid' }
    | { status: 'invalid'; reason: InvalidReason }
    /** `originalLineNumber` is null when the list already has the card. */
    | { status: 'duplicate'; originalLineNumber: number | null }
    /** A title, comment or header row. `cue` holds its text. */
    | { status: 'heading' }
  );

export const COUNTED_STATUSES = ['valid', 'duplicate', 'invalid'] as const;
export type CountedStatus = (typeof COUNTED_STATUSES)[number];
export type StatusCounts = Record<CountedStatus, number>;

export function filterRows(rows: BatchRow[], status: CountedStatus): BatchRow[] {
  return rows.filter((row) => row.status === status);
}

export function countRows(rows: BatchRow[]): StatusCounts {
  return {
    valid: filterRows(rows, 'valid').length,
    duplicate: filterRows(rows, 'duplicate').length,
    invalid: filterRows(rows, 'invalid').length,
  };
}
