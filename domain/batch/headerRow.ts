import type { CardType } from '@/domain/card/card';
import { hasToneMark } from '@/domain/pinyin/toneMarks';
import { foldText } from '@/domain/text/normalizeText';

/** The names of each kind of column, which are translations of each other. */
const NAMES_BY_KIND = {
  rowNumber: '序号 编号 号码 no number id index',
  pinyin: '拼音 注音 pinyin',
  phonetics: '音标 发音 读音 phonetic pronunciation ipa',
  character: '汉字 生字 字 character hanzi',
  word: '词语 单词 词汇 生词 词 字词 word vocabulary term',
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

const NOTE_KINDS = ['note', 'partOfSpeech', 'example', 'unit', 'lesson'];
const MEANING_KINDS = ['english', 'meaning', 'translation'];

/** Returns the empty string for a cell that is not a column name. */
function getColumnKind(cell: string): string {
  const name = foldText(cell).replace(/\(.*\)|[\s.:*_-]/g, '');
  return KINDS_BY_NAME.get(name) ?? KINDS_BY_NAME.get(name.replace(/s$/, '')) ?? '';
}

/** A header names at least two kinds of column. `单词|word` names one, so it is a card. */
export function isHeaderRow(cells: string[]): boolean {
  const kinds = new Set(cells.map(getColumnKind).filter((kind) => kind !== ''));
  return kinds.size >= 2 && !cells.some(hasToneMark);
}

/** Returns the indexes of the columns that the header excludes from the cue and the answer. */
export function findNoteColumns(headerCells: string[], type: CardType): number[] {
  const kinds = headerCells.map(getColumnKind);
  const hasPinyinCue = type === 'zh' && kinds.includes('pinyin');
  const noteKinds = hasPinyinCue ? [...NOTE_KINDS, ...MEANING_KINDS] : NOTE_KINDS;
  const noteIndexes = kinds.flatMap((kind, index) => (noteKinds.includes(kind) ? [index] : []));
  // Under `句子|翻译` the sentence is the card, because two columns must remain.
  const dataCells = headerCells.filter(
    (cell, index) => cell !== '' && kinds[index] !== 'rowNumber',
  );
  return dataCells.length - noteIndexes.length >= 2 ? noteIndexes : [];
}
