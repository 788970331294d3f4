import { FREE_CAPS, type Cap } from '@domain/caps';
import { Hint } from '@/components/feedback/Hint';
import { Text } from '@/components/layout/Text';
import { useIsPremium } from '@/hooks/useProfile';

export const CAP_NOUNS: Record<Cap, string> = {
  meals: 'saved meals',
  slots: 'daily meals',
};

export function CapCount({ cap, count }: { cap: Cap; count: number }) {
  if (useIsPremium() || count === 0) return null;
  const most = FREE_CAPS[cap];
  return (
    <Text variant="small" tone="quiet" centred>
      {count > most
        ? `The free plan can edit your oldest ${most} ${CAP_NOUNS[cap]}`
        : `${count} of ${most} free ${CAP_NOUNS[cap]} used`}
    </Text>
  );
}

export const ReadOnlyHint = () => (
  <Hint icon="lock">Read-only without Premium</Hint>
);
