import { range } from 'es-toolkit';
import type { Purchase, User } from '@domain/api';
import type { Day } from '@domain/days';
import type { MealDraft } from '@domain/meals/draft';
import type { FoodUse } from '@domain/recents';
import type {
  Change,
  Food,
  Instant,
  RecordKey,
  RecordType,
  Version,
} from '@domain/records';

// What an account's storage holds. A key is `<section>:<part>`, its value JSON.
// A change here needs a migration in format.ts.

/** Things by id, stored as one value. */
export type Shelf<T> = Record<string, T>;

export interface SyncState {
  user: User;
  cursor: string | null;
  /** How much of the account has come down, from 0 to 1. */
  progress: number;
  /** Whether this device has ever read to the end. */
  hasCaughtUp: boolean;
  /** The server's clock minus this device's, in milliseconds. */
  clockOffset: number;
  /** The queue is the parts from `queueStart` up to, not including, `queueEnd`. */
  queueStart: number;
  queueEnd: number;
}

/** Names a record to upload. What is sent is its version at that time. */
export interface QueuedWrite extends RecordKey {
  /** The stamp that the write replaced, and the offset that it was stamped with. */
  replaced: Instant | null;
  clockOffset: number;
}

export interface RejectedWrite {
  change: Change;
  reason: string;
}

/** Finds an entry from its id alone. A null day marks a deleted one. */
export interface EntryPlace {
  day: Day | null;
  updatedAt: Instant;
}

export type ShelvedType = Exclude<RecordType, 'logEntry'>;

export type Sections = { [T in ShelvedType]: Shelf<Change<T>> } & {
  format: number;
  sync: SyncState;
  queue: QueuedWrite;
  rejected: Shelf<RejectedWrite>;
  day: Shelf<Version<'logEntry'>>;
  entry: EntryPlace;
  foodUse: Shelf<FoodUse>;
  mealUse: Shelf<Instant>;
  openedFood: Shelf<Food>;
  draft: Shelf<MealDraft>;
  /** By transaction. `answered` once the server has taken or refused it. */
  purchase: Shelf<{ purchase: Purchase; answered: boolean }>;
};

export type Section = keyof Sections;

/** The parts that are in memory, by section. */
export type DeviceState = { [S in Section]?: Record<string, Sections[S]> };

/** The part of a section that has only one. */
export const WHOLE = '0';

/** Sections read at start, and how many parts keep each value small. */
const PARTS = {
  sync: 1,
  rejected: 1,
  settings: 1,
  dailyGoal: 1,
  recurringMeal: 1,
  slotGoal: 4,
  food: 32,
  meal: 32,
  foodUse: 32,
  openedFood: 16,
  mealUse: 1,
  draft: 4,
  purchase: 1,
} satisfies Partial<Record<Section, number>>;

export type ShelfSection = Exclude<keyof typeof PARTS, 'sync'>;
export type Shelved<S extends ShelfSection> = Sections[S][string];

export function partFor(section: ShelfSection, id: string): string {
  let hash = 0;
  for (const character of id)
    hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return String(hash % PARTS[section]);
}

export const keyFor = (section: Section, part: string | number = WHOLE) =>
  `${section}:${part}`;

export const shelfKey = (section: ShelfSection, id: string) =>
  keyFor(section, partFor(section, id));

export const splitKey = (key: string) => key.split(':') as [Section, string];

/** Entries are not among these, so start-up costs the same with any history. */
export const START_KEYS = Object.entries(PARTS).flatMap(([section, count]) =>
  range(count).map(part => keyFor(section as Section, part)),
);

export const waitingIn = ({ queueStart, queueEnd }: SyncState) =>
  queueEnd - queueStart;
