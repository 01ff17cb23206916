import * as fc from 'fast-check';

import { CARD_TYPES } from '@/domain/card/card';
import { findCardError } from '@/domain/card/validateCard';
import { wordListText } from '@/test/arbitraries';

import { insertSeparators } from './insertSeparators';
import { BatchLimitError, parseBatch } from './parseBatch';

test.each([
  ['a full-width pipe', 'huā\u3000｜花', 'huā', '花', null],
  ['the answer first', '花园\thuā yuán\tgarden', 'huā yuán', '花园', 'garden'],
  ['tone numbers', 'nv3 hai2|女孩', 'nǚ hái', '女孩', null],
  ['Chinese context in the cue', 'tā（动物）|它', 'tā（动物）', '它', null],
  ['a bracketed traditional form', '马[馬]\tmǎ', 'mǎ', '马', null],
  ['repeated dictionary columns', '马\t馬\tma3\tmǎ\thorse', 'mǎ', '马', 'horse'],
  ['an accented English meaning', '咖啡馆|café|ka1fei1guan3', 'kāfēiguǎn', '咖啡馆', 'café'],
  ['Pinyin in the answer cell', '花 (huā)\tflower', 'huā', '花', 'flower'],
  ['a row number', '12\t花\thuā', 'huā', '花', null],
  ['a lesson column', '第二课\t花\thuā', 'huā', '花', '第二课'],
  ['Markdown table borders', '| **huā** | 花 |', 'huā', '花', null],
  ['list numbering', '（3）huā|花', 'huā', '花', null],
  ['a Chinese cue', '上的反义词|下', '上的反义词', '下', null],
])('reads a Chinese card with %s', (_, text, cue, answer, note) => {
  expect(parseBatch(text, 'zh')).toEqual([{ status: 'valid', lineNumber: 1, cue, answer, note }]);
});

test.each([
  ['the answer first', 'pear|梨', '梨', 'pear', null],
  ['a phonetics column', '/peə/\tpear\t梨', '梨', 'pear', '/peə/'],
  ['phonetics in the answer cell', 'pear /peə/ n.|梨', '梨', 'pear', '/peə/; n.'],
  ['a part-of-speech column', '梨\tn.\tpear', '梨', 'pear', 'n.'],
  ['label columns', 'U1\tpear\t名词\t梨', '梨', 'pear', 'U1; 名词'],
  ['a Pinyin column', '梨|lí|pear', '梨', 'pear', 'lí'],
  ['a toneless Pinyin column', '西瓜|xi gua|melon', '西瓜', 'melon', 'xi gua'],
  ['an answer that is also a syllable', '歌|song|noun', '歌', 'song', 'noun'],
  ['a decimal', '2.5 meters|两米半', '两米半', '2.5 meters', null],
  ['a cell quoted by a spreadsheet', '说你好\t"Say ""hi"""', '说你好', 'Say "hi"', null],
  ['an English cue', 'past of go|went', 'past of go', 'went', null],
  ['a column name and its translation', '英语|English', '英语', 'English', null],
])('reads an English card with %s', (_, text, cue, answer, note) => {
  expect(parseBatch(text, 'en')).toEqual([{ status: 'valid', lineNumber: 1, cue, answer, note }]);
});

test.each([
  ['noSeparator', 'pear 梨'],
  ['cueEmpty', '7\tpear'],
  ['cueEmpty', 'pear|/peə/'],
  ['answerEmpty', '梨|'],
  ['answerWithoutLatin', '梨|水果'],
])('reports %s for %j', (reason, text) => {
  expect(parseBatch(text, 'en')).toMatchObject([{ status: 'invalid', reason }]);
});

test.each(['# Unit 1', '// Week 3', '|---|:-:|', '拼音\t汉字', '序号|生字|拼音|笔画数'])(
  'reads %j as a heading',
  (text) => {
    expect(parseBatch(text, 'zh')).toMatchObject([{ status: 'heading' }]);
  },
);

test('a column that the header calls a note is never the answer', () => {
  expect(parseBatch('note|meaning|word\nfruit|梨|pear', 'en')[1]).toMatchObject({
    answer: 'pear',
    note: 'fruit',
  });
});

test.each([
  ['zh', '部首\t生字\t拼音\n艹\t花\thuā', 'huā', '花', '艹'],
  ['zh', '繁体\t简体\t拼音\n馬\t马\tmǎ', 'mǎ', '马', null],
  ['en', 'Topic|English Word|中文 Chinese\nFruit|pear|梨', '梨', 'pear', 'Fruit'],
  ['en', '#deck column:1\nDefault\tpear\t梨', '梨', 'pear', null],
  ['zh', '#html:true\n<b>花</b>&nbsp;\thuā<br>flower', 'huā', '花', 'flower'],
] as const)(
  'the first line decides how the %s card of %j is read',
  (type, text, cue, answer, note) => {
    expect(parseBatch(text, type)[1]).toEqual({
      status: 'valid',
      lineNumber: 2,
      cue,
      answer,
      note,
    });
  },
);

test('consecutive numbers are numbering, across blank lines too', () => {
  expect(parseBatch('1 pear|梨\n\n2 peach|桃', 'en')).toMatchObject([
    { answer: 'pear' },
    { answer: 'peach' },
  ]);
});

test('consecutive numbers that are translated are kept', () => {
  expect(parseBatch('1 pear|一个梨\n2 pears|两个梨', 'en')).toMatchObject([
    { answer: '1 pear' },
    { answer: '2 pears' },
  ]);
});

test.each(['✅ ', '1️⃣', '【1】', '（一）', 'A) ', '*'])('strips the prefix %j', (prefix) => {
  expect(parseBatch(`${prefix}pear|梨`, 'en')).toMatchObject([{ answer: 'pear' }]);
});

test('a meaning does not replace an empty cell in the Pinyin column', () => {
  expect(parseBatch('拼音\t词语\t英文\n\t花\tflower', 'zh')[1]).toMatchObject({
    reason: 'cueEmpty',
    note: 'flower',
  });
});

test('a quoted cell may contain a line break', () => {
  expect(parseBatch('坐下\t"sit\r\ndown"', 'en')).toMatchObject([{ answer: 'sit down' }]);
});

test('an unbalanced quote does not join lines', () => {
  expect(parseBatch('梨\t"pear\n桃\tpeach"', 'en')).toHaveLength(2);
});

test('a table row of Chinese words is not a card', () => {
  expect(parseBatch('花园\t草地\t小河', 'zh')).toMatchObject([{ reason: 'cueEmpty' }]);
});

test('a repeated header is a heading too', () => {
  const rows = parseBatch('中文|English\n梨|pear\n中文|English', 'en');
  expect(rows.map((row) => row.status)).toEqual(['heading', 'valid', 'heading']);
});

test('line numbers count blank lines and every kind of line break', () => {
  const rows = parseBatch('\uFEFFyī|一\r\n\r\nèr|二\u2028sān|三\rsì|四', 'zh');
  expect(rows.map((row) => row.lineNumber)).toEqual([1, 3, 4, 5]);
});

test('accepts 500 nonblank lines', () => {
  expect(parseBatch('huā|花\n\n'.repeat(500), 'zh')).toHaveLength(500);
});

test('refuses 501 lines', () => {
  expect(() => parseBatch('huā|花\n'.repeat(501), 'zh')).toThrow(new BatchLimitError(501));
});

test('refuses a line of 1 MB', () => {
  expect(parseBatch('a|'.repeat(500_000), 'en')).toMatchObject([{ reason: 'lineTooLong' }]);
});

test('any text parses, and every valid row passes card validation', () => {
  fc.assert(
    fc.property(
      wordListText,
      fc.constantFrom(...CARD_TYPES),
      fc.boolean(),
      (text, type, addsSeparators) => {
        const rows = parseBatch(addsSeparators ? insertSeparators(text) : text, type);
        const validRows = rows.filter((row) => row.status === 'valid');
        expect(validRows.filter((row) => findCardError({ ...row, type }) !== null)).toEqual([]);
      },
    ),
    { numRuns: 1000 },
  );
});
