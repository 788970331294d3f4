import { useAppNavigation } from '@/navigation/routes';

/** A second tap, while the screen is leaving, does nothing. */
export function useGoBack() {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
