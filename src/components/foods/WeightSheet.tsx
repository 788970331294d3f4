import { useState } from 'react';
import { unitsToWeigh } from '@domain/conversion';
import { macrosOutweigh } from '@domain/foods';
import { AMOUNT_RULE, numberProblem } from '@domain/forms/fields';
import { OTHER_UNIT, unitNameField } from '@domain/forms/foodForm';
import { numberIn } from '@domain/numbers';
import type { FoodSnapshot } from '@domain/records';
import { check } from '@domain/schemas/fields';
import { learn, referenceLesson, type UnitLesson } from '@domain/unitLessons';
import { formatAmount, normaliseUnit, unitName } from '@domain/units';
import { Problem } from '@/components/feedback/Problem';
import { ActionButton } from '@/components/forms/ActionButton';
import { DECIMAL_KEYS } from '@/components/forms/keypads';
import { TextField } from '@/components/forms/TextField';
import { Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { Sheet } from '@/components/modals/Sheet';

interface Props {
  food: FoodSnapshot;
  picked: string;
  onAnswer(unit: string, lesson: UnitLesson): void;
  onClose(): void;
}

/** Asks what a unit weighs, or else for the reference amount in that unit. */
export function WeightSheet({ food, picked, onAnswer, onClose }: Props) {
  const [typed, setTyped] = useState({
    name: '',
    own: '',
    picked: '',
    reference: '',
  });
  const [byReference, setByReference] = useState(false);
  const [hasTried, setTried] = useState(false);

  const isNamed = picked === OTHER_UNIT;
  const name = isNamed ? check(unitNameField, typed.name) : { value: picked };
  const unit = isNamed ? normaliseUnit(typed.name) || 'unit' : picked;
  const fields = byReference
    ? [
        {
          key: 'reference' as const,
          unit,
          label: `${formatAmount(food.refAmount, food.unit)} in ${unitName(unit)}`,
        },
      ]
    : unitsToWeigh(food, unit).map(each => ({
        key: each === food.unit ? ('own' as const) : ('picked' as const),
        unit: each,
        label: `Weight of 1 ${each}`,
      }));

  const isFilledIn =
    'value' in name &&
    fields.every(({ key }) => !numberProblem(typed[key], AMOUNT_RULE));
  const lesson = byReference
    ? referenceLesson(food, { refAmount: numberIn(typed.reference) || 1, unit })
    : {
        weights: fields.map(field => ({
          unit: field.unit,
          grams: numberIn(typed[field.key]) || 1,
        })),
      };
  const isTooLight =
    isFilledIn && !macrosOutweigh(food) && macrosOutweigh(learn(food, lesson));
  const submit = () =>
    isFilledIn && !isTooLight ? onAnswer(unit, lesson) : setTried(true);
  const typing = (key: keyof typeof typed) => ({
    value: typed[key],
    onChangeText: (text: string) => setTyped({ ...typed, [key]: text }),
    onSubmit: submit,
  });

  return (
    <Sheet
      title={isNamed ? 'Your own unit' : `Measure in ${unitName(unit)}`}
      onClose={onClose}
      footer={<ActionButton label="Use this unit" onPress={submit} />}>
      <Text variant="small" tone="quiet">
        Answer once, and this food remembers it.
      </Text>
      {isNamed && (
        <TextField
          label="Unit name"
          placeholder="slice, scoop, bar…"
          autoCapitalize="none"
          focusKey={0}
          problem={hasTried && 'problem' in name ? name.problem : null}
          {...typing('name')}
        />
      )}
      {fields.map(({ key, label }, index) => (
        <TextField
          key={key}
          label={label}
          suffix={byReference ? undefined : 'g'}
          focusKey={index === 0 && !isNamed ? 0 : undefined}
          problem={hasTried ? numberProblem(typed[key], AMOUNT_RULE) : null}
          {...DECIMAL_KEYS}
          {...typing(key)}
        />
      ))}
      <Problem
        message={
          hasTried && isTooLight
            ? 'That is less than its macros weigh. Check the number.'
            : null
        }
      />
      <Row>
        <ActionButton
          kind="link"
          label={
            byReference
              ? 'Give the weight instead'
              : 'Set a new reference amount instead'
          }
          onPress={() => setByReference(!byReference)}
        />
      </Row>
    </Sheet>
  );
}
