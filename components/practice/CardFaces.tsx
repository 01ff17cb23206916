import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChineseAnswer } from '@/components/answer-display/ChineseAnswer';
import { EnglishAnswer } from '@/components/answer-display/EnglishAnswer';
import { SizedCardText } from '@/components/answer-display/SizedCardText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { CardContent, CardType } from '@/domain/card/card';
import type { StrokesByCharacter } from '@/domain/strokes/strokes';
import { fitFontSize, type Size } from '@/domain/text/fitFontSize';

/** The border and padding of a face, plus its type badge and one line of hint. */
const FRAME_SIZE = { width: 42, height: 112 };
const NOTE_HEIGHT = 58;

function getContentArea(cardSize: Size, reservedHeight: number): Size {
  return {
    width: cardSize.width - FRAME_SIZE.width,
    height: cardSize.height - FRAME_SIZE.height - reservedHeight,
  };
}

interface FaceFrameProps {
  type: CardType;
  action?: ReactNode;
  children: ReactNode;
}

function FaceFrame({ type, action, children }: FaceFrameProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 overflow-hidden rounded-3xl border border-border bg-surface`}>
      <ScrollView tabIndex={0} contentContainerStyle={tw`grow px-5 pb-5 pt-3`}>
        <View style={tw`min-h-11 flex-row items-center justify-between`}>
          <Badge label={t(`cardTypeLabels.${type}`)} />
          {action}
        </View>
        <View style={tw`grow justify-center gap-4`}>{children}</View>
      </ScrollView>
    </View>
  );
}

interface FaceProps {
  card: CardContent;
  cardSize: Size;
}

export function CueFace({ card, cardSize }: FaceProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const area = getContentArea(cardSize, 12);
  const fontSize = fitFontSize(card.cue, area, {
    minFontSize: 20,
    maxFontSize: Math.min(104, area.width / 4.8),
  });
  return (
    <FaceFrame type={card.type}>
      <SizedCardText role="heading" fontSize={fontSize}>
        {card.cue}
      </SizedCardText>
      <View style={tw`flex-row items-center justify-center gap-2`}>
        <Icon name="create-outline" color="secondaryText" />
        <Typography color="secondaryText" style={tw`shrink`}>
          {t('practice.recallHint')}
        </Typography>
      </View>
    </FaceFrame>
  );
}

interface AnswerFaceProps extends FaceProps {
  strokes: StrokesByCharacter;
  speakText: ((text: string) => void) | null;
}

export function AnswerFace({ card, cardSize, strokes, speakText }: AnswerFaceProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { type, cue, answer, note } = card;
  const area = getContentArea(cardSize, note ? NOTE_HEIGHT : 0);
  // Chinese is not spoken, because a voice can read 长 or 乐 differently from the cue.
  const speakButton = type === 'en' && speakText && (
    <IconButton icon="volume-high" label={t('practice.speak')} onPress={() => speakText(answer)} />
  );

  return (
    <FaceFrame type={type} action={speakButton}>
      {type === 'zh' ? (
        <ChineseAnswer cue={cue} answer={answer} strokes={strokes} area={area} />
      ) : (
        <EnglishAnswer cue={cue} answer={answer} area={area} />
      )}
      {note ? (
        <View style={tw`max-w-full self-center rounded-xl bg-mutedSurface px-4 py-2.5`}>
          <Typography isCentered>{note}</Typography>
        </View>
      ) : null}
    </FaceFrame>
  );
}
