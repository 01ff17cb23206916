import { convertToneNumbers } from './convertToneNumbers';

test.each([
  ['lv4 se4', 'lǜ sè'],
  ['nu:3', 'nǚ'],
  ['lve4', 'lüè'],
  ['jv3', 'jǔ'],
  ['Bei3jing1', 'Běijīng'],
  ['liu2', 'liú'],
  ['gui4', 'guì'],
  ['zhou1', 'zhōu'],
  ['ma5', 'ma'],
  ['peng2you', 'péngyou'],
  ['xi1an1', "xī'ān"],
  ['dui4buqi3', 'duìbuqǐ'],
  ['nar3', 'nǎr'],
  ['na3r5', 'nǎr'],
  ['ta1（女）', 'tā（女）'],
])('converts %s to %s', (text, expected) => {
  expect(convertToneNumbers(text)).toBe(expected);
});

test.each(['A4', '第3课', 'mp3', 'Page3', 'ma6', 'ma12', '3 cats', 'shān'])(
  'leaves %s unchanged',
  (text) => {
    expect(convertToneNumbers(text)).toBe(text);
  },
);
