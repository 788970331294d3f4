import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { SlotLog } from '@domain/dayLog';
import type { Day } from '@domain/days';
import { caloriesOf, hasGoal, MACROS } from '@domain/macros';
import { ActionButton } from '@/components/forms/ActionButton';
import { IconButton } from '@/components/forms/IconButton';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { MacroBars } from '@/components/macros/MacroBars';
import { MenuButton } from '@/components/modals/MenuSheet';
import { useEntries } from '@/hooks/useEntries';
import { placeParams, useAppNavigation } from '@/navigation/routes';
import { colors, space } from '@/theme';
import { EntryRow } from './EntryRow';

interface Props {
  day: Day;
  slot: SlotLog;
  dayBefore: SlotLog | undefined;
}

function SlotCardView({ day, slot, dayBefore }: Props) {
  const navigation = useAppNavigation();
  const { clear, copy } = useEntries();
  const { slotId, name, entries, target } = slot;
  const place = placeParams({ day, slotId });
  const isFilled = entries.length > 0;
  // Calories have a target only when all three macros do.
  const kcalTarget = MACROS.every(macro => target[macro] !== null)
    ? ` / ${caloriesOf(target)}`
    : '';
  const addSavedMeal = () => navigation.navigate('AddSavedMeal', place);

  return (
    <Card flush role="region" aria-label={name}>
      <Column gap="xs" style={styles.head}>
        <Row gap="none" style={styles.titleRow}>
          <Row fills wraps>
            <Heading>{name}</Heading>
            <Text variant="small" tone="quiet">
              {caloriesOf(slot.actual)}
              {kcalTarget} kcal
            </Text>
          </Row>
          <MenuButton
            title={name}
            items={[
              {
                icon: 'book-open',
                title: 'Add saved meal',
                onPress: addSavedMeal,
              },
              isFilled && {
                icon: 'copy',
                title: 'Copy to other days',
                onPress: () => navigation.navigate('CopyEntries', place),
              },
              slotId !== null && {
                icon: 'target',
                title: 'Edit name and goal',
                onPress: () => navigation.navigate('SlotEditor', { slotId }),
              },
              isFilled && {
                icon: 'trash-2',
                title: 'Clear',
                danger: true,
                onPress: () => clear(slot),
              },
            ]}
          />
          <IconButton
            tinted
            icon="plus"
            label={`Add food to ${name}`}
            onPress={() => navigation.navigate('FoodSearch', place)}
          />
        </Row>
        {(isFilled || hasGoal(target)) && <MacroBars tally={slot} />}
      </Column>

      {/* Keyed by index: a swipeable row is expensive to mount, so switching days reuses it. */}
      {entries.map((entry, index) => (
        <EntryRow key={index} entry={entry} />
      ))}

      <Row gap="lg" wraps style={styles.links}>
        {isFilled ? (
          <ActionButton
            kind="link"
            icon="bookmark"
            label="Save this meal to My Meals"
            onPress={() => navigation.navigate('SaveMeal', place)}
          />
        ) : (
          <ActionButton
            kind="link"
            icon="book-open"
            label="Add saved meal"
            aria-label={`Add saved meal to ${name}`}
            onPress={addSavedMeal}
          />
        )}
        {!isFilled && dayBefore && dayBefore.entries.length > 0 && (
          <ActionButton
            kind="link"
            icon="repeat"
            label="Same as yesterday"
            onPress={() =>
              copy([dayBefore], [day], `Logged ${name} as the day before`)
            }
          />
        )}
      </Row>
    </Card>
  );
}

export const SlotCard = memo(SlotCardView, isEqual);

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.md, paddingVertical: space.sm },
  titleRow: { marginRight: -space.xs },
  links: {
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
