import { memoize } from 'es-toolkit';
import type { Edit } from '@domain/records';
import type { AppServices, Tabs } from '@/services/appServices';
import { createHttpBackend } from '@/services/backend/httpBackend';
import { tokensInMemory } from '@/services/backend/tokensInMemory';
import { getStorageName } from '@/services/device/deviceStore';
import { waitingIn } from '@/services/device/layout';
import { createSingleTab } from '@/services/singleTab';
import type { ApiClient, TestServer } from '../../support/apiClient';
import {
  createMemoryStorage,
  createTestHttpClient,
} from '../../support/deviceServices';
import { getRelativeDay } from '../../support/records';
import { launchDevice, loadEntries } from '../../support/testDevice';
import { waitUntil } from '../../support/waitUntil';
import { readDeviceRecords } from './readDeviceRecords';
import { createTestNetwork, type TestNetwork } from './testNetwork';

const stopFunctions: (() => void)[] = [];

afterEach(() => {
  for (const stop of stopFunctions.splice(0)) stop();
});

export async function launchApp(
  network: TestNetwork,
  services: Partial<AppServices>,
) {
  const device = await launchDevice(network, {
    connectivity: network.connectivity,
    ...services,
  });
  stopFunctions.push(device.stop);
  const getStorage = (userId = device.account.userId) =>
    device.services.openStorage(getStorageName(userId));
  const getQueueLength = () => waitingIn(device.account.store.syncState());

  return Object.assign(device, {
    network,
    getStorage,
    getQueueLength,
    writeEdits: (edits: Edit[]) => device.account.store.write(edits),
    readRecords: () => readDeviceRecords(getStorage()),
    loadEntries: (day = getRelativeDay(0)) =>
      loadEntries(device.account.store, day),
    waitForUpload: () => waitUntil(() => expect(getQueueLength()).toBe(0)),
    waitForSessionState: (expected: object) =>
      waitUntil(() =>
        expect(device.session.state.get()).toMatchObject(expected),
      ),
  });
}

type App = Awaited<ReturnType<typeof launchApp>>;

export function restartApp(app: App) {
  app.stop();
  return launchApp(app.network, app.services);
}

/** A phone that is signed in to `account` and has finished its first sync. */
export async function startPhone(
  server: TestServer,
  account: ApiClient,
  services: Partial<AppServices> = {},
) {
  const phone = await launchApp(createTestNetwork(server), services);
  await phone.signIn(account.email);
  await phone.account.sync.syncNow();
  return phone;
}

/** Web Locks and BroadcastChannel, in memory. */
function createSharedTabs(): Tabs {
  const getListeners = memoize(
    (_name: string) => new Set<(message: string[]) => void>(),
  );
  return {
    lock: createSingleTab().lock,
    channel(name, onMessage) {
      const listeners = getListeners(name).add(onMessage);
      return {
        post(message) {
          for (const listener of listeners)
            if (listener !== onMessage) setImmediate(listener, message);
        },
        close: () => listeners.delete(onMessage),
      };
    },
  };
}

/** A browser profile. Its tabs share storage, locks and the cookie. */
export function createBrowser(server: TestServer) {
  const network = createTestNetwork(server);
  const sharedServices = {
    openStorage: memoize((_name: string) => createMemoryStorage()),
    tabs: createSharedTabs(),
  };
  return {
    network,
    openTab: () =>
      launchApp(network, {
        ...sharedServices,
        backend: createHttpBackend(
          createTestHttpClient(network),
          tokensInMemory({ usesCookie: true }),
        ),
      }),
  };
}
