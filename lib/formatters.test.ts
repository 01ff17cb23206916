import { createFormatters } from './formatters';
import { createI18n } from './i18n';

const getCurrentTime = (): Date => new Date('2027-01-08T19:30:00');

test.each([
  ['en', '2027-01-08T00:05:00', 'Today, 12:05 AM'],
  ['en', '2027-01-07T23:55:00', 'Yesterday, 11:55 PM'],
  ['en', '2026-12-28T20:12:00', 'Dec 28, 2026, 8:12 PM'],
  ['zh-Hans', '2027-01-05T20:12:00', '1月5日 20:12'],
] as const)('in %s, %s is "%s"', (language, timestamp, expected) => {
  expect(createFormatters(createI18n(language), getCurrentTime).formatDayAndTime(timestamp)).toBe(
    expected,
  );
});

test.each([
  ['en', 0, '0 s'],
  ['en', 360, '6 min'],
  ['en', 3725, '1 h 2 min'],
  ['zh-Hans', 260, '4 分 20 秒'],
] as const)('in %s, %d seconds are "%s"', (language, seconds, expected) => {
  expect(createFormatters(createI18n(language), getCurrentTime).formatDuration(seconds)).toBe(
    expected,
  );
});

test('a Chinese count of one is translated without Intl.PluralRules', () => {
  const { formatRecordCounts } = createFormatters(createI18n('zh-Hans'), getCurrentTime);
  expect(formatRecordCounts({ lists: 1, cards: 1, sessions: 1 })).toBe(
    '1 个词单、1 张卡片和 1 条练习记录',
  );
});
