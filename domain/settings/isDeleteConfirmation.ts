import { foldText, normalizeText } from '@/domain/text/normalizeText';

/** Both words are accepted in both interface languages. */
export function isDeleteConfirmation(text: string): boolean {
  return ['delete', '删除'].includes(foldText(normalizeText(text)));
}
