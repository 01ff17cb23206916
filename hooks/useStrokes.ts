import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/contexts/AdaptersContext';
import type { StrokesByCharacter } from '@/domain/strokes/strokes';
import { getHanCharacters } from '@/domain/text/script';

const NO_STROKES: StrokesByCharacter = {};

/** Returns no strokes while loading and after a failure, so that callers use the system font. */
export function useStrokes(text: string): StrokesByCharacter {
  const { strokeSource } = useAdapters();
  const characters = [...new Set(getHanCharacters(text))];
  const { data } = useQuery({
    queryKey: ['strokes', characters],
    queryFn: () => strokeSource.loadStrokes(characters),
    enabled: characters.length > 0,
  });
  return data ?? NO_STROKES;
}
