import { useStore } from 'jotai';
import { useCallback, useEffect, useState } from 'react';
import type { ProductId, Purchase } from '@domain/api';
import type { Billing } from '@/services/billing';
import { messageOf } from '@/services/errors';
import { isRefusedPurchase } from '@/services/purchases';
import { premiumAtom } from '@/store/atoms/account';
import { blockedActionAtom } from '@/store/atoms/prompts';
import { useGoBack } from './useGoBack';
import { useLoaded } from './useLoaded';
import { useIsPremium } from './useProfile';
import { useAccount, useServices } from './useServices';

const STORE_FAILED = 'The store couldn’t complete that, try again.';
const NOT_CONFIRMED =
  'Your purchase went through. Premium starts as soon as Gramsmith can be reached.';
const NOTHING_ACTIVE = 'The store has no active purchase to restore.';

export function usePurchasing() {
  const { billing } = useServices();
  const { purchases } = useAccount();
  const atoms = useStore();
  const [problem, setProblem] = useState<string | null>(null);
  const [isBusy, setBusy] = useState(false);

  /** Resolves with what went wrong, or null. */
  async function record(
    purchase: Purchase | 'cancelled' | null,
  ): Promise<string | null> {
    if (purchase === 'cancelled') return null;
    try {
      if (purchase) await purchases.record(purchase);
      return purchase && atoms.get(premiumAtom) ? null : NOTHING_ACTIVE;
    } catch (error) {
      return isRefusedPurchase(error) ? messageOf(error) : NOT_CONFIRMED;
    }
  }

  async function run(
    askStore: (store: Billing) => Promise<Purchase | 'cancelled' | null>,
  ) {
    if (!billing || isBusy) return null;
    setProblem(null);
    setBusy(true);
    const outcome = await askStore(billing).then(record, () => STORE_FAILED);
    setProblem(outcome);
    setBusy(false);
    return outcome;
  }

  return {
    canPurchase: billing !== null,
    problem,
    isBusy,
    buy: (productId: ProductId) => run(store => store.purchase(productId)),
    restore: () => run(store => store.restore()),
  };
}

export function useStorePlans() {
  const { billing } = useServices();
  return useLoaded(
    useCallback(async () => billing?.getPlans() ?? [], [billing]),
  );
}

/** Leaves the Paywall once the account is premium, and tells the blocked action how it ended. */
export function useReturnWhenPremium() {
  const goBack = useGoBack();
  const atoms = useStore();
  const premium = useIsPremium();

  useEffect(() => {
    if (premium) goBack();
  }, [goBack, premium]);

  useEffect(
    () => () => {
      atoms.get(blockedActionAtom)?.release(atoms.get(premiumAtom));
      atoms.set(blockedActionAtom, null);
    },
    [atoms],
  );
}
