import { insertSeparators } from './insertSeparators';

test.each([
  ['CSV', '梨,pear', '梨 | pear'],
  ['CSV with a full-width semicolon', 'huā；花', 'huā | 花'],
  ['CSV with a quoted comma', '不了,"No, thanks"', '不了 | No, thanks'],
  ['CSV with an unquoted comma', 'No, thanks,不了', 'No, thanks | 不了'],
  ['CSV with a line break in a field', '梨,pear,"a\nfruit"', '梨 | pear | a fruit'],
  ['a CSV header', '词语,拼音', '词语 | 拼音'],
  ['phonetics', 'kind /kaɪnd/ adj. 友好的', 'kind | adj. 友好的 | /kaɪnd/'],
  ['a colon', '- **big**: 大的;巨大的', 'big | 大的;巨大的'],
  ['a spaced dash', 'No, I can’t. - 不,我不会。', 'No, I can’t. | 不,我不会。'],
  ['an equals sign in one script', 'past of go = went', 'past of go | went'],
  ['trailing brackets', '花园（huā yuán）', '花园 | huā yuán'],
  ['a change of script', '3. sit down坐下', 'sit down | 坐下'],
  ['a part of speech', 'run v. 跑', 'run | v. 跑'],
  [
    'a last word that resembles a part of speech',
    'I like art. 我爱美术。',
    'I like art. | 我爱美术。',
  ],
  ['a part of speech without a period', 'pear n 梨', 'pear | n 梨'],
  ['Pinyin that ends in n', 'shān 山', 'shān | 山'],
  ['a bracketed example', 'pear 梨（a pear）', 'pear | 梨（a pear）'],
  ['bracketed context', 'tā（动物） 它', 'tā（动物） | 它'],
  ['bracketed Pinyin and a meaning', '花（huā）flower', '花 | huā | flower'],
  ['a time', 'at 7:30 在七点半', 'at 7:30 | 在七点半'],
  ['a Latin letter in the Chinese word', 'X-ray X光', 'X-ray | X光'],
  ['Pinyin and a meaning', '花园 huā yuán garden', '花园 | huā yuán | garden'],
  ['numbering without punctuation', '1 pear 梨\n2 peach 桃', 'pear | 梨\npeach | 桃'],
  ['a number that is part of the answer', '5 pears 五个梨', '5 pears | 五个梨'],
  ['Chinese words alone', '花园、草地 小河', '花园\n草地\n小河'],
  ['a label before Chinese words', '听写：花园、草地。', '# 听写：\n花园\n草地'],
])('splits a line with %s', (_, text, expected) => {
  expect(insertSeparators(text)).toBe(expected);
});

test.each([
  ['lines that have separators', '1. 梨, 水果|pear\r\n桃\tpeach'],
  ['a title in two scripts', 'Unit 5 单词'],
  ['a Chinese title', '第八课 生字'],
  ['a heading', '## Fruit 水果'],
  ['a message', 'Homework: read twice'],
  ['a Chinese sentence', '春眠不觉晓，处处闻啼鸟。'],
  ['English words alone', 'pear,peach,plum'],
  ['two cards on one line', 'pear 梨 peach 桃'],
  ['two bracketed cards on one line', '花(huā) 草(cǎo)'],
  ['capitals that could belong to either side', '卡拉OK karaoke'],
])('does not change %s', (_, text) => {
  expect(insertSeparators(text)).toBe(text);
});
