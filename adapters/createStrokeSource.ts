import { decodeStrokes } from '@/domain/strokes/strokeCodec';

import type { SqlConnection, StrokeSource } from './adapters';

/** Calls `openConnection` on first use, and again after it fails. */
export function createStrokeSource(openConnection: () => Promise<SqlConnection>): StrokeSource {
  let pendingConnection: Promise<SqlConnection> | null = null;

  return {
    async loadStrokes(characters) {
      pendingConnection ??= openConnection().catch((error: unknown) => {
        pendingConnection = null;
        throw error;
      });
      const connection = await pendingConnection;
      const rows = await connection.selectRows<{ character: string; data: Uint8Array }>(
        'SELECT value AS character, data FROM json_each(?) JOIN Glyph ON codePoint = unicode(value)',
        [JSON.stringify(characters)],
      );
      return Object.fromEntries(rows.map((row) => [row.character, decodeStrokes(row.data)]));
    },
  };
}
