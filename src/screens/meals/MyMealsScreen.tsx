import { useState } from 'react';
import { NEW_MEAL } from '@domain/meals/draft';
import { ActionButton } from '@/components/forms/ActionButton';
import { IconButton } from '@/components/forms/IconButton';
import { SearchField } from '@/components/forms/SearchField';
import { TabPage } from '@/components/layout/TabPage';
import { DraftBanners } from '@/components/meals/DraftBanners';
import { MealCard } from '@/components/meals/MealCard';
import { MealList } from '@/components/meals/MealList';
import { MealMenu } from '@/components/meals/MealMenu';
import { TitleBar } from '@/components/navigation/TitleBar';
import { CapCount } from '@/components/profile/CapNotes';
import { useLayout } from '@/hooks/useLayout';
import { useAllMeals } from '@/hooks/useMeals';
import { useAppNavigation } from '@/navigation/routes';

export function MyMealsScreen() {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const [query, setQuery] = useState('');
  const count = useAllMeals().length;
  const build = () => navigation.navigate('MealBuilder', { mealId: NEW_MEAL });
  const newMeal = isWide ? (
    <ActionButton icon="plus" label="New meal" onPress={build} />
  ) : (
    <IconButton icon="plus" label="New meal" onPress={build} />
  );

  return (
    <TabPage
      isList
      header={<TitleBar title="My Meals" large={isWide} end={newMeal} />}
      pinned={
        <>
          {count > 0 && (
            <SearchField
              label="Search meals"
              value={query}
              onChangeText={setQuery}
            />
          )}
          <DraftBanners />
        </>
      }>
      <MealList
        query={query}
        inTwoColumns={isWide}
        footer={<CapCount cap="meals" count={count} />}
        renderMeal={meal => (
          <MealCard
            meal={meal}
            menu={<MealMenu meal={meal} />}
            onOpen={() =>
              navigation.navigate('MealBuilder', { mealId: meal.id })
            }
            onLog={() => navigation.navigate('LogMeal', { mealId: meal.id })}
          />
        )}
      />
    </TabPage>
  );
}
