import { useDeferredValue, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { shiftDay, type Day } from '@domain/days';
import { likelySlotId } from '@domain/slots';
import { SyncLine } from '@/components/feedback/SyncLine';
import { ActionButton } from '@/components/forms/ActionButton';
import { SCROLL_PROPS } from '@/components/layout/Body';
import { Columns } from '@/components/layout/Columns';
import { Column, Row } from '@/components/layout/Stacks';
import { TabPage } from '@/components/layout/TabPage';
import { TwoPanes } from '@/components/layout/TwoPanes';
import { DayEntries } from '@/components/today/DayEntries';
import { DayStrip } from '@/components/today/DayStrip';
import { DaySummary } from '@/components/today/DaySummary';
import { DaySwitcher } from '@/components/today/DaySwitcher';
import { useDayLog, usePlace, useToday } from '@/hooks/useDayLog';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useServices';
import {
  placeParams,
  useAppNavigation,
  type TabRoute,
} from '@/navigation/routes';
import { space } from '@/theme';

export function TodayScreen({ route }: { route: TabRoute<'Today'> }) {
  const navigation = useAppNavigation();
  const { isWide, isDesktop } = useLayout();
  const { now } = useServices();
  const today = useToday();
  const { day } = usePlace(route.params);
  const log = useDayLog(day);
  // After a write, the totals paint first and the cards follow.
  const deferredLog = useDeferredValue(log);
  const cardsLog = deferredLog?.day === day ? deferredLog : log;

  // Taps can come faster than the screen redraws, and each must count.
  const latestDay = useRef(day);
  latestDay.current = day;
  function showDay(next: Day) {
    latestDay.current = next;
    navigation.setParams({ day: next === today ? undefined : next });
  }

  const getDefaultDestination = () =>
    placeParams({ day, slotId: log && likelySlotId(log, now()) });
  const switcher = (
    <DaySwitcher
      day={day}
      onSelect={showDay}
      onShift={days => showDay(shiftDay(latestDay.current, days))}
    />
  );
  const actions = (
    <Columns least={140}>
      <ActionButton
        icon="plus"
        label="Add food"
        onPress={() =>
          navigation.navigate('FoodSearch', getDefaultDestination())
        }
      />
      <ActionButton
        kind="outline"
        label="Add saved meal"
        onPress={() =>
          navigation.navigate('AddSavedMeal', getDefaultDestination())
        }
      />
    </Columns>
  );
  const overview = (
    <>
      <DayStrip week={day} chosen={[day]} onPress={showDay} />
      {!isDesktop && <SyncLine onlyIfNotable />}
      {log && <DaySummary tally={log} />}
    </>
  );
  const entries = cardsLog && <DayEntries log={cardsLog} />;

  if (!isWide) {
    return (
      <TabPage header={switcher} footer={actions}>
        {overview}
        {entries}
      </TabPage>
    );
  }
  const sideWidth = isDesktop ? 380 : 310;
  return (
    <TabPage
      isList
      header={
        <Row style={styles.header}>
          {switcher}
          <Column style={{ width: sideWidth }}>{actions}</Column>
        </Row>
      }>
      <TwoPanes side={overview} sideWidth={sideWidth}>
        <ScrollView {...SCROLL_PROPS}>{entries}</ScrollView>
      </TwoPanes>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
