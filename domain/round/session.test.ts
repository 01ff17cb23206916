import { getDurationSeconds } from './session';

test('a session that ends before it starts has no duration', () => {
  const session = { startedAt: '2027-01-08T10:00:00.000Z', endedAt: '2027-01-08T09:00:00.000Z' };
  expect(getDurationSeconds(session)).toBe(0);
});
