import { instantOf, type Instant } from './records';

/** The server refuses a stamp further ahead than this. */
export const CLOCK_SLACK_MS = 5 * 60_000;
export const CLOCK_AHEAD = 'clock_ahead';

/**
 * Whether a device's version replaces the server's. The server's takes a tie,
 * so a write sent twice changes nothing and every device sees one winner.
 */
export const beatsServer = (
  onDevice: Instant | undefined,
  onServer: Instant | undefined,
) => (onDevice ?? '') > (onServer ?? '');

export const isAhead = (stamp: Instant, serverNow: number) =>
  Date.parse(stamp) > serverNow + CLOCK_SLACK_MS;

/** An edit is always later than the version it edits, whatever the clock says. */
export const stampAfter = (edited: Instant | null | undefined, now: number) =>
  instantOf(edited ? Math.max(now, Date.parse(edited) + 1) : now);
