import { format } from 'date-fns';
import { caloriesOf, MACROS } from '@domain/macros';
import { DEFAULT_UNITS } from '@domain/records';
import { briefly } from '@domain/text';
import { unitName } from '@domain/units';
import { Segments } from '@/components/forms/Segments';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { MenuRow } from '@/components/layout/MenuRow';
import { Column } from '@/components/layout/Stacks';
import { TabPage } from '@/components/layout/TabPage';
import { Text } from '@/components/layout/Text';
import { gramsText, initialOf } from '@/components/macros/MacroLine';
import { TitleBar } from '@/components/navigation/TitleBar';
import { useLayout } from '@/hooks/useLayout';
import { usePurchasing } from '@/hooks/usePaywall';
import { useIsPremium, useProfile } from '@/hooks/useProfile';
import { useNotice } from '@/hooks/usePrompts';
import { useSlots } from '@/hooks/useSlots';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useAppNavigation } from '@/navigation/routes';

function PlanCard() {
  const navigation = useAppNavigation();
  const { plan, premiumExpiresAt } = useProfile().user;
  const { canPurchase, restore } = usePurchasing();
  const { tell } = useNotice();
  return (
    <Card flush>
      {useIsPremium() && premiumExpiresAt ? (
        <MenuRow
          icon="award"
          title={`Premium, ${plan}`}
          subtitle={`Until ${format(premiumExpiresAt, 'd MMM yyyy')}`}
        />
      ) : (
        <MenuRow
          leads
          icon="award"
          title="Upgrade to Premium"
          subtitle="You are on the free plan"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {canPurchase && (
        <MenuRow
          icon="rotate-ccw"
          title="Restore purchase"
          onPress={async () => tell((await restore()) ?? 'Premium is restored')}
        />
      )}
    </Card>
  );
}

function SyncRow() {
  const navigation = useAppNavigation();
  const { icon, summary } = useSyncStatus();
  return (
    <MenuRow
      leads
      icon={icon}
      title="Sync"
      subtitle={summary}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

export function ProfileHomeScreen() {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const profile = useProfile();
  const { slots, dailyGoal } = useSlots();
  const goal = [
    ...MACROS.map(
      macro => `${initialOf(macro)} ${gramsText(dailyGoal[macro])}`,
    ),
    `${caloriesOf(dailyGoal)} kcal`,
  ];

  return (
    <TabPage header={<TitleBar title="Profile" large={isWide} />}>
      <Columns gap="ms" least={300}>
        <Column gap="ms">
          <Card flush tinted>
            <MenuRow
              icon="user"
              title={profile.user.email}
              subtitle={`Member since ${format(profile.user.createdAt, 'MMMM yyyy')}`}
            />
          </Card>
          <Card flush>
            <MenuRow
              leads
              icon="target"
              title="Daily goals"
              subtitle={goal.join(' · ')}
              onPress={() => navigation.navigate('DailyGoals')}
            />
            <MenuRow
              leads
              icon="layers"
              title="Daily meals"
              subtitle={
                slots.length > 0
                  ? briefly(slots.map(slot => slot.name).join(', '))
                  : 'Share your day out between meals'
              }
              onPress={() => navigation.navigate('DailyMeals')}
            />
          </Card>
          <Card>
            <Text variant="item">Unit for new foods</Text>
            <Segments
              label="Unit for new foods"
              value={profile.defaultUnit}
              options={DEFAULT_UNITS.map(value => ({
                value,
                label: unitName(value),
              }))}
              onChange={profile.setDefaultUnit}
            />
          </Card>
          <PlanCard />
        </Column>
        <Column gap="ms">
          <Card flush>
            <SyncRow />
            <MenuRow
              icon="file-text"
              title="Export my log"
              subtitle="CSV for a spreadsheet, a row per food"
              onPress={() => profile.exportAs('csv')}
            />
            <MenuRow
              icon="download"
              title="Export everything"
              subtitle="JSON with goals, foods, meals and the log"
              onPress={() => profile.exportAs('json')}
            />
            <MenuRow
              leads
              icon="database"
              title="Food data"
              subtitle="Sources and licences"
              onPress={() => navigation.navigate('FoodSources')}
            />
          </Card>
          <Card flush>
            <MenuRow
              icon="log-out"
              title="Sign out"
              onPress={profile.signOut}
            />
            <MenuRow
              danger
              icon="trash-2"
              title="Delete account"
              onPress={profile.deleteAccount}
            />
          </Card>
        </Column>
      </Columns>
    </TabPage>
  );
}
