import 'react-native-get-random-values';
import { API_URL } from '@env';
import { parseApiUrl } from '@/native/apiUrl';
import { startCrashReporting } from '@/native/crashReporting';
import { registerApp } from '@/native/registerApp';
import { createPhoneServices } from '@/native/services';

const crashReporter = startCrashReporting();
registerApp(createPhoneServices(parseApiUrl(API_URL), crashReporter));
