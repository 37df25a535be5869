const LOCALE = 'en-GB';
const MS_PER_DAY = 24 * 60 * 60 * 1000;

const timeFormat = new Intl.DateTimeFormat(LOCALE, { hour: '2-digit', minute: '2-digit' });
const dayFormat = new Intl.DateTimeFormat(LOCALE, { day: 'numeric', month: 'short' });
const yearFormat = new Intl.DateTimeFormat(LOCALE, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** Formats a length or an angle to at most one decimal place. */
export function formatMeasure(value: number): string {
  return String(Math.round(value * 10) / 10);
}

export function formatWholeDegrees(degrees: number): string {
  return `${Math.round(Math.abs(degrees))}°`;
}

/** Formats seconds as m:ss. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatTime(date: Date): string {
  return timeFormat.format(date);
}

/** Includes the year only when it is not the year of `now`. */
export function formatDay(date: Date, now: Date): string {
  return (date.getFullYear() === now.getFullYear() ? dayFormat : yearFormat).format(date);
}

/** Counts local midnights from `date` to `now`: 0 for today and 1 for yesterday. */
export function countDaysAgo(date: Date, now: Date): number {
  const getDayStart = (day: Date) => Date.UTC(day.getFullYear(), day.getMonth(), day.getDate());
  return (getDayStart(now) - getDayStart(date)) / MS_PER_DAY;
}
