import { Banner } from '@/components/feedback/Banner';
import { useUnsavedDrafts } from '@/hooks/useMeals';
import { useAppNavigation } from '@/navigation/routes';

export function DraftBanners() {
  const navigation = useAppNavigation();
  return Object.entries(useUnsavedDrafts()).map(
    ([mealId, draft]) =>
      draft && (
        <Banner
          key={mealId}
          icon="edit-3"
          message={`Unsaved draft: ${draft.name.trim() || 'New meal'}`}
          action={{
            label: 'Continue',
            onPress: () => navigation.navigate('MealBuilder', { mealId }),
          }}
        />
      ),
  );
}
