import { useCallback } from 'react';
import { useAppNavigation } from '@/navigation/routes';

/** Closes this screen. Does nothing once it is closing, so that a late call can't close the screen beneath. */
export function useGoBack() {
  const navigation = useAppNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
