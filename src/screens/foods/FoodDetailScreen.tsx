import { useState } from 'react';
import { converts } from '@domain/conversion';
import type { Helping } from '@domain/entries';
import { switchUnit, type AskForm } from '@domain/forms/askForm';
import { sourceLabel } from '@domain/publishers';
import { splitSearch } from '@domain/quantities';
import { canDrive } from '@domain/serving';
import type { UnitLesson } from '@domain/unitLessons';
import { Banner } from '@/components/feedback/Banner';
import { GoneScreen } from '@/components/feedback/GoneScreen';
import { ServingScreen } from '@/components/foods/ServingScreen';
import { ActionButton } from '@/components/forms/ActionButton';
import { PlaceButton } from '@/components/today/PlaceButton';
import { useAddTarget } from '@/hooks/useAddTarget';
import { useFoods } from '@/hooks/useFoods';
import { useLastKnown } from '@/hooks/useLastKnown';
import { addParams, placeParams, type ScreenProps } from '@/navigation/routes';

export function FoodDetailScreen({
  route: { params },
  navigation,
}: ScreenProps<'FoodDetail'>) {
  const { library, openingForm, teach } = useFoods();
  const { place, tallies, add, finish } = useAddTarget(params);
  const preferred = library.preferred(params.foodId);
  // Saved meals always use the user's edited copy, so that is what is shown for one.
  const food = useLastKnown(place ? library.find(params.foodId) : preferred);
  const [typed, setTyped] = useState<AskForm | null>(
    food && openingForm(food, splitSearch(params.typed ?? '').quantity),
  );
  if (!food) return <GoneScreen title="Food" thing="food" />;

  // Editing the food can take away the macro that was being targeted.
  const form =
    typed &&
    (typed.mode === 'amount' ||
      (canDrive(food, typed.mode) && converts(food, typed.unit)))
      ? typed
      : openingForm(food, null);

  const selectUnit = async (unit: string, definition?: UnitLesson) => {
    const savedFood = definition ? await teach(food, definition) : food;
    if (!savedFood) return;
    navigation.setParams({ foodId: savedFood.id });
    setTyped(switchUnit(food, form, unit, definition).form);
  };

  async function submit(helping: Helping) {
    const added = await add(helping);
    if (added) finish();
    return added;
  }

  return (
    <ServingScreen
      title="Food"
      foodId={food.id}
      food={food}
      source={sourceLabel(food)}
      sourceAction={
        <ActionButton
          kind="link"
          icon="edit-2"
          label="Edit macros"
          onPress={() =>
            navigation.navigate('FoodEditor', {
              ...addParams(params),
              foodId: food.id,
            })
          }
        />
      }
      banner={
        preferred &&
        preferred.id !== food.id && (
          <Banner
            message="You have an edited copy of this food."
            action={{
              label: 'Use it',
              onPress: () => navigation.setParams({ foodId: preferred.id }),
            }}
          />
        )
      }
      form={form}
      tallies={tallies}
      onChange={setTyped}
      onUnit={selectUnit}
      placeButton={
        place && (
          <PlaceButton
            place={place}
            onChange={next => navigation.setParams(placeParams(next))}
          />
        )
      }
      verb={place ? 'Log' : 'Add'}
      onSubmit={submit}
    />
  );
}
