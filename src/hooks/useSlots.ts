import { isEqual } from 'es-toolkit';
import { useAtomValue, useStore } from 'jotai';
import { v4 as newId } from 'uuid';
import { hasGoal, NO_MACROS, type Macros } from '@domain/macros';
import { splitEvenly } from '@domain/shares';
import {
  addSlot,
  changeSlot,
  orderSlots,
  setSlotGoal,
  suggestedNames,
  type PlannedSlot,
} from '@domain/slots';
import { tidyText } from '@domain/text';
import {
  dailyGoalAtom,
  liveSlotsAtom,
  readOnlySlotsAtom,
} from '@/store/atoms/plan';
import { useToday } from './useDayLog';
import { usePremiumGate } from './usePremiumGate';
import { useSave } from './useSave';
import { useServices } from './useServices';

export function useSlots() {
  const slots = useAtomValue(liveSlotsAtom);
  const dailyGoal = useAtomValue(dailyGoalAtom);
  const readOnly = useAtomValue(readOnlySlotsAtom);
  const atoms = useStore();
  const { now } = useServices();
  const today = useToday();
  const save = useSave();
  const gate = usePremiumGate('slots');

  return {
    slots,
    dailyGoal,
    readOnly,
    suggestions: suggestedNames(slots),
    mayAdd: gate.mayAdd,

    async add(name: string, goal: Macros = NO_MACROS) {
      const id = newId();
      return (
        (await gate.mayAdd()) &&
        save([
          ...addSlot(id, name, atoms.get(liveSlotsAtom), now()),
          ...(hasGoal(goal) ? [setSlotGoal(id, goal, today)] : []),
        ])
      );
    },

    edit: async (slot: PlannedSlot, name: string, goal: Macros) =>
      (await gate.mayEdit(slot.id)) &&
      save([
        ...(tidyText(name) === slot.name
          ? []
          : [changeSlot(slot, { name: tidyText(name) })]),
        ...(isEqual(goal, slot.goal)
          ? []
          : [setSlotGoal(slot.id, goal, today)]),
      ]),

    reorder: (ordered: PlannedSlot[]) => save(orderSlots(ordered)),

    retire: (slot: PlannedSlot) =>
      save([changeSlot(slot, { retiredFrom: today })], {
        message: `Deleted ${slot.name}`,
        canUndo: true,
      }),

    async splitEvenly() {
      const shares = splitEvenly(dailyGoal, slots.length);
      const [aboveCap] = readOnly;
      return (
        (!aboveCap || (await gate.mayEdit(aboveCap))) &&
        save(
          slots.map((slot, index) =>
            setSlotGoal(slot.id, shares[index] ?? slot.goal, today),
          ),
          { message: 'Split your daily goal evenly', canUndo: true },
        )
      );
    },
  };
}
