import type { Tally } from '@domain/dayLog';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { MacroBars } from './MacroBars';

export function TallyCard({ title, tally }: { title: string; tally: Tally }) {
  return (
    <Card role="group" aria-label={title}>
      <Heading variant="label">{title}</Heading>
      <MacroBars tally={tally} />
    </Card>
  );
}
