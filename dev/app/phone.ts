import 'react-native-get-random-values';
import { DevSettings, NativeModules } from 'react-native';
import { registerApp } from '@/native/registerApp';
import { createPhoneServices } from '@/native/services';
import { createStandInBilling, OUTCOMES } from './standInBilling';

const DEV_API_PORT = 8787;

// The dev API runs on the host that Metro served this bundle from.
const bundleUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const apiUrl = `http://${bundleUrl.hostname}:${DEV_API_PORT}`;

let purchaseOutcome: (typeof OUTCOMES)[number] = 'succeed';
for (const outcome of OUTCOMES) {
  DevSettings.addMenuItem(`Purchases: ${outcome}`, () => {
    purchaseOutcome = outcome;
  });
}

const services = createPhoneServices(apiUrl, {
  record: error => console.warn(error),
});
registerApp({
  ...services,
  billing: createStandInBilling(services, () => purchaseOutcome),
});
