import { buildBackup, buildCard } from '@/test/builders';

import { InvalidBackupError, parseBackup } from './parseBackup';

const BACKUP = buildBackup({ cards: [buildCard()] });

function stringifyWithCard(fields: object): string {
  return JSON.stringify({ ...BACKUP, cards: [{ ...buildCard(), ...fields }] });
}

test.each([
  ['a byte order mark', `\uFEFF${JSON.stringify(BACKUP)}`],
  ['indentation and CRLF', JSON.stringify(BACKUP, null, '\t').replaceAll('\n', '\r\n')],
  ['an unknown field', stringifyWithCard({ starred: true })],
  ['a timestamp without milliseconds', stringifyWithCard({ createdAt: '2027-01-04T15:00:00Z' })],
  ['a timestamp with an offset', stringifyWithCard({ createdAt: '2027-01-04T23:00:00.000+08:00' })],
  [
    'only the required settings',
    JSON.stringify({
      ...BACKUP,
      settings: { uiLanguage: 'en', roundSize: 10, onboardingDone: true, lastScopeListIds: [] },
    }),
  ],
  [
    'a timestamp with a space and a compact offset',
    stringifyWithCard({ createdAt: '2027-01-04 23:00:00+0800' }),
  ],
])('a file with %s equals the clean file', (_, text) => {
  expect(parseBackup(text)).toEqual(BACKUP);
});

test.each([
  ['color', 'blue'],
  ['createdAt', '2027-02-30T00:00:00.000Z'],
  ['createdAt', '2027-01-04T15:00:00'],
  ['reviewCount', -1],
  ['redCount', 1.5],
  ['listId', undefined],
])('names the field when %s is %j', (field, value) => {
  const expectedError = new InvalidBackupError('invalidField', `cards.0.${field}`);
  expect(() => parseBackup(stringifyWithCard({ [field]: value }))).toThrow(expectedError);
});

test('refuses a card that fails card validation', () => {
  expect(() => parseBackup(stringifyWithCard({ cue: ' ' }))).toThrow(
    new InvalidBackupError('invalidField', 'cards.0'),
  );
});

test('refuses a repeated ID', () => {
  const text = JSON.stringify({ ...BACKUP, cards: [buildCard(), buildCard()] });
  expect(() => parseBackup(text)).toThrow(new InvalidBackupError('repeatedId', 'cards.1.id'));
});

test.each(['null', '[]', '{}'])('reports the wrong format for %s', (text) => {
  expect(() => parseBackup(text)).toThrow(new InvalidBackupError('wrongFormat'));
});
