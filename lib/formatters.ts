import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { i18n } from 'i18next';

import type { RecordCounts } from '@/domain/backup/backup';
import { CARD_COLORS, type ColorCounts } from '@/domain/card/color';

export interface Formatters {
  formatDay: (timestamp: string) => string;
  formatWeekday: (timestamp: string) => string;
  formatTime: (timestamp: string) => string;
  formatDayAndTime: (timestamp: string) => string;
  formatDuration: (totalSeconds: number) => string;
  formatColorCounts: (counts: ColorCounts) => string;
  formatRecordCounts: (counts: RecordCounts) => string;
}

export function createFormatters({ t, language }: i18n, getCurrentTime: () => Date): Formatters {
  const dateOptions = { locale: language === 'zh-Hans' ? zhCN : enUS };

  function formatDay(timestamp: string): string {
    const now = getCurrentTime();
    const ageInDays = differenceInCalendarDays(now, timestamp);
    if (ageInDays === 0) return t('time.today');
    if (ageInDays === 1) return t('time.yesterday');
    const pattern = isSameYear(now, timestamp) ? t('time.dayPattern') : t('time.yearPattern');
    return format(timestamp, pattern, dateOptions);
  }

  function formatTime(timestamp: string): string {
    return format(timestamp, t('time.timePattern'), dateOptions);
  }

  function formatDuration(totalSeconds: number): string {
    const units = [
      { key: 'time.hours', count: Math.floor(totalSeconds / 3600) },
      { key: 'time.minutes', count: Math.floor(totalSeconds / 60) % 60 },
      { key: 'time.seconds', count: totalSeconds < 3600 ? totalSeconds % 60 : 0 },
    ] as const;
    const parts = units.filter(({ count }) => count > 0).map(({ key, count }) => t(key, { count }));
    return parts.join(' ') || t('time.seconds', { count: 0 });
  }

  return {
    formatDay,
    formatTime,
    formatDuration,
    formatWeekday: (timestamp) => format(timestamp, 'EEE', dateOptions),
    formatDayAndTime: (timestamp) =>
      t('time.dayAndTime', { day: formatDay(timestamp), time: formatTime(timestamp) }),
    formatColorCounts: (counts) =>
      CARD_COLORS.map((color) =>
        t('counts.color', { count: counts[color], color: t(`colors.${color}`) }),
      ).join(t('common.separator')),
    formatRecordCounts: ({ lists, cards, sessions }) =>
      t('counts.all', {
        lists: t('counts.lists', { count: lists }),
        cards: t('counts.cards', { count: cards }),
        sessions: t('counts.sessions', { count: sessions }),
      }),
  };
}
