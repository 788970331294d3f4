import type { Day } from '@domain/days';
import { useAppNavigation } from '@/navigation/routes';
import { useToday } from './useDayLog';

/** Closes whatever is open and shows a day on Today. */
export function useShowDay() {
  const navigation = useAppNavigation();
  const today = useToday();
  return (day: Day) =>
    navigation.popTo('Tabs', {
      screen: 'Today',
      params: { day: day === today ? undefined : day },
    });
}
