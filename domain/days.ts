import {
  addDays,
  addMonths,
  format,
  isExists,
  lightFormat,
  parseISO,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';

/** A local calendar day, `YYYY-MM-DD`. Days compare and sort as text. */
export type Day = string;

export const dayOf = (time: Date | number): Day =>
  lightFormat(time, 'yyyy-MM-dd');

/** Noon, because some zones skip midnight when their clocks change. */
export const noonOf = (day: Day) => parseISO(`${day}T12:00`);

const DAY_PATTERN = /^((?:19|2\d)\d\d)-(\d\d)-(\d\d)$/;

export function isDay(text: unknown): text is Day {
  const match = typeof text === 'string' && DAY_PATTERN.exec(text);
  if (!match) return false;
  const [, year, month, dayOfMonth] = match;
  return isExists(Number(year), Number(month) - 1, Number(dayOfMonth));
}

export const shiftDay = (day: Day, by: number) =>
  dayOf(addDays(noonOf(day), by));

/** Monday to Sunday. */
export function weekOf(day: Day): Day[] {
  const monday = dayOf(startOfISOWeek(noonOf(day)));
  return Array.from({ length: 7 }, (_, index) => shiftDay(monday, index));
}

export const formatDay = (day: Day, pattern: string) =>
  format(noonOf(day), pattern);

function nearName(day: Day, today: Day): string | null {
  if (day === today) return 'Today';
  if (day === shiftDay(today, -1)) return 'Yesterday';
  return day === shiftDay(today, 1) ? 'Tomorrow' : null;
}

const dateText = (day: Day, today: Day) =>
  formatDay(day, day.startsWith(today.slice(0, 4)) ? 'd MMM' : 'd MMM yyyy');

/** "Today, 7 Jan" or "Mon, 4 Jan". */
export const dayTitle = (day: Day, today: Day) =>
  `${nearName(day, today) ?? formatDay(day, 'EEE')}, ${dateText(day, today)}`;

/** "Today" or "4 Jan". */
export const dayName = (day: Day, today: Day) =>
  nearName(day, today) ?? dateText(day, today);

export const shiftMonth = (day: Day, offsetMonths: number) =>
  dayOf(addMonths(noonOf(day), offsetMonths));

const WEEKS_IN_CALENDAR = 6;

/** The Mondays of a fixed-height calendar for the month that contains `day`. */
export function getWeekStartsOfMonth(day: Day): Day[] {
  const firstMonday = dayOf(startOfISOWeek(startOfMonth(noonOf(day))));
  return Array.from({ length: WEEKS_IN_CALENDAR }, (_, index) =>
    shiftDay(firstMonday, 7 * index),
  );
}
