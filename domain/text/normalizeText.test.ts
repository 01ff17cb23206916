import { normalizeText } from './normalizeText';

test.each([
  ['trims and collapses whitespace', ' get\t\u3000 up\n', 'get up'],
  ['composes tone marks', 'lu\u0308\u0300', 'lǜ'],
  ['removes zero-width spaces and byte order marks', '\uFEFF山\u200B坡', '山坡'],
  ['replaces a NUL', 'a\u0000b', 'a b'],
  ['keeps characters outside the basic plane', '𠮷', '𠮷'],
])('normalizeText %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
