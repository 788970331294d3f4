import { isEqual } from 'es-toolkit';
import { memo, useDeferredValue } from 'react';
import { tallyWith } from '@domain/dayLog';
import type { Macros } from '@domain/macros';
import { TallyCard } from '@/components/macros/TallyCard';
import type { NamedTally } from '@/hooks/useAddTarget';

interface Props {
  tallies: NamedTally[];
  servingMacros: Macros;
}

function PreviewCardsView({ tallies, servingMacros }: Props) {
  return tallies.map((tally, index) => (
    <TallyCard
      key={index}
      title={`${tally.title} after this`}
      tally={tallyWith(tally, servingMacros)}
    />
  ));
}

const PreviewCards = memo(PreviewCardsView, isEqual);

/** The totals with this serving added. Deferred, so that the serving itself paints first. */
export function ServingPreviews(props: Props) {
  return <PreviewCards {...useDeferredValue(props)} />;
}
