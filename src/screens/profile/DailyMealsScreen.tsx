import { Blank } from '@/components/feedback/Blank';
import { ActionButton } from '@/components/forms/ActionButton';
import { FromTodayHint } from '@/components/goals/FromTodayHint';
import { ReorderList } from '@/components/layout/ReorderList';
import { Screen } from '@/components/layout/Screen';
import { CapCount } from '@/components/profile/CapNotes';
import { DayShares } from '@/components/slots/DayShares';
import { SlotRow } from '@/components/slots/SlotRow';
import { SlotSuggestions } from '@/components/slots/SlotSuggestions';
import { useSlots } from '@/hooks/useSlots';
import type { ScreenProps } from '@/navigation/routes';

export function DailyMealsScreen({ navigation }: ScreenProps<'DailyMeals'>) {
  const { slots, readOnly, reorder, mayAdd } = useSlots();
  return (
    <Screen
      tall
      isList
      title="Daily meals"
      footer={
        <>
          <CapCount cap="slots" count={slots.length} />
          <ActionButton
            icon="plus"
            label="Add a daily meal"
            onPress={async () =>
              (await mayAdd()) && navigation.navigate('SlotEditor')
            }
          />
        </>
      }>
      <ReorderList
        items={slots}
        onReorder={reorder}
        header={<DayShares />}
        emptyState={
          <Blank
            title="No daily meals yet"
            message="Start with one of these, or add your own."
          />
        }
        renderItem={(slot, handle) => (
          <SlotRow
            slot={slot}
            handle={handle}
            isReadOnly={readOnly.has(slot.id)}
          />
        )}
        footer={
          <>
            <SlotSuggestions />
            <FromTodayHint />
          </>
        }
      />
    </Screen>
  );
}
