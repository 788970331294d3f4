import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { ownVersionOf } from '@domain/foods';
import { blankFood, OTHER_UNIT, unitInForm } from '@domain/forms/foodForm';
import { MACROS } from '@domain/macros';
import type { Food } from '@domain/records';
import { unitKind } from '@domain/units';
import { Banner } from '@/components/feedback/Banner';
import { GoneScreen } from '@/components/feedback/GoneScreen';
import { Problem } from '@/components/feedback/Problem';
import { MacroField } from '@/components/foods/MacroField';
import { unitOptions } from '@/components/foods/UnitPicker';
import { ActionButton } from '@/components/forms/ActionButton';
import { FormField } from '@/components/forms/FormField';
import { IconButton } from '@/components/forms/IconButton';
import { DECIMAL_KEYS } from '@/components/forms/keypads';
import { Select } from '@/components/forms/Select';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { useFoodForm } from '@/hooks/useFoodForm';
import { useFoods } from '@/hooks/useFoods';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import {
  addParams,
  useAppNavigation,
  type AddParams,
  type ScreenProps,
} from '@/navigation/routes';

function FoodEditor({
  opened,
  isNew,
  params,
}: {
  opened: Food;
  isNew: boolean;
  params: AddParams;
}) {
  const navigation = useAppNavigation();
  const { saveFood, deleteFood } = useFoods();
  const food = ownVersionOf(opened);
  const isMine = !isNew && opened.source !== 'database';

  const { form, changeUnit, submit } = useFoodForm(
    food,
    isNew,
    async edited => {
      if (!(await saveFood(edited))) return false;
      allowLeaving();
      // Takes this screen's place where no Food detail lies beneath it.
      navigation.popTo('FoodDetail', { ...params, foodId: edited.id });
      return true;
    },
  );
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [pickedUnit, otherUnit] = form.watch(['unit', 'otherUnit']);
  const unit = unitInForm({ unit: pickedUnit, otherUnit }) || 'unit';

  async function remove() {
    if (!(await deleteFood(food))) return;
    allowLeaving();
    const beneath = navigation.getState().routes.at(-2);
    navigation.pop(beneath?.name === 'FoodDetail' ? 2 : 1);
  }

  return (
    <Screen
      title={isNew ? 'New food' : 'Edit food'}
      action={
        isMine && (
          <IconButton
            icon="trash-2"
            tone="error"
            label="Delete food"
            onPress={remove}
          />
        )
      }
      footer={
        <>
          <Problem message={form.formState.errors.root?.message} />
          <ActionButton label="Save food" onPress={submit} />
        </>
      }>
      <FormProvider {...form}>
        {opened.source === 'database' && (
          <Banner message="Saving makes your own copy. The original stays as it is." />
        )}
        <FormField
          name="name"
          label="Name"
          focusKey={food.name ? undefined : 0}
          onSubmit={submit}
        />
        <FormField name="brand" label="Brand (optional)" onSubmit={submit} />
        <Columns>
          <FormField
            name="refAmount"
            label="Reference amount"
            onSubmit={submit}
            {...DECIMAL_KEYS}
          />
          <Select
            label="Unit"
            value={pickedUnit}
            options={unitOptions(food, pickedUnit)}
            onChange={changeUnit}
          />
        </Columns>
        {pickedUnit === OTHER_UNIT && (
          <FormField
            name="otherUnit"
            label="Unit name"
            placeholder="slice, scoop, bar…"
            autoCapitalize="none"
            onSubmit={submit}
          />
        )}
        {unitKind(unit) !== 'mass' && (
          <FormField
            name="gramsPerUnit"
            label={`Weight of 1 ${unit} (optional)`}
            suffix="g"
            onSubmit={submit}
            {...DECIMAL_KEYS}
          />
        )}
        {MACROS.map(macro => (
          <MacroField key={macro} macro={macro} onSubmit={submit} />
        ))}
        <FormField
          name="barcode"
          label="Barcode (optional)"
          inputMode="numeric"
          onSubmit={submit}
        />
      </FormProvider>
    </Screen>
  );
}

export function FoodEditorScreen({ route }: ScreenProps<'FoodEditor'>) {
  const { foodId, name = '', barcode = null } = route.params ?? {};
  const { library, defaultUnit } = useFoods();
  const [opened] = useState(() =>
    foodId
      ? library.preferred(foodId)
      : { ...blankFood(newId(), defaultUnit), name, barcode },
  );
  if (!opened) return <GoneScreen title="Edit food" thing="food" />;
  return (
    <FoodEditor
      opened={opened}
      isNew={!foodId}
      params={addParams(route.params)}
    />
  );
}
