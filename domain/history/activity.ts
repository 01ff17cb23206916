import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { type ColorCounts, getTotalCount } from '@/domain/card/color';

const ACTIVITY_DAY_COUNT = 7;

/** One local calendar day as UTC timestamps. `endsAt` is exclusive. */
export interface DayInterval {
  startsAt: string;
  endsAt: string;
}

/** The number of ratings in each color on one day. */
export interface DayActivity extends ColorCounts {
  startsAt: string;
}

/** Uses calendar arithmetic, because a daylight-saving change makes a day 23 or 25 hours long. */
export function getDayInterval(date: Date): DayInterval {
  return {
    startsAt: startOfDay(date).toISOString(),
    endsAt: startOfDay(addDays(date, 1)).toISOString(),
  };
}

/** Returns the last seven local days, ending with the day of `now`. */
export function getActivityIntervals(now: Date): DayInterval[] {
  return Array.from({ length: ACTIVITY_DAY_COUNT }, (_, index) =>
    getDayInterval(addDays(now, index + 1 - ACTIVITY_DAY_COUNT)),
  );
}

export function hasActivity(days: DayActivity[]): boolean {
  return days.some((day) => getTotalCount(day) > 0);
}
