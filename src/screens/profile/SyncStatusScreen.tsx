import { keyOf, type Change, type RecordType } from '@domain/records';
import { Blank } from '@/components/feedback/Blank';
import { ActionButton } from '@/components/forms/ActionButton';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { Heading } from '@/components/layout/Heading';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/layout/Text';
import { useSyncStatus } from '@/hooks/useSyncStatus';

const KINDS: Record<RecordType, string> = {
  settings: 'Settings',
  dailyGoal: 'Daily goal',
  recurringMeal: 'Daily meal',
  slotGoal: 'A daily meal’s goal',
  food: 'Food',
  meal: 'Saved meal',
  logEntry: 'Entry',
};

function describe(change: Change): string {
  const kind = KINDS[change.type];
  if ('deleted' in change) return `${kind}, deleted`;
  if (change.type === 'logEntry')
    return `${kind}: ${change.data.food.name}, ${change.data.date}`;
  return 'name' in change.data ? `${kind}: ${change.data.name}` : kind;
}

export function SyncStatusScreen() {
  const { icon, summary, problem, rejected, retryNow, settle } =
    useSyncStatus();
  return (
    <Screen
      title="Sync"
      footer={
        <ActionButton
          kind="outline"
          icon="refresh-cw"
          label="Sync now"
          onPress={retryNow}
        />
      }>
      <Blank
        icon={icon}
        title={summary}
        message={`${problem ?? ''} Every change is kept on this device first, and reaches your others when it can.`.trim()}
      />
      {rejected.map(({ change, reason }) => (
        <Card key={keyOf(change)} role="group" aria-label={describe(change)}>
          <Heading>{describe(change)}</Heading>
          <Text variant="small" tone="quiet">
            This is on this device only. The reason given: {reason}
          </Text>
          <Columns least={100}>
            <ActionButton
              kind="outline"
              danger
              label="Discard"
              onPress={() => settle(change, 'discard')}
            />
            <ActionButton
              label="Retry"
              onPress={() => settle(change, 'retry')}
            />
          </Columns>
        </Card>
      ))}
    </Screen>
  );
}
