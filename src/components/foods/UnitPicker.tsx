import { useState, type ReactNode } from 'react';
import { converts, unitsOffered } from '@domain/conversion';
import { OTHER_UNIT } from '@domain/forms/foodForm';
import type { FoodSnapshot } from '@domain/records';
import type { UnitLesson } from '@domain/unitLessons';
import { unitName } from '@domain/units';
import { ActionButton } from '@/components/forms/ActionButton';
import { Select } from '@/components/forms/Select';
import { WeightSheet } from './WeightSheet';

export const unitOptions = (food: FoodSnapshot, current: string) => [
  ...[...new Set([...unitsOffered(food), current])]
    .filter(unit => unit !== OTHER_UNIT)
    .map(unit => ({ value: unit, label: unitName(unit) })),
  { value: OTHER_UNIT, label: 'Another unit…' },
];

interface Props {
  label: string;
  food: FoodSnapshot;
  unit: string;
  /** Drawn alone, in place of the labelled box. */
  valueElement?: ReactNode;
  /** With a lesson when the food had to be taught this unit. */
  onPick(unit: string, lesson?: UnitLesson): unknown;
}

/** Offers every unit, and asks on the spot about one that can't be converted. */
export function UnitPicker({ label, food, unit, valueElement, onPick }: Props) {
  const [asking, setAsking] = useState<string | null>(null);
  return (
    <>
      <Select
        label={label}
        labelHidden={!!valueElement}
        borderless={!!valueElement}
        valueElement={valueElement}
        value={unit}
        options={unitOptions(food, unit)}
        onChange={picked =>
          converts(food, picked) ? onPick(picked) : setAsking(picked)
        }
      />
      {!converts(food, unit) && (
        <ActionButton
          kind="link"
          label="Give its weight"
          onPress={() => setAsking(unit)}
        />
      )}
      {asking !== null && (
        <WeightSheet
          food={food}
          picked={asking}
          onClose={() => setAsking(null)}
          onAnswer={(answered, lesson) => {
            setAsking(null);
            onPick(answered, converts(food, answered) ? undefined : lesson);
          }}
        />
      )}
    </>
  );
}
