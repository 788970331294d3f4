import type { User } from './api';
import { shiftDay, type Day } from './days';
import { byCreation, type Instant } from './records';

/** Live records that a free account may edit. */
export const FREE_CAPS = { meals: 5, slots: 3 } as const;
export type Cap = keyof typeof FREE_CAPS;

export const FREE_HISTORY_DAYS = 30;

/** A free account's entries before this day don't reach its other devices. */
export const firstFreeDay = (today: Day) => shiftDay(today, -FREE_HISTORY_DAYS);

/** The server says who is premium; a device only lets that run out. */
export const isPremium = (user: User, now: number) =>
  user.premium &&
  (user.premiumExpiresAt === null || Date.parse(user.premiumExpiresAt) > now);

export const hasRoom = (cap: Cap, liveCount: number, premium: boolean) =>
  premium || liveCount < FREE_CAPS[cap];

/** Above a cap the oldest stay editable. Nothing is ever deleted for it. */
export function readOnlyIds(
  cap: Cap,
  live: readonly { id: string; createdAt: Instant }[],
  premium: boolean,
): Set<string> {
  const above = premium ? [] : [...live].sort(byCreation).slice(FREE_CAPS[cap]);
  return new Set(above.map(record => record.id));
}
