import { useStore } from 'jotai';
import { hasRoom, type Cap } from '@domain/caps';
import { useAppNavigation } from '@/navigation/routes';
import { premiumAtom } from '@/store/atoms/account';
import { mealsAtom, readOnlyMealsAtom } from '@/store/atoms/meals';
import { liveSlotsAtom, readOnlySlotsAtom } from '@/store/atoms/plan';
import { blockedActionAtom } from '@/store/atoms/prompts';

/** Each check resolves true at once, or after the Paywall ends in a purchase. */
export function usePremiumGate(cap: Cap) {
  const atoms = useStore();
  const navigation = useAppNavigation();

  const passOrPay = async (isAllowed: boolean) =>
    isAllowed ||
    new Promise<boolean>(release => {
      atoms.set(blockedActionAtom, { release });
      navigation.navigate('Paywall', { limit: cap });
    });

  return {
    mayAdd() {
      const live =
        cap === 'meals' ? atoms.get(mealsAtom) : atoms.get(liveSlotsAtom);
      return passOrPay(hasRoom(cap, live.length, atoms.get(premiumAtom)));
    },
    mayEdit: (id: string) =>
      passOrPay(
        !atoms
          .get(cap === 'meals' ? readOnlyMealsAtom : readOnlySlotsAtom)
          .has(id),
      ),
  };
}
