import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '@/services/appServices';

export function createConnectivity(apiUrl: string): Connectivity {
  // The default reachabilityUrl is a Google server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });

  return {
    watch(listener) {
      // Null means not yet known, and counts as online.
      const unsubscribe = NetInfo.addEventListener(state =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      );
      // iOS delivers no network events to an app in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          if (appState === 'active') void NetInfo.refresh();
        },
      );
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
