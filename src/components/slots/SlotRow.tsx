import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { caloriesOf, hasGoal } from '@domain/macros';
import type { PlannedSlot } from '@domain/slots';
import { Touchable } from '@/components/forms/Touchable';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/layout/Icon';
import { Column } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { MacroLine } from '@/components/macros/MacroLine';
import { ReadOnlyHint } from '@/components/profile/CapNotes';
import { useAppNavigation } from '@/navigation/routes';
import { space } from '@/theme';

export function SlotRow({
  slot,
  handle,
  isReadOnly,
}: {
  slot: PlannedSlot;
  handle: ReactNode;
  isReadOnly: boolean;
}) {
  const navigation = useAppNavigation();
  return (
    <Card flush style={styles.card}>
      {handle}
      <Touchable
        onPress={() => navigation.navigate('SlotEditor', { slotId: slot.id })}
        style={styles.row}>
        <Column gap="none" fills>
          <Text variant="strong">{slot.name}</Text>
          {hasGoal(slot.goal) ? (
            <MacroLine
              macros={slot.goal}
              after={`${caloriesOf(slot.goal)}\u00a0kcal`}
            />
          ) : (
            <Text variant="small" tone="quiet">
              No goal yet
            </Text>
          )}
          {isReadOnly && <ReadOnlyHint />}
        </Column>
        <Icon name="chevron-right" tone="quiet" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingLeft: space.xs },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.ms,
    paddingLeft: space.xs,
  },
});
