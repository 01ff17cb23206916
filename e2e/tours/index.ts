import { tourAnswers, tourLongText } from './contentTours';
import { tourBatchImport, tourErrors, tourSettings } from './dataTours';
import { tourCards, tourFirstRun, tourPractice } from './studyTours';
import type { Tour } from './tour';

export const TOURS: Record<string, Tour> = {
  'first-run': tourFirstRun,
  practice: tourPractice,
  cards: tourCards,
  batch: tourBatchImport,
  settings: tourSettings,
  answers: tourAnswers,
  'long-text': tourLongText,
  errors: tourErrors,
};
