import { fitFontSize } from './fitFontSize';

const AREA = { width: 300, height: 300 };
const RANGE = { minFontSize: 20, maxFontSize: 64 };

test('short text gets the maximum size', () => {
  expect(fitFontSize('shān', AREA, RANGE)).toBe(64);
});

test('a long word shrinks until it fits one line', () => {
  expect(fitFontSize('congratulations', AREA, RANGE)).toBe(38);
});

test('text that cannot fit gets the minimum size', () => {
  expect(fitFontSize('山'.repeat(200), AREA, RANGE)).toBe(20);
});
