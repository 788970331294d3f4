import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { NEW_MEAL } from '@domain/meals/draft';
import type { SavedMeal } from '@domain/records';
import { Blank } from '@/components/feedback/Blank';
import { ActionButton } from '@/components/forms/ActionButton';
import { SCROLL_PROPS } from '@/components/layout/Body';
import { useMealList } from '@/hooks/useMeals';
import { useAppNavigation } from '@/navigation/routes';
import { space } from '@/theme';

function NoMeals() {
  const navigation = useAppNavigation();
  return (
    <Blank
      icon="book-open"
      title="Build your first meal"
      message="Name a macro target for each food and get its serving. You can also save a meal that you ate, from Today.">
      <ActionButton
        icon="plus"
        label="Build a meal"
        onPress={() => navigation.navigate('MealBuilder', { mealId: NEW_MEAL })}
      />
    </Blank>
  );
}

interface Props {
  query: string;
  inTwoColumns?: boolean;
  footer?: ReactElement;
  renderMeal(meal: SavedMeal): ReactElement;
}

export function MealList({ query, inTwoColumns, footer, renderMeal }: Props) {
  const { shown, count } = useMealList(query);
  const columns = inTwoColumns ? 2 : 1;
  return (
    <FlatList
      {...SCROLL_PROPS}
      key={columns}
      data={shown}
      numColumns={columns}
      initialNumToRender={6}
      windowSize={5}
      columnWrapperStyle={inTwoColumns ? styles.pair : undefined}
      renderItem={({ item }) => (
        <View style={inTwoColumns && styles.half}>{renderMeal(item)}</View>
      )}
      ListEmptyComponent={
        count === 0 ? (
          <NoMeals />
        ) : (
          <Blank
            icon="search"
            title="No meals found"
            message="Try a meal’s name, or one of its foods."
          />
        )
      }
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  pair: { marginHorizontal: -space.ms / 2 },
  half: { width: '50%', paddingHorizontal: space.ms / 2 },
});
