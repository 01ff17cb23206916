import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import type { CharacterStrokes } from './strokes';

export function encodeStrokes(characterStrokes: CharacterStrokes): Uint8Array {
  return deflateSync(strToU8(JSON.stringify(characterStrokes)), { level: 9 });
}

export function decodeStrokes(bytes: Uint8Array): CharacterStrokes {
  return JSON.parse(strFromU8(inflateSync(bytes))) as CharacterStrokes;
}
