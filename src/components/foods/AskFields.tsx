import { useState } from 'react';
import {
  unitInUse,
  withMode,
  withText,
  type AskForm,
  type AskMode,
} from '@domain/forms/askForm';
import { MACRO_LABELS, MACROS, remainingOf } from '@domain/macros';
import { formatNumber } from '@domain/numbers';
import type { FoodSnapshot } from '@domain/records';
import { canDrive, noMacroMessage } from '@domain/serving';
import type { UnitLesson } from '@domain/unitLessons';
import { Hint } from '@/components/feedback/Hint';
import { Problem } from '@/components/feedback/Problem';
import { Chips } from '@/components/forms/Chips';
import { AMOUNT_KEYS, DECIMAL_KEYS } from '@/components/forms/keypads';
import { Segments } from '@/components/forms/Segments';
import { TextField } from '@/components/forms/TextField';
import { Columns } from '@/components/layout/Columns';
import { Column } from '@/components/layout/Stacks';
import { inGrams } from '@/components/macros/MacroBars';
import type { NamedTally } from '@/hooks/useAddTarget';
import { UnitPicker } from './UnitPicker';

export const MODE_LABELS: Record<AskMode, string> = {
  amount: 'Amount',
  ...MACRO_LABELS,
};

/** The number field for a mode: an amount, or a target in grams. */
export const askFieldProps = (mode: AskMode) =>
  mode === 'amount'
    ? { label: 'Amount', ...AMOUNT_KEYS }
    : { label: `${MACRO_LABELS[mode]} target`, suffix: 'g', ...DECIMAL_KEYS };

export interface AskFieldsProps {
  food: FoodSnapshot;
  form: AskForm;
  tallies: NamedTally[];
  onChange(form: AskForm): void;
  onUnit(unit: string, lesson?: UnitLesson): unknown;
}

export function AskFields({
  food,
  form,
  tallies,
  onChange,
  onUnit,
  problem,
  onSubmit,
}: AskFieldsProps & { problem: string | null; onSubmit(): unknown }) {
  const [focusKey, setSelectionTurn] = useState(0);
  const { mode } = form;
  const lacking = MACROS.filter(macro => !canDrive(food, macro));
  const rests = tallies.flatMap(({ name, target, actual }) => {
    const grams =
      mode === 'amount' ? 0 : (remainingOf(target, actual)[mode] ?? 0);
    return grams > 0
      ? {
          label: `Rest of ${name} · ${inGrams(grams)}`,
          onPress: () => onChange(withText(form, formatNumber(grams))),
        }
      : [];
  });

  return (
    <Column gap="ms">
      <Column gap="xs">
        <Segments<AskMode>
          label="Serve by"
          value={mode}
          options={[
            { value: 'amount', label: MODE_LABELS.amount },
            ...MACROS.map(macro => ({
              value: macro,
              label: MODE_LABELS[macro],
              tone: macro,
              disabled: lacking.includes(macro),
            })),
          ]}
          onChange={chosen => {
            onChange(withMode(food, form, chosen));
            setSelectionTurn(focusKey + 1);
          }}
        />
        {lacking.map(macro => (
          <Hint key={macro}>{noMacroMessage(macro)}</Hint>
        ))}
      </Column>
      <Column gap="xs">
        <Columns>
          <TextField
            large
            {...askFieldProps(mode)}
            value={form.text}
            isWrong={problem !== null}
            focusKey={focusKey}
            onChangeText={text => onChange(withText(form, text))}
            onSubmit={onSubmit}
          />
          <UnitPicker
            label="Measure in"
            food={food}
            unit={unitInUse(food, form)}
            onPick={onUnit}
          />
        </Columns>
        <Problem message={problem} />
      </Column>
      <Chips chips={rests} />
    </Column>
  );
}
