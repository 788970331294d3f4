import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { mealNameForm } from '@domain/meals/draft';
import type { SavedMeal } from '@domain/records';
import { tidyText } from '@domain/text';
import { ActionButton } from '@/components/forms/ActionButton';
import { FormField } from '@/components/forms/FormField';
import { MenuButton } from '@/components/modals/MenuSheet';
import { Sheet } from '@/components/modals/Sheet';
import { useMeals } from '@/hooks/useMeals';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useSubmit } from '@/hooks/useSubmit';
import { useAppNavigation } from '@/navigation/routes';

function RenameSheet({ meal, onClose }: { meal: SavedMeal; onClose(): void }) {
  const { put } = useMeals();
  const form = useForm({
    resolver: yupResolver(mealNameForm),
    defaultValues: { name: meal.name },
  });
  const submit = useSubmit(form, async ({ name }) => {
    const saved = await put(meal.id, { ...meal, name: tidyText(name) });
    if (saved) onClose();
    return saved;
  });
  return (
    <Sheet
      title="Rename meal"
      onClose={onClose}
      footer={<ActionButton label="Rename" onPress={submit} />}>
      <FormProvider {...form}>
        <FormField name="name" label="Name" focusKey={0} onSubmit={submit} />
      </FormProvider>
    </Sheet>
  );
}

export function MealMenu({ meal }: { meal: SavedMeal }) {
  const navigation = useAppNavigation();
  const { duplicate, remove } = useMeals();
  const { mayEdit } = usePremiumGate('meals');
  const [isRenaming, setRenaming] = useState(false);
  return (
    <>
      <MenuButton
        title={meal.name}
        items={[
          {
            icon: 'book-open',
            title: 'Open',
            onPress: () =>
              navigation.navigate('MealBuilder', { mealId: meal.id }),
          },
          {
            icon: 'edit-2',
            title: 'Rename',
            onPress: async () => setRenaming(await mayEdit(meal.id)),
          },
          { icon: 'copy', title: 'Duplicate', onPress: () => duplicate(meal) },
          {
            icon: 'trash-2',
            title: 'Delete',
            danger: true,
            onPress: () => remove(meal),
          },
        ]}
      />
      {isRenaming && (
        <RenameSheet meal={meal} onClose={() => setRenaming(false)} />
      )}
    </>
  );
}
