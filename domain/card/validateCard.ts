import { convertToneNumbers } from '@/domain/pinyin/convertToneNumbers';
import { countCodePoints, foldText, normalizeText } from '@/domain/text/normalizeText';
import { hasHanCharacter, hasLatinLetter } from '@/domain/text/script';

import type { CardContent, CardFields } from './card';

const MAX_CARD_TEXT_LENGTH = 200;
const MAX_NOTE_LENGTH = 500;

export type CardError =
  | 'cueEmpty'
  | 'cueTooLong'
  | 'answerEmpty'
  | 'answerTooLong'
  | 'answerWithoutHan'
  | 'answerWithoutLatin'
  | 'noteTooLong';

export type CardErrors = Record<keyof CardFields, CardError | null>;

/** Returns `content` in its stored form. */
export function normalizeCard({ type, cue, answer, note }: CardContent): CardContent {
  return {
    type,
    cue: type === 'zh' ? convertToneNumbers(normalizeText(cue)) : normalizeText(cue),
    answer: normalizeText(answer),
    note: normalizeText(note ?? '') || null,
  };
}

function validateCue({ cue }: CardContent): CardError | null {
  if (cue === '') return 'cueEmpty';
  return countCodePoints(cue) > MAX_CARD_TEXT_LENGTH ? 'cueTooLong' : null;
}

function validateAnswer({ type, answer }: CardContent): CardError | null {
  if (answer === '') return 'answerEmpty';
  if (countCodePoints(answer) > MAX_CARD_TEXT_LENGTH) return 'answerTooLong';
  if (type === 'zh') return hasHanCharacter(answer) ? null : 'answerWithoutHan';
  return hasLatinLetter(answer) ? null : 'answerWithoutLatin';
}

/** Validates normalized `content`. */
export function validateCard(content: CardContent): CardErrors {
  return {
    cue: validateCue(content),
    answer: validateAnswer(content),
    note: countCodePoints(content.note ?? '') > MAX_NOTE_LENGTH ? 'noteTooLong' : null,
  };
}

export function findCardError(content: CardContent): CardError | null {
  const errors = validateCard(content);
  return errors.cue ?? errors.answer ?? errors.note;
}

export function isAnswerInCue({ cue, answer }: CardFields): boolean {
  return answer !== '' && foldText(cue).includes(foldText(answer));
}
