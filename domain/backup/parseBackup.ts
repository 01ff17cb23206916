import { getDotPath, safeParse } from 'valibot';

import type { Backup } from './backup';
import { InvalidBackupError } from './backupErrors';
import { backupSchema } from './backupSchema';

export { InvalidBackupError };

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new InvalidBackupError('invalidJson');
  }
}

function validateSchema(value: unknown): Backup {
  const result = safeParse(backupSchema, value, { abortEarly: true });
  if (result.success) return result.output;

  const [issue] = result.issues;
  const path = getDotPath(issue);
  if (path === null || path === 'format') throw new InvalidBackupError('wrongFormat');
  if (path === 'version' && typeof issue.input === 'number') {
    throw new InvalidBackupError('unknownVersion', issue.received);
  }
  throw new InvalidBackupError('invalidField', path);
}

function assertUniqueIds(backup: Backup): void {
  for (const kind of ['lists', 'cards', 'sessions', 'sessionItems'] as const) {
    const seenIds = new Set<string>();
    backup[kind].forEach(({ id }, index) => {
      if (seenIds.has(id)) throw new InvalidBackupError('repeatedId', `${kind}.${index}.id`);
      seenIds.add(id);
    });
  }
}

/** Validates the whole of `text`. Throws `InvalidBackupError` for the first fault. */
export function parseBackup(text: string): Backup {
  const backup = validateSchema(parseJson(text));
  assertUniqueIds(backup);
  return backup;
}
