import type { Day } from '@domain/days';
import type { AppServices } from '@/services/appServices';
import type { DeviceStore } from '@/services/device/deviceStore';
import { createSession } from '@/services/session';
import type { TestServer } from './apiClient';
import { createDeviceServices } from './deviceServices';

/** Launches the app's session. Pass the `services` of a stopped device to restart it. */
export async function launchDevice(
  server: TestServer,
  overrides: Partial<AppServices> = {},
) {
  const services = createDeviceServices(server, overrides);
  const session = createSession(services);
  const hasStarted = new Promise<void>(resolve =>
    session.state.subscribe(resolve),
  );
  const stop = session.start();
  await hasStarted;

  return {
    services,
    session,
    stop,
    get account() {
      const state = session.state.get();
      if (state.status !== 'open')
        throw new Error(`The session status is "${state.status}", not "open"`);
      return state.account;
    },
    async signIn(email: string) {
      await session.requestCode(email);
      await session.signIn(email, await server.getSignInCode(email));
    },
  };
}

/** The entries of `day`, as the screens get them. */
export async function loadEntries(store: DeviceStore, day: Day) {
  await store.loadDays([day]);
  return Object.values(store.state.get().day?.[day] ?? {});
}
