import type { User } from '@domain/api';
import type { AppServices } from './appServices';
import type { SignInEnd } from './backend/backend';
import { openDeviceStore } from './device/deviceStore';
import { startPurchaseRecorder } from './purchases';
import { startSyncEngine } from './sync/syncEngine';

/** Opens a user's data without the network, and starts the work that runs behind it. */
export async function openAccount(
  services: AppServices,
  user: User,
  onEnded: (end: SignInEnd) => void,
) {
  const store = await openDeviceStore(services, user);
  const backend = services.backend.forAccount(user.id, onEnded);
  const sync = startSyncEngine(services, store, backend);
  const purchases = startPurchaseRecorder(services.billing, store, backend);
  return {
    userId: user.id,
    store,
    backend,
    sync,
    purchases,
    /** For a return to the foreground. */
    resume() {
      sync.resume();
      purchases.resume();
    },
    close() {
      sync.stop();
      purchases.stop();
      store.close();
    },
  };
}

export type OpenAccount = Awaited<ReturnType<typeof openAccount>>;
