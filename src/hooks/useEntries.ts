import { uniq } from 'es-toolkit';
import { useStore } from 'jotai';
import pluralize from 'pluralize';
import { v4 as newId } from 'uuid';
import { slotIn, type Destination, type SlotLog } from '@domain/dayLog';
import type { Day } from '@domain/days';
import {
  addEntries,
  copyEntries,
  deleteEntries,
  describeHelping,
  entryOf,
  reviseEntry,
  type Helping,
  type NewEntry,
} from '@domain/entries';
import type { Entry } from '@domain/records';
import { briefly } from '@domain/text';
import { ownFoodsAtom } from '@/store/atoms/foods';
import { dayLogAtom } from '@/store/atoms/log';
import { liveSlotsAtom } from '@/store/atoms/plan';
import { useNotice, useQuestion } from './usePrompts';
import { useSave } from './useSave';
import { useAccount, useServices } from './useServices';

export function useEntries() {
  const { now } = useServices();
  const { store } = useAccount();
  const atoms = useStore();
  const save = useSave();
  const ask = useQuestion();
  const { tellFailure } = useNotice();

  const add = (entries: NewEntry[], message: string, replaced: Entry[] = []) =>
    save([...deleteEntries(replaced), ...addEntries(entries, now(), newId)], {
      message,
      canUndo: true,
    });

  async function filledSlots(entries: NewEntry[]): Promise<SlotLog[]> {
    await store.loadDays(uniq(entries.map(entry => entry.date)));
    const slots = entries.flatMap(({ date, slotId }) => {
      const log = atoms.get(dayLogAtom(date));
      return log ? slotIn(log, slotId) : [];
    });
    return uniq(slots).filter(slot => slot.entries.length > 0);
  }

  /** Adds entries, first asking Replace or Add where a slot is filled already. */
  async function place(entries: NewEntry[], message: string): Promise<boolean> {
    const filled = await filledSlots(entries).catch(tellFailure);
    if (!filled) return false;
    if (filled.length === 0) return add(entries, message);
    const held = filled.flatMap(slot => slot.entries);
    const days = uniq(held.map(entry => entry.date)).length;
    const answer = await ask({
      title: 'Replace or add?',
      message: `Food is logged already in ${uniq(filled.map(slot => slot.name)).join(', ')} on ${pluralize('day', days, true)}.`,
      answers: [
        { value: 'add', label: 'Add' },
        { value: 'replace', label: 'Replace' },
      ],
    });
    return (
      answer !== null && add(entries, message, answer === 'replace' ? held : [])
    );
  }

  return {
    add,
    place,

    log: (helping: Helping, to: Destination) =>
      add([entryOf(helping, to)], `Logged ${describeHelping(helping)}`),

    revise: (entry: Entry, helping: Helping, to: Destination) =>
      save([reviseEntry(entry, helping, to)], {
        message: `Updated ${briefly(entry.food.name)}`,
        canUndo: true,
      }),

    remove: (entry: Entry) =>
      save(deleteEntries([entry]), {
        message: `Deleted ${briefly(entry.food.name)}`,
        canUndo: true,
      }),

    clear: (slot: SlotLog) =>
      save(deleteEntries(slot.entries), {
        message: `Cleared ${slot.name}`,
        canUndo: true,
      }),

    copy(slots: SlotLog[], days: Day[], message: string) {
      const live = atoms.get(liveSlotsAtom);
      const copies = days.flatMap(day =>
        slots.flatMap(slot => {
          const slotId = live.find(({ id }) => id === slot.slotId)?.id ?? null;
          return copyEntries(
            slot.entries,
            { day, slotId },
            atoms.get(ownFoodsAtom),
          );
        }),
      );
      return place(copies, message);
    },
  };
}
