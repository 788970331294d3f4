import { slotIn, type Destination } from '@domain/dayLog';
import { dayName } from '@domain/days';
import { slotKey } from '@domain/recents';
import { Select } from '@/components/forms/Select';
import { Heading } from '@/components/layout/Heading';
import { useDayLog, useToday } from '@/hooks/useDayLog';
import { useLastKnown } from '@/hooks/useLastKnown';

interface Props {
  place: Destination;
  onChange(place: Destination): void;
  /** As a sheet's title: "Add to Dinner". */
  asHeading?: boolean;
}

export function SlotSelect({
  place: { day, slotId },
  onChange,
  asHeading,
}: Props) {
  const today = useToday();
  const log = useLastKnown(useDayLog(day));
  if (!log) return null;
  const slot = slotIn(log, slotId);
  const title = `Add to ${slot.name}${day === today ? '' : ` · ${dayName(day, today)}`}`;
  return (
    <Select
      label="Meal"
      labelHidden={asHeading}
      borderless={asHeading}
      valueElement={
        asHeading ? (
          <Heading level={1} variant="strong" numberOfLines={2}>
            {title}
          </Heading>
        ) : undefined
      }
      value={slotKey(slot.slotId)}
      options={log.slots.map(each => ({
        value: slotKey(each.slotId),
        label: each.name,
      }))}
      onChange={key => onChange({ day, slotId: slotIn(log, key).slotId })}
    />
  );
}
