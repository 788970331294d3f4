import { chunk } from 'es-toolkit';
import type { KeyValueStorage } from '../appServices';
import { PlainError } from '../errors';
import {
  keyFor,
  partFor,
  WHOLE,
  type Section,
  type Sections,
  type Shelf,
  type ShelfSection,
  type Shelved,
  type SyncState,
} from './layout';

/** SQLite before Android 12 takes at most 999 parameters in a query. */
const MAX_KEYS_PER_READ = 900;

export const unreadable = (cause: unknown) =>
  new PlainError(
    'Couldn’t read the data on this device. Nothing was changed.',
    { cause },
  );

/** Writes all of `entries` or none, and rejects with a message for the user. */
export const writeEntries = (
  storage: KeyValueStorage,
  entries: Record<string, string>,
) =>
  storage.setMany(entries).catch((cause: unknown) => {
    throw new PlainError(
      'Couldn’t save on this device. Free some space and try again.',
      { cause },
    );
  });

/** Reads afresh from storage, and writes all of its changes or none. */
export class Transaction {
  readonly values = new Map<string, unknown>();
  readonly changed = new Set<string>();
  /** Keys to remove after the commit. */
  readonly obsoleteKeys: string[] = [];

  constructor(readonly storage: KeyValueStorage) {}

  async load(keys: string[]): Promise<void> {
    const missingKeys = [...new Set(keys)].filter(key => !this.values.has(key));
    try {
      for (const batchKeys of chunk(missingKeys, MAX_KEYS_PER_READ)) {
        const stored = await this.storage.getMany(batchKeys);
        for (const key of batchKeys) {
          const text = stored[key];
          this.values.set(
            key,
            typeof text === 'string' ? JSON.parse(text) : undefined,
          );
        }
      }
    } catch (error) {
      throw unreadable(error);
    }
  }

  get<S extends Section>(
    section: S,
    part: string | number = WHOLE,
  ): Sections[S] | undefined {
    const key = keyFor(section, part);
    // What was not read must never pass for empty, and be saved over.
    if (!this.values.has(key)) throw new Error(`${section} was not loaded`);
    return this.values.get(key) as Sections[S] | undefined;
  }

  set<S extends Section>(
    section: S,
    part: string | number,
    value: Sections[S],
  ): void {
    this.values.set(keyFor(section, part), value);
    this.changed.add(keyFor(section, part));
  }

  /** The shelf in this part, to be changed in place. */
  editShelf<S extends ShelfSection | 'day'>(
    section: S,
    part: string,
  ): Sections[S] {
    const shelf = this.get(section, part) ?? ({} as Sections[S]);
    this.set(section, part, shelf);
    return shelf;
  }

  find<S extends ShelfSection>(section: S, id: string): Shelved<S> | undefined {
    return this.get(section, partFor(section, id))?.[id] as
      Shelved<S> | undefined;
  }

  /** Null takes it off its shelf. */
  shelve<S extends ShelfSection>(
    section: S,
    id: string,
    item: Shelved<S> | null,
  ): void {
    if (item === null && !this.find(section, id)) return;
    const shelf: Shelf<unknown> = this.editShelf(section, partFor(section, id));
    if (item === null) delete shelf[id];
    else shelf[id] = item;
  }

  get sync(): SyncState {
    const state = this.get('sync');
    if (!state) throw unreadable(null);
    return state;
  }

  updateSync(update: Partial<SyncState>): void {
    this.set('sync', WHOLE, { ...this.sync, ...update });
  }

  async commit(): Promise<void> {
    if (this.changed.size === 0) return;
    const texts = [...this.changed].map(
      key => [key, JSON.stringify(this.values.get(key))] as const,
    );
    await writeEntries(this.storage, Object.fromEntries(texts));
    // The commit has succeeded. A key that is not removed only wastes space.
    if (this.obsoleteKeys.length > 0)
      await this.storage.removeMany(this.obsoleteKeys).catch(() => {});
  }
}
