import { memoize } from 'es-toolkit';
import { atom } from 'jotai';
import { layOutDay } from '@domain/dayLog';
import type { Day } from '@domain/days';
import { deviceStateAtom, liveRecords } from './device';
import { dayPlanAtom } from './plan';

/** Null until the day has been read from the device store. */
export const dayLogAtom = memoize((day: Day) => {
  const shelfAtom = atom(get => get(deviceStateAtom).day?.[day]);
  return atom(get => {
    const shelf = get(shelfAtom);
    return shelf
      ? layOutDay(
          day,
          liveRecords<'logEntry'>(Object.values(shelf)),
          get(dayPlanAtom),
        )
      : null;
  });
});
