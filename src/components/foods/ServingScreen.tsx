import { useState, type ReactNode } from 'react';
import type { Helping } from '@domain/entries';
import { readAsk, unitInUse } from '@domain/forms/askForm';
import { byMacro } from '@domain/macros';
import { formatAmount } from '@domain/units';
import { ActionButton } from '@/components/forms/ActionButton';
import { Columns } from '@/components/layout/Columns';
import { Heading } from '@/components/layout/Heading';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { MacroLine } from '@/components/macros/MacroLine';
import { MacroTiles } from '@/components/macros/MacroTiles';
import { useKeyboardVisible } from '@/hooks/useKeyboardVisible';
import { useSinglePress } from '@/hooks/useSinglePress';
import { AskFields, type AskFieldsProps } from './AskFields';
import { ServingCard } from './ServingCard';
import { ServingPreviews } from './ServingPreviews';

interface Props extends AskFieldsProps {
  title: string;
  titleAction?: ReactNode;
  foodId: string;
  /** Where the values are from, and what can be done about them. */
  source?: string;
  sourceAction?: ReactNode;
  banner?: ReactNode;
  placeButton: ReactNode;
  verb: string;
  onSubmit(helping: Helping): Promise<boolean>;
}

/** Name an amount or a macro target, and see the serving and what it does to the day. */
export function ServingScreen({
  title,
  titleAction,
  foodId,
  source,
  sourceAction,
  banner,
  placeButton,
  verb,
  onSubmit,
  ...fields
}: Props) {
  const { food, form, tallies } = fields;
  const isKeyboardVisible = useKeyboardVisible();
  const [hasTried, setTried] = useState(false);
  const reading = readAsk(food, form);
  const unit = unitInUse(food, form);
  const serving = 'serving' in reading ? reading.serving : undefined;
  const macros = serving ?? byMacro(macro => food[macro] && 0);
  // A field that was only just cleared is not a mistake yet.
  const problem =
    'problem' in reading && (hasTried || form.text !== '')
      ? reading.problem
      : null;
  const submit = useSinglePress(() =>
    'serving' in reading
      ? onSubmit({ foodId, food, ...reading })
      : setTried(true),
  );

  return (
    <Screen
      title={title}
      action={titleAction}
      width={820}
      footer={
        <>
          {/* The keyboard covers the serving card on a phone. */}
          {isKeyboardVisible && (
            <Row spread wraps>
              <Text variant="headline">
                {serving ? formatAmount(serving.amount, unit) : '–'}
              </Text>
              <MacroLine macros={macros} />
            </Row>
          )}
          <Columns>
            {placeButton}
            <ActionButton
              label={
                serving ? `${verb} ${formatAmount(serving.amount, unit)}` : verb
              }
              onPress={submit}
            />
          </Columns>
        </>
      }>
      <Column gap="none">
        <Heading variant="title">{food.name}</Heading>
        {food.brand !== null && <Text tone="quiet">{food.brand}</Text>}
        <Row gap="md" spread wraps>
          <MacroLine
            macros={food}
            before={`Per ${formatAmount(food.refAmount, food.unit)}`}
            after={source}
          />
          {sourceAction}
        </Row>
      </Column>
      {banner}
      <Columns gap="md" least={300}>
        <AskFields {...fields} problem={problem} onSubmit={submit} />
        <Column>
          <ServingCard serving={serving} unit={unit} />
          <MacroTiles macros={macros} />
          <ServingPreviews tallies={tallies} servingMacros={macros} />
        </Column>
      </Columns>
    </Screen>
  );
}
