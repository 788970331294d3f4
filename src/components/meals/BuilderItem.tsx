import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { snapshotOf } from '@domain/foods';
import {
  switchUnit,
  unitInUse,
  withMode,
  withText,
  type AskForm,
  type AskMode,
} from '@domain/forms/askForm';
import { MACROS } from '@domain/macros';
import type { UnitLesson } from '@domain/unitLessons';
import { formatAmount } from '@domain/units';
import { Problem } from '@/components/feedback/Problem';
import { askFieldProps, MODE_LABELS } from '@/components/foods/AskFields';
import { UnitPicker } from '@/components/foods/UnitPicker';
import { IconButton } from '@/components/forms/IconButton';
import { Select } from '@/components/forms/Select';
import { TextField } from '@/components/forms/TextField';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { MacroLine } from '@/components/macros/MacroLine';
import { useFoods } from '@/hooks/useFoods';
import { useLayout } from '@/hooks/useLayout';
import { useDraftEditor, useDraftRow } from '@/hooks/useMealDraft';
import { colors, space } from '@/theme';

const MODES = (['amount', ...MACROS] as const).map(value => ({
  value,
  label: MODE_LABELS[value],
}));

interface Props {
  mealId: string;
  itemId: string;
  handle: ReactNode;
  amountBeforeFit: number | undefined;
}

export function BuilderItem({
  mealId,
  itemId,
  handle,
  amountBeforeFit,
}: Props) {
  const row = useDraftRow(mealId, itemId);
  const editor = useDraftEditor(mealId);
  const { library, teach } = useFoods();
  const { fontScale } = useLayout();
  if (!row) return null;

  const {
    food,
    helping,
    problem,
    item: { form, locked, foodId },
  } = row;
  const unit = unitInUse(food, form);
  const tone = form.mode === 'amount' ? 'text' : form.mode;
  const tint = {
    backgroundColor:
      colors[form.mode === 'amount' ? 'well' : (`${form.mode}Tint` as const)],
  };
  const setForm = (next: AskForm) => editor.changeItem(itemId, { form: next });

  async function selectUnit(selectedUnit: string, definition?: UnitLesson) {
    const storedFood = library.preferred(foodId);
    if (definition && storedFood && !(await teach(storedFood, definition)))
      return;
    const updated = switchUnit(food, form, selectedUnit, definition);
    await editor.changeItem(itemId, {
      form: updated.form,
      food: snapshotOf(updated.food),
    });
  }

  return (
    <Card gap="xs" role="group" aria-label={food.name} style={styles.card}>
      <Row gap="none" style={styles.head}>
        {handle}
        <Text variant="item" fills>
          {food.name}
        </Text>
        <IconButton
          role="switch"
          aria-checked={locked}
          icon={locked ? 'lock' : 'unlock'}
          tone={locked ? 'action' : 'quiet'}
          tinted={locked}
          label="Lock this serving"
          onPress={() => editor.changeItem(itemId, { locked: !locked })}
        />
        <IconButton
          icon="x"
          tone="quiet"
          label={`Remove ${food.name}`}
          onPress={() => editor.remove(itemId)}
        />
      </Row>
      <Row wraps>
        <TextField
          {...askFieldProps(form.mode)}
          labelHidden
          selectTextOnFocus
          value={form.text}
          isWrong={problem !== null}
          onChangeText={text => setForm(withText(form, text))}
          boxStyle={[styles.box, { width: 80 * fontScale }]}
        />
        <Select<AskMode>
          label="Serve by"
          labelHidden
          value={form.mode}
          options={MODES}
          tone={tone}
          valueElement={
            <Text aria-hidden variant="smallStrong" tone={tone}>
              {MODE_LABELS[form.mode]}
            </Text>
          }
          onChange={mode => setForm(withMode(food, form, mode))}
          boxStyle={[styles.box, styles.mode, tint]}
        />
        <Column gap="none" style={styles.serving}>
          <UnitPicker
            label="Measure in"
            food={food}
            unit={unit}
            valueElement={
              <Text variant="title">
                {helping
                  ? formatAmount(helping.serving.amount, unit)
                  : `– ${unit}`}
              </Text>
            }
            onPick={selectUnit}
          />
        </Column>
      </Row>
      <Problem message={problem} />
      {helping && (
        <Row spread wraps>
          <MacroLine macros={helping.serving} />
          {amountBeforeFit !== undefined &&
            amountBeforeFit !== helping.serving.amount && (
              <Text variant="small" tone="quiet">
                was {formatAmount(amountBeforeFit, unit)}
              </Text>
            )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: space.ms },
  head: { marginHorizontal: -space.ms },
  box: { gap: space.xs, paddingHorizontal: space.sm },
  mode: { borderColor: 'transparent' },
  serving: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
