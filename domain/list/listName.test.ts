import { findUnusedListName, validateListName } from './listName';

test('a name that differs only in non-ASCII case is taken', () => {
  expect(validateListName('ÉTÉ', ['été'])).toBe('nameTaken');
});

test('spaces distinguish names', () => {
  expect(validateListName('Week3', ['Week 3'])).toBeNull();
});

test('a colliding name gets the first unused number', () => {
  expect(findUnusedListName('Week 3', new Set(['week 3', 'week 3 (2)']))).toBe('Week 3 (3)');
});

test('a numbered name stays within 40 characters', () => {
  const name = '词'.repeat(40);
  expect(findUnusedListName(name, new Set([name]))).toBe(`${'词'.repeat(36)} (2)`);
});
