import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/Section';
import { Surface } from '@/components/ui/Surface';
import { Caption } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { getHanCharacters } from '@/domain/text/script';
import { useStrokes } from '@/hooks/useStrokes';

import { CharacterCell } from './CharacterCell';

export function StrokeOrderSection({ answer }: { answer: string }): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const strokes = useStrokes(answer);
  const characters = [...new Set(getHanCharacters(answer))].filter(
    (character) => character in strokes,
  );
  if (characters.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('strokes.title')} />
      <Surface style={tw`gap-2 p-4`}>
        <View style={tw`flex-row flex-wrap gap-2`}>
          {characters.map((character) => (
            <CharacterCell
              key={character}
              character={character}
              characterStrokes={strokes[character]}
              size={64}
            />
          ))}
        </View>
        <Caption>{t('strokes.hint')}</Caption>
      </Surface>
    </View>
  );
}
