import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import axios from 'axios';
import { Linking } from 'react-native';
import type { AppServices, CrashReporter } from '@/services/appServices';
import { createHttpBackend } from '@/services/backend/httpBackend';
import { createSingleTab } from '@/services/singleTab';
import { CameraScanner } from './CameraScanner';
import { createConnectivity } from './connectivity';
import { createKeychainTokenStore } from './keychainTokenStore';
import { shareFile } from './shareFile';

export function createPhoneServices(
  apiUrl: string,
  crashReporter: CrashReporter,
): AppServices {
  return {
    backend: createHttpBackend(
      axios.create({ baseURL: apiUrl }),
      createKeychainTokenStore(crashReporter),
    ),
    openStorage: createAsyncStorage,
    tabs: createSingleTab(),
    connectivity: createConnectivity(apiUrl),
    scanner: {
      View: CameraScanner,
      openSettings: () => Linking.openSettings(),
    },
    billing: null,
    crashReporter,
    shareFile,
    keepAwake() {
      activateKeepAwake();
      return deactivateKeepAwake;
    },
    now: () => Date.now(),
  };
}
