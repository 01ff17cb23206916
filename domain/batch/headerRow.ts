import type { CardType } from '@/domain/card/card';
import { hasToneNumber } from '@/domain/pinyin/convertToneNumbers';
import { hasToneMark } from '@/domain/pinyin/toneMarks';
import { foldText } from '@/domain/text/normalizeText';

import { isLabel } from './cellKinds';

/** The names of each kind of column, which are translations of each other. */
const NAMES_BY_KIND = {
  rowNumber: '序号 编号 号码 no number id index',
  pinyin: '拼音 注音 pinyin',
  phonetics: '音标 发音 读音 phonetic pronunciation ipa',
  character: '汉字 生字 字 character chinesecharacter hanzi',
  word: '词语 单词 词汇 生词 词 字词 错词 word spelling vocabulary term',
  phrase: '短语 词组 phrase',
  chinese: '中文 汉语 语文 chinese',
  english: '英文 英语 英文单词 英语单词 english',
  simplified: '简体 简体字 simplified',
  traditional: '繁体 繁体字 traditional',
  meaning: '释义 意思 词义 含义 定义 中文意思 中文释义 英文释义 meaning definition',
  translation: '翻译 中文翻译 translation',
  cue: '提示 cue prompt hint',
  question: '题目 问题 question',
  answer: '答案 answer',
  note: '备注 注释 笔记 note comment remark',
  partOfSpeech: '词性 pos partofspeech',
  example: '例句 句子 例子 组词 example sentence',
  unit: '单元 unit',
  lesson: '课 课文 lesson',
  front: '正面 front',
  back: '背面 back',
};

const KINDS_BY_NAME = new Map(
  Object.entries(NAMES_BY_KIND).flatMap(([kind, names]) =>
    names.split(' ').map((name) => [name, kind]),
  ),
);

const CHINESE_KINDS = ['simplified', 'character', 'word', 'phrase', 'chinese'];
/** For each side of a card, the kinds of column that can hold it, best first. */
const SIDE_KINDS: Record<CardType, [string[], string[]]> = {
  zh: [['pinyin'], [...CHINESE_KINDS, 'traditional']],
  en: [
    ['english', 'word', 'phrase'],
    ['chinese', 'meaning', 'translation', ...CHINESE_KINDS],
  ],
};
const NOTE_KINDS = ['note', 'partOfSpeech', 'unit', 'lesson'];

/** Returns the empty string for a cell that is not a column name. `English word` is `english`. */
function getColumnKind(cell: string): string {
  const findKind = (name: string): string | undefined =>
    KINDS_BY_NAME.get(name) ?? KINDS_BY_NAME.get(name.replace(/s$/, ''));
  const names =
    foldText(cell)
      .replace(/\(.*\)/, '')
      .match(/[a-z]+|[^\P{L}a-z]+/gu) ?? [];
  const [firstKind] = names.every(findKind) ? names.map(findKind) : [];
  return findKind(names.join('')) ?? firstKind ?? '';
}

/** A header names at least two kinds of column. `单词|word` names one, so it is a card. */
export function isHeaderRow(cells: string[]): boolean {
  const kinds = new Set(cells.map(getColumnKind).filter((kind) => kind !== ''));
  return (
    kinds.size >= 2 &&
    !cells.some((cell) => hasToneMark(cell) || hasToneNumber(cell) || isLabel(cell))
  );
}

/** `side` columns are candidates for the cue and the answer. */
export type ColumnRole = 'side' | 'note' | 'ignored';

function findColumnIndex(columnKinds: string[], preferredKinds: string[]): number | undefined {
  return preferredKinds.map((kind) => columnKinds.indexOf(kind)).find((index) => index >= 0);
}

/** When the header names both sides of the card, every other column is a note. */
export function getColumnRoles(headerCells: string[], type: CardType): ColumnRole[] {
  const kinds = headerCells.map(getColumnKind);
  const [latinKinds, chineseKinds] = SIDE_KINDS[type];
  const latinIndex = findColumnIndex(kinds, latinKinds);
  const otherKinds = kinds.map((kind, index) => (index === latinIndex ? '' : kind));
  const chineseIndex = findColumnIndex(otherKinds, chineseKinds);
  const hasBothSides = latinIndex !== undefined && chineseIndex !== undefined;

  return kinds.map((kind, index) => {
    const isUnnamed = headerCells[index] === '';
    if (index === latinIndex || index === chineseIndex || isUnnamed) return 'side';
    if (kind === 'rowNumber' || (hasBothSides && kind === 'traditional')) return 'ignored';
    if (type === 'zh' && kind === 'pinyin') return 'side';
    return hasBothSides || NOTE_KINDS.includes(kind) ? 'note' : 'side';
  });
}
