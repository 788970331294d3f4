import { dayOf } from '@domain/days';
import { ActionButton } from '@/components/forms/ActionButton';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { useToday } from '@/hooks/useDayLog';
import { useSlots } from '@/hooks/useSlots';
import { useAppNavigation } from '@/navigation/routes';
import { SlotSuggestions } from './SlotSuggestions';

/** On Today until the end of the day on which the first daily meal was made. */
export function SlotInvitation() {
  const navigation = useAppNavigation();
  const today = useToday();
  const { slots, suggestions } = useSlots();
  if (
    suggestions.length === 0 ||
    slots.some(slot => dayOf(Date.parse(slot.createdAt)) < today)
  )
    return null;
  return (
    <Card>
      <Column gap="none">
        <Heading>Plan your daily meals</Heading>
        <Text variant="small" tone="quiet">
          Each gets its own card here, and can have its own goals.
        </Text>
      </Column>
      <SlotSuggestions />
      <Row>
        <ActionButton
          kind="link"
          icon="sliders"
          label="Set up names and goals"
          onPress={() => navigation.navigate('DailyMeals')}
        />
      </Row>
    </Card>
  );
}
