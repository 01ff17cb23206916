import { hasToneMark } from '@/domain/pinyin/toneMarks';
import { foldText } from '@/domain/text/normalizeText';

/** Each entry holds the names of one column, which are translations of each other. */
const COLUMN_NAMES = [
  '序号 编号 号码 no number id index',
  '拼音 注音 pinyin',
  '音标 发音 读音 phonetic pronunciation ipa',
  '汉字 生字 字 character hanzi',
  '词语 单词 词汇 生词 词 字词 word vocabulary term',
  '短语 词组 phrase',
  '中文 汉语 语文 chinese',
  '英文 英语 英文单词 英语单词 english',
  '简体 简体字 simplified',
  '繁体 繁体字 traditional',
  '释义 意思 词义 含义 定义 中文意思 中文释义 英文释义 meaning definition',
  '翻译 中文翻译 translation',
  '提示 cue prompt hint',
  '题目 问题 question',
  '答案 answer',
  '备注 注释 笔记 note comment remark',
  '词性 pos partofspeech',
  '例句 句子 例子 组词 example sentence',
  '单元 unit',
  '课 课文 lesson',
  '正面 front',
  '背面 back',
].map((names) => names.split(' '));

function findColumnIndex(cell: string): number {
  const name = foldText(cell).replace(/\(.*\)|[\s.:*_-]/g, '');
  const singularName = name.replace(/s$/, '');
  return COLUMN_NAMES.findIndex((names) => names.includes(name) || names.includes(singularName));
}

/** A header names at least two different columns. `单词|word` names one, so it is a card. */
export function isHeaderRow(cells: string[]): boolean {
  const columnIndexes = new Set(cells.map(findColumnIndex).filter((index) => index >= 0));
  return columnIndexes.size >= 2 && !cells.some(hasToneMark);
}
