import { screen } from '@testing-library/react-native';

import { buildCard, buildList } from '../builders';
import { launchApp } from '../launchApp';
import { executeSql, readStoredData } from '../testDevice';
import {
  doubleTapButton,
  fillCard,
  fillField,
  getButton,
  pasteBatch,
  pressButtons,
  pressControl,
} from '../userActions';

const SEED = { lists: [buildList()] };
const TEXT_BOX_LABEL = 'One card a line: cue | answer';

test('the preview tells a repeated line from a card that the list has', async () => {
  await launchApp({ cards: [buildCard({ cue: 'shān', answer: '山' })] });
  await pasteBatch('huā|花\nHuā|花\nshān|山');
  expect(getButton('Line 2, Huā, 花, Same as line 1')).toBeOnTheScreen();
  expect(getButton('Line 3, shān, 山, Already in this list')).toBeOnTheScreen();
});

test('a count pill filters the preview', async () => {
  await launchApp(SEED);
  await pasteBatch('huā|花\ncǎo 草');
  await pressControl('checkbox', '1 invalid');
  expect(getButton(/^Line/)).toHaveAccessibleName(/^Line 2/);
});

test('Add separators can be undone', async () => {
  await launchApp(SEED);
  await pasteBatch('huā 花');

  await pressButtons('Add separators');
  expect(screen.getByLabelText(TEXT_BOX_LABEL)).toHaveDisplayValue('huā | 花');

  await pressButtons('Undo');
  expect(screen.getByLabelText(TEXT_BOX_LABEL)).toHaveDisplayValue('huā 花');
});

test('lines of the other type offer a switch', async () => {
  await launchApp(SEED);
  await pasteBatch('library|图书馆');
  await pressButtons('Switch to English');
  expect(getButton('Line 1, 图书馆, library, Valid')).toBeOnTheScreen();
});

test('editing a row rewrites only its line', async () => {
  await launchApp(SEED);
  await pasteBatch('huā|花\ncao|grass');
  await pressButtons(/^Line 2/);
  await fillCard('cao3', '草');
  await pressButtons('Done');
  expect(screen.getByLabelText(TEXT_BOX_LABEL)).toHaveDisplayValue('huā|花\ncǎo | 草');
});

test('Add Pinyin steps through the words, prefilled from existing cards', async () => {
  await launchApp({ cards: [buildCard({ cue: 'shān', answer: '山' })] });
  await pasteBatch('山\n花');

  await pressButtons(/^Line 1/, 'Next');
  await fillField(/^Cue/, 'hua1');
  await pressButtons('Done');

  expect(screen.getByLabelText(TEXT_BOX_LABEL)).toHaveDisplayValue('shān | 山\nhuā | 花');
});

test('only the invalid lines stay in the box after an import', async () => {
  await launchApp(SEED);
  await pasteBatch('# Week 3\nhuā|花\ncǎo 草\nhuā|花');
  await pressButtons('Import valid lines', 'Fix invalid lines');
  expect(screen.getByLabelText(TEXT_BOX_LABEL)).toHaveDisplayValue('cǎo 草');
});

test('the invalid lines can still be fixed after a round started from the result', async () => {
  await launchApp(SEED);
  await pasteBatch('huā|花\ncǎo 草');
  await pressButtons('Import valid lines', 'Start practice', 'Start', 'Reveal answer', 'Green');
  await pressButtons('Home', 'Keep editing');
  expect(screen.getByLabelText(TEXT_BOX_LABEL)).toHaveDisplayValue('cǎo 草');
});

test('an opened file keeps the typed lines', async () => {
  const { fileStore } = await launchApp(SEED);
  fileStore.setPickedFile('words.csv', 'cǎo,草');
  await pasteBatch('huā|花');
  await pressButtons('Open file');
  expect(screen.getByLabelText(TEXT_BOX_LABEL)).toHaveDisplayValue('cǎo | 草\nhuā|花');
});

test('a pasted line of 1 MB is refused', async () => {
  await launchApp(SEED);
  await pasteBatch('a'.repeat(1_000_000));
  expect(screen.getByRole('alert')).toHaveTextContent(/too long for a word list/);
});

test('a double tap on Import acts once', async () => {
  await launchApp(SEED);
  await pasteBatch('huā|花');
  await doubleTapButton('Import valid lines');
  expect(screen.getByRole('group', { name: 'Added 1' })).toBeOnTheScreen();
});

test.each([
  ['a workbook', 'words.xlsx', 'PK', /spreadsheet workbook/],
  ['a GBK file', 'words.csv', Uint8Array.of(0xbb, 0xa8, 0x2c, 0x68), /not UTF-8/],
  ['a file over 1 MB', 'words.txt', 'a'.repeat(1024 * 1024 + 1), /too large/],
  ['a file of 501 lines', 'words.txt', 'huā|花\n'.repeat(501), /501 lines, and the limit is 500/],
  ['an empty file', 'words.txt', '\uFEFF\r\n', /empty/],
])('%s is refused with its cause', async (_, fileName, content, message) => {
  const { fileStore } = await launchApp(SEED);
  fileStore.setPickedFile(fileName, content);
  await pressButtons('Add cards', 'Batch import', 'Open file');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('an import that meets SQLITE_FULL shows the message, and succeeds once there is space', async () => {
  const device = await launchApp(SEED);
  await pasteBatch(Array.from({ length: 200 }, (_, index) => `huā ${index}|花`).join('\n'));

  await executeSql(device, 'PRAGMA max_page_count = 1');
  await pressButtons('Import valid lines');
  expect(screen.getByRole('alert')).toHaveTextContent('Could not save – free some space');
  expect((await readStoredData(device)).cards).toEqual([]);

  await executeSql(device, 'PRAGMA max_page_count = 10000');
  await pressButtons('Import valid lines');
  expect(screen.getByRole('group', { name: 'Added 200' })).toBeOnTheScreen();
});
