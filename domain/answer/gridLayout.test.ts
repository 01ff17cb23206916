import { getGridLayout } from './gridLayout';

test('an idiom wraps into two rows when that enlarges its cells', () => {
  expect(getGridLayout(4, { width: 308, height: 400 }).columnCount).toBe(2);
});

test('a word of three characters stays in one row', () => {
  expect(getGridLayout(3, { width: 308, height: 400 }).columnCount).toBe(3);
});

test('the cells of a long answer keep the minimum touch size', () => {
  expect(getGridLayout(200, { width: 308, height: 400 })).toEqual({
    columnCount: 7,
    cellSize: 44,
    gap: 0,
  });
});
