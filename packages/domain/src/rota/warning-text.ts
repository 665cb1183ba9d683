import { formatDayMonth, formatDuration, formatWeekday } from '../time';
import type { ShiftWarning } from './schedule';

function formatRest(restMin: number): string {
  return restMin === 0 ? 'No rest' : `Only ${formatDuration(restMin)} rest`;
}

/** Returns the user's wording. It names no person, so it reads the same to staff and to managers. */
export function describeWarning(warning: ShiftWarning): string {
  const weekday = formatWeekday(warning.date);
  const week = `the week of ${formatDayMonth(warning.date)}`;
  switch (warning.rule) {
    case 'leave':
      return `On leave during ${weekday}’s shift`;
    case 'sickness':
      return `Off sick during ${weekday}’s shift`;
    case 'rest_break':
      return `${weekday}’s hours need a break of at least ${warning.limitMin} minutes`;
    case 'daily_rest':
      return `${formatRest(warning.actualMin)} after ${weekday}’s shift`;
    case 'weekly_rest':
      return `No ${formatDuration(warning.limitMin)} off in a row in ${week}`;
    case 'weekly_hours':
      return `${formatDuration(warning.actualMin)} in ${week}, over the ${formatDuration(warning.limitMin)} limit`;
    case 'daily_hours':
      return `${formatDuration(warning.actualMin)} on ${weekday}, over the ${formatDuration(warning.limitMin)} limit for under-18s`;
    case 'night_work':
      return `Under 18 and working between 22:00 and 06:00 on ${weekday}`;
  }
}
