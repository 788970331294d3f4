import { useFormContext, type UseFormSetValue } from 'react-hook-form';
import {
  goalFromForm,
  goalToForm,
  type GoalForm,
} from '@domain/forms/goalForm';
import { caloriesOf, MACRO_LABELS, MACROS, type Macros } from '@domain/macros';
import { Chips } from '@/components/forms/Chips';
import { FormField } from '@/components/forms/FormField';
import { DECIMAL_KEYS } from '@/components/forms/keypads';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';

interface Props {
  optional?: boolean;
  autoFocus?: boolean;
  /** One-tap goals that fill all three fields. */
  presets?: { label: string; goal: Macros }[];
  onSubmit(): unknown;
}

function fill(setValue: UseFormSetValue<GoalForm>, goal: Macros) {
  const typed = goalToForm(goal);
  for (const macro of MACROS)
    setValue(macro, typed[macro], { shouldDirty: true, shouldValidate: true });
}

/** The three goals of the surrounding form, and the calories that they come to. */
export function GoalFields({
  optional,
  autoFocus,
  presets = [],
  onSubmit,
}: Props) {
  const { watch, setValue } = useFormContext<GoalForm>();
  return (
    <Column gap="ms">
      <Chips
        chips={presets.map(({ label, goal }) => ({
          label,
          onPress: () => fill(setValue, goal),
        }))}
      />
      {MACROS.map((macro, index) => (
        <FormField
          key={macro}
          name={macro}
          label={MACRO_LABELS[macro]}
          placeholder={optional ? 'No goal' : undefined}
          suffix="g"
          focusKey={autoFocus && index === 0 ? 0 : undefined}
          onSubmit={onSubmit}
          {...DECIMAL_KEYS}
        />
      ))}
      <Card tinted>
        <Row spread wraps>
          <Text variant="small" tone="quiet">
            That comes to
          </Text>
          <Text variant="title">{caloriesOf(goalFromForm(watch()))} kcal</Text>
        </Row>
      </Card>
    </Column>
  );
}
