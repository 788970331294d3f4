import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import type { Destination } from '@domain/dayLog';
import { isDay, shiftDay, weekOf, type Day } from '@domain/days';
import type { PlaceParams } from '@/navigation/routes';
import { todayAtom } from '@/store/atoms/clock';
import { dayLogAtom } from '@/store/atoms/log';
import { useNotice } from './usePrompts';
import { useAccount } from './useServices';

export const useToday = () => useAtomValue(todayAtom);

/** Null for the moment that it takes to read the day from the device. */
export function useDayLog(day: Day) {
  const { store } = useAccount();
  const { tellFailure } = useNotice();
  useEffect(() => {
    // The days one tap away come too, so that switching to them shows no gap.
    store
      .loadDays([...weekOf(day), shiftDay(day, -1), shiftDay(day, 1)])
      .catch(tellFailure);
  }, [day, store, tellFailure]);
  return useAtomValue(dayLogAtom(day));
}

/** The day and slot in a screen's address. Anything else there means today, and Other. */
export function usePlace(params: PlaceParams | undefined): Destination {
  const today = useToday();
  return {
    day: isDay(params?.day) ? params.day : today,
    slotId: params?.slotId ?? null,
  };
}
