export type Point = [x: number, y: number];

/** The strokes of one character in writing order, in the format of hanzi-writer-data. */
export interface CharacterStrokes {
  /** The SVG outline of each stroke. */
  strokes: string[];
  /** The center line of each stroke, in writing direction. */
  medians: Point[][];
}

export type StrokesByCharacter = Partial<Record<string, CharacterStrokes>>;
