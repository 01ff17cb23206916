const MAX_BATCH_LINES = 500;
/** Twice the longest valid card. A longer line is refused before it is split into cells. */
export const MAX_LINE_LENGTH = 2000;
/** Above 500 of the longest valid cards. A longer text never enters the text box. */
export const MAX_BATCH_TEXT_LENGTH = 500_000;
export const MAX_BATCH_FILE_BYTES = 1024 * 1024;

export class BatchLimitError extends Error {
  constructor(readonly lineCount: number) {
    super(`Batch lineCount=${lineCount} exceeds the limit of ${MAX_BATCH_LINES}`);
    this.name = 'BatchLimitError';
  }
}

export function assertLineLimit(lines: string[]): void {
  const lineCount = lines.filter((line) => line.trim() !== '').length;
  if (lineCount > MAX_BATCH_LINES) throw new BatchLimitError(lineCount);
}
