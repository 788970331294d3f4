import { atom } from 'jotai';
import { dayOf } from '@domain/days';

/** Moves each minute, and on a return to the foreground. */
export const clockAtom = atom(0);

export const todayAtom = atom(get => dayOf(get(clockAtom)));
