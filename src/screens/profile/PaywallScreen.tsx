import { useState } from 'react';
import { PRODUCT_IDS, type ProductId } from '@domain/api';
import { FREE_CAPS, FREE_HISTORY_DAYS } from '@domain/caps';
import { Banner } from '@/components/feedback/Banner';
import { ActionButton } from '@/components/forms/ActionButton';
import { ChoiceRow } from '@/components/forms/ChoiceRow';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { MenuRow } from '@/components/layout/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/layout/Text';
import { useGoBack } from '@/hooks/useGoBack';
import {
  usePurchasing,
  useReturnWhenPremium,
  useStorePlans,
} from '@/hooks/usePaywall';
import type { ScreenProps } from '@/navigation/routes';

const LIMITS_HIT = new Map([
  ['meals', `The free plan has ${FREE_CAPS.meals} saved meals`],
  ['slots', `The free plan has ${FREE_CAPS.slots} daily meals`],
  ['history', `The free plan syncs ${FREE_HISTORY_DAYS} days of history`],
]);

const PLANS: Record<ProductId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'a month' },
  yearly: { name: 'Yearly', period: 'a year' },
};

export function PaywallScreen({ route }: ScreenProps<'Paywall'>) {
  const goBack = useGoBack();
  const { canPurchase, problem, isBusy, buy, restore } = usePurchasing();
  const plans = useStorePlans();
  const [chosen, setChosen] = useState<ProductId>('yearly');
  useReturnWhenPremium();

  const footer = canPurchase ? (
    <>
      {plans.hasFailed && (
        <Banner
          isError
          message="Couldn’t get the prices from the store."
          action={{ label: 'Retry', onPress: plans.retry }}
        />
      )}
      {problem !== null && <Banner isError message={problem} />}
      <ActionButton
        label="Subscribe"
        disabled={!plans.value}
        isBusy={isBusy}
        onPress={() => buy(chosen)}
      />
      <ActionButton kind="plain" label="Restore purchase" onPress={restore} />
    </>
  ) : (
    <>
      <Banner message="This version of Gramsmith can’t take purchases. Your work is kept." />
      <ActionButton label="Go back" onPress={goBack} />
    </>
  );

  return (
    <Screen title="Gramsmith Premium" width={480} footer={footer}>
      <Card tinted gap="xs">
        <Heading variant="title">
          {LIMITS_HIT.get(route.params?.limit ?? '') ?? 'Plan without limits'}
        </Heading>
        <Text variant="small" tone="quiet">
          Premium lifts every limit. If it ends, nothing you made is deleted.
        </Text>
      </Card>
      <Card flush>
        <MenuRow icon="book-open" title="Unlimited saved meals" />
        <MenuRow icon="layers" title="Unlimited daily meals" />
        <MenuRow icon="clock" title="All your history, on every device" />
      </Card>
      <Card gap="none" role="radiogroup" aria-label="Plan">
        {PRODUCT_IDS.map(productId => {
          const price = plans.value?.find(
            plan => plan.productId === productId,
          )?.price;
          const { name, period } = PLANS[productId];
          return (
            <ChoiceRow
              key={productId}
              role="radio"
              isChosen={productId === chosen}
              onPress={() => setChosen(productId)}>
              <Text variant="strong" fills>
                {name}
              </Text>
              <Text tone="quiet">
                {price ?? 'Billed once'} {period}
              </Text>
            </ChoiceRow>
          );
        })}
      </Card>
    </Screen>
  );
}
