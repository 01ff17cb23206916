// A literal line is a cue, an answer and a note, each quoted and followed by a tab. It is read by
// position, for the rare card that the rules for word lists would read differently.
import type { CardFields } from '@/domain/card/card';

import { parseCell } from './lines';

const LITERAL_LINE = /^(?:"[^\t]*"\t){3}$/;

export function formatLiteralLine({ cue, answer, note }: CardFields): string {
  return [cue, answer, note ?? ''].map((cell) => `"${cell.replaceAll('"', '""')}"\t`).join('');
}

export function parseLiteralLine(line: string): CardFields | null {
  if (!LITERAL_LINE.test(line)) return null;
  const [cue = '', answer = '', note = null] = line.split('\t').map(parseCell);
  return { cue, answer, note };
}
