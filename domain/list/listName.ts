import { countCodePoints, foldText } from '@/domain/text/normalizeText';

const MAX_LIST_NAME_LENGTH = 40;

export type ListNameError = 'nameEmpty' | 'nameTooLong' | 'nameTaken';

export function getListNameKey(name: string): string {
  return foldText(name);
}

/** Validates a normalized `name`. */
export function validateListName(name: string, otherNames: string[]): ListNameError | null {
  if (name === '') return 'nameEmpty';
  if (countCodePoints(name) > MAX_LIST_NAME_LENGTH) return 'nameTooLong';
  return otherNames.map(getListNameKey).includes(getListNameKey(name)) ? 'nameTaken' : null;
}

/** Returns `name`, or `name (2)`, `name (3)` and so on, shortened to the length limit. */
export function findUnusedListName(name: string, usedNameKeys: ReadonlySet<string>): string {
  let candidate = name;
  for (let copyNumber = 2; usedNameKeys.has(getListNameKey(candidate)); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    const codePoints = Array.from(name).slice(0, MAX_LIST_NAME_LENGTH - suffix.length);
    candidate = codePoints.join('').trimEnd() + suffix;
  }
  return candidate;
}
