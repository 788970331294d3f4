import { useDeferredValue, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Helping } from '@domain/entries';
import { hasGoal } from '@domain/macros';
import { splitSearch } from '@domain/quantities';
import type { Food } from '@domain/records';
import { Banner } from '@/components/feedback/Banner';
import { Blank } from '@/components/feedback/Blank';
import { Hint } from '@/components/feedback/Hint';
import { Waiting } from '@/components/feedback/Waiting';
import { FoodRow } from '@/components/foods/FoodRow';
import { ActionButton } from '@/components/forms/ActionButton';
import { fieldBox } from '@/components/forms/FieldShell';
import { IconButton } from '@/components/forms/IconButton';
import { SearchField } from '@/components/forms/SearchField';
import type { TextFieldHandle } from '@/components/forms/TextField';
import { Heading } from '@/components/layout/Heading';
import { Column, Row } from '@/components/layout/Stacks';
import { LeftLine } from '@/components/macros/LeftLine';
import { SheetScreen } from '@/components/modals/SheetScreen';
import { SlotSelect } from '@/components/today/SlotSelect';
import { useAddTarget } from '@/hooks/useAddTarget';
import { useFoods } from '@/hooks/useFoods';
import { DATABASE_UNREACHABLE, useFoodSearch } from '@/hooks/useFoodSearch';
import { useKeyboardVisible } from '@/hooks/useKeyboardVisible';
import { useStableCallback } from '@/hooks/useStableCallback';
import { addParams, placeParams, type ScreenProps } from '@/navigation/routes';
import { size } from '@/theme';

/** The sheet opens with this many rows, and renders the rest afterwards. */
const INITIAL_ROW_COUNT = 8;

export function FoodSearchScreen({
  route,
  navigation,
}: ScreenProps<'FoodSearch'>) {
  const params = addParams(route.params);
  const { place, budget, add } = useAddTarget(params);
  const { cache, openingForm } = useFoods();
  const isKeyboardVisible = useKeyboardVisible();
  const [query, setQuery] = useState('');
  const searchField = useRef<TextFieldHandle>(null);
  const { words, quantity } = splitSearch(query);
  const { sections, online, isLoading, hasFailed, retry } = useFoodSearch(
    words,
    place?.slotId ?? null,
  );
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const firstFood = words ? sections[0]?.rows[0]?.food : undefined;

  const openFood = useStableCallback(async (food: Food) => {
    if (await cache(food))
      navigation.navigate('FoodDetail', {
        ...params,
        foodId: food.id,
        typed: quantity ? query : undefined,
      });
  });

  const addFood = useStableCallback(async (food: Food, portion: Helping) => {
    searchField.current?.focusAndSelect();
    const [added] = await Promise.all([add(portion), cache(food)]);
    return added;
  });

  const createFoodButton = (
    <ActionButton
      kind="outline"
      icon="plus"
      label="Create food"
      onPress={() =>
        navigation.navigate('FoodEditor', {
          ...params,
          name: words || undefined,
        })
      }
    />
  );

  return (
    <SheetScreen
      tall
      width={600}
      title={place ? 'Add food' : 'Add to the meal'}
      closeLabel="Done"
      heading={
        place && (
          <SlotSelect
            asHeading
            place={place}
            onChange={next => navigation.setParams(placeParams(next))}
          />
        )
      }
      pinned={
        <>
          {budget && hasGoal(budget.target) && (
            <LeftLine label={`Left in ${budget.name}`} tally={budget} />
          )}
          <Row>
            <Column fills>
              <SearchField
                label="Search foods"
                value={query}
                ref={searchField}
                focusKey={0}
                onChangeText={setQuery}
                onSubmit={() => firstFood && openFood(firstFood)}
              />
            </Column>
            <IconButton
              icon="maximize"
              tone="action"
              label="Scan a barcode"
              style={[fieldBox, styles.scan]}
              onPress={() => navigation.navigate('BarcodeScan', params)}
            />
          </Row>
        </>
      }
      // With the keyboard open, the results need the footer's height.
      footer={!isKeyboardVisible && createFoodButton}>
      {!online && (
        <Banner
          icon="cloud-off"
          message="Offline – database search unavailable"
        />
      )}
      {hasFailed && (
        <Banner
          isError
          message={DATABASE_UNREACHABLE}
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {words === '' && (
        <Hint icon="zap">
          Add a quantity to log in one tap: “170g yogurt”, or “chicken 40p” for
          40 g of protein.
        </Hint>
      )}
      {sections.map(({ title, rows }) => (
        <Column key={title} role="group" aria-label={title} gap="xs">
          <Heading variant="smallStrong" tone="quiet">
            {title}
          </Heading>
          <Column gap="none">
            {rows.slice(0, rowLimit).map(({ food, isRecent }) => (
              <FoodRow
                key={food.id}
                food={food}
                quickAddForm={
                  quantity || isRecent ? openingForm(food, quantity) : null
                }
                onOpen={openFood}
                onAdd={addFood}
              />
            ))}
          </Column>
        </Column>
      ))}
      {isLoading && <Waiting message="Searching the food database" />}
      {words !== '' && sections.length === 0 && !isLoading && !hasFailed && (
        <Blank
          icon="search"
          title="No foods found"
          message="Try other words, or create this food yourself."
        />
      )}
      {isKeyboardVisible && createFoodButton}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  scan: { width: size.control },
});
