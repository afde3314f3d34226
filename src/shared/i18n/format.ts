import { formatIndiaTime, getDayStartTime, shiftDay, type Day, type Period } from '@tipahiya/domain/periods';
import type { Refusal } from '@tipahiya/domain/refusal';
import type { Turn } from '@tipahiya/domain/route';
import { SECOND_MS } from '@tipahiya/domain/time';
import type { Catalogue } from './catalogues';

export function formatDistance(meters: number, units: Catalogue['voice']['units']): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000 ? `${roundedMeters} ${units.meters}` : formatKilometres(meters / 1000, units);
}

export function formatKilometres(kilometres: number, units: Catalogue['voice']['units']): string {
  // Rounded from whole metres, as the fare is: `toFixed` alone shows 1.45 km as 1.4 beside a fare for 1.5.
  return `${(Math.round(Math.round(kilometres * 1000) / 100) / 10).toFixed(1)} ${units.kilometres}`;
}

export function formatMinutes(seconds: number, text: Catalogue): string {
  return `${Math.max(1, Math.round(seconds / 60))} ${text.units.minutes}`;
}

/** Formats as m:ss, rounding up so that 0:00 shows only when the time is over. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatClockTime(time: number, { dates }: Catalogue): string {
  return dates.clockTime(formatIndiaTime(time, 'h:mm'), Number(formatIndiaTime(time, 'H')));
}

export function formatCalendarDay(day: Day, pattern: string, { dates }: Catalogue): string {
  return formatIndiaTime(getDayStartTime(day), pattern, dates.locale);
}

export function describeDay(day: Day, today: Day, text: Catalogue): string {
  if (day === today) return text.dates.today;
  if (day === shiftDay(today, -1)) return text.dates.yesterday;
  return formatCalendarDay(day, 'EEE, d MMM yyyy', text);
}

export function describePeriod({ kind, firstDay, lastDay }: Period, today: Day, text: Catalogue): string {
  if (kind === 'day') return describeDay(firstDay, today, text);
  if (kind === 'month') return formatCalendarDay(firstDay, 'MMMM yyyy', text);
  return `${formatCalendarDay(firstDay, 'd MMM', text)} – ${formatCalendarDay(lastDay, 'd MMM', text)}`;
}

export function describeTurn({ maneuver, exitNumber }: Turn, { guidance }: Catalogue): string {
  return exitNumber === null ? guidance.maneuvers[maneuver] : guidance.roundaboutExit(exitNumber);
}

export function describeRating(rating: number | null, text: Catalogue): string {
  return rating === null ? text.common.unrated : rating.toFixed(1);
}

/** Returns what went wrong as `title`, and what to do about it as `body`. */
export function describeRefusal(
  { reason, details }: Refusal,
  text: Catalogue,
): { title: string; body: string } {
  const [title, advice] = text.refusals[reason];
  const { triesLeft, retryAfterSeconds } = details;
  if (triesLeft !== undefined) return { title, body: text.refusalDetails.triesLeft(triesLeft) };
  if (retryAfterSeconds === undefined) return { title, body: advice };
  return { title, body: text.refusalDetails.retryIn(formatCountdown(retryAfterSeconds * SECOND_MS)) };
}
