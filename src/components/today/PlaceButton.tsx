import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { slotIn, type Destination } from '@domain/dayLog';
import { dayName } from '@domain/days';
import { ActionButton } from '@/components/forms/ActionButton';
import { ChoiceRow } from '@/components/forms/ChoiceRow';
import { fieldBox } from '@/components/forms/FieldShell';
import { memoizeControl } from '@/components/forms/memoizeControl';
import { Touchable } from '@/components/forms/Touchable';
import { Icon } from '@/components/layout/Icon';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { Sheet } from '@/components/modals/Sheet';
import { useDayLog, useToday } from '@/hooks/useDayLog';
import { useLastKnown } from '@/hooks/useLastKnown';
import { space } from '@/theme';
import { WeekPicker } from './WeekPicker';

/** Shows where an entry goes, and changes its day and slot. */
function PlaceButtonView({
  place,
  onChange,
}: {
  place: Destination;
  onChange(place: Destination): void;
}) {
  const [isOpen, setOpen] = useState(false);
  const today = useToday();
  const log = useLastKnown(useDayLog(place.day));
  if (!log) return null;
  const chosen = slotIn(log, place.slotId);
  const close = () => setOpen(false);

  return (
    <>
      <Touchable
        accessibilityHint="Changes the day and meal"
        onPress={() => setOpen(true)}
        style={[fieldBox, styles.button]}>
        <Row gap="xs" fills wraps>
          <Text numberOfLines={1}>{chosen.name} ·</Text>
          <Text>{dayName(place.day, today)}</Text>
        </Row>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && (
        <Sheet
          title="Day and meal"
          onClose={close}
          footer={<ActionButton label="Done" onPress={close} />}>
          <WeekPicker
            initialDay={place.day}
            chosen={[place.day]}
            onPress={day => onChange({ ...place, day })}
          />
          <Column role="radiogroup" aria-label="Meal" gap="none">
            {log.slots.map(slot => (
              <ChoiceRow
                key={slot.slotId}
                role="radio"
                isChosen={slot === chosen}
                onPress={() => onChange({ ...place, slotId: slot.slotId })}>
                <Text fills>{slot.name}</Text>
              </ChoiceRow>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

export const PlaceButton = memoizeControl(PlaceButtonView, 'onChange');

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
