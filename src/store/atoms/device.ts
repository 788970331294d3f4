import { atom } from 'jotai';
import type { Change, RecordType, Saved } from '@domain/records';
import type {
  DeviceState,
  Section,
  Shelf,
  ShelfSection,
  Shelved,
} from '@/services/device/layout';

/** What the device store holds in memory. Everything on screen derives from it. */
export const deviceStateAtom = atom<DeviceState>({});

/** Changes only when something in that section does. */
export const sectionAtom = <S extends Section>(section: S) =>
  atom(get => get(deviceStateAtom)[section]);

export function shelvedAtom<S extends ShelfSection>(section: S) {
  const partsAtom = sectionAtom(section);
  return atom(get => {
    const shelves = Object.values(get(partsAtom) ?? {}) as Shelf<Shelved<S>>[];
    return new Map(shelves.flatMap(shelf => Object.entries(shelf)));
  });
}

export const liveRecords = <T extends RecordType>(
  changes: Iterable<Change<T>>,
) =>
  [...changes].flatMap(change =>
    'data' in change
      ? [
          {
            ...change.data,
            id: change.id,
            updatedAt: change.updatedAt,
          } as Saved<T>,
        ]
      : [],
  );
