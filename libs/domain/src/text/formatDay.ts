import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

const LABEL_BY_DAYS_AGO = ['Today', 'Yesterday'];

/** For example "Today", "Sat 2 January" or, in another year, "2 January 2021". */
export function formatDay(day: Date, today: Date): string {
  const pattern = day.getFullYear() === today.getFullYear() ? 'EEE d MMMM' : 'd MMMM yyyy';
  return LABEL_BY_DAYS_AGO[differenceInCalendarDays(today, day)] ?? format(day, pattern);
}
