import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { Change, Food } from '@domain/records';
// App loads this lazily. Importing it here keeps its transform time out of the first test.
import '@/navigation/SignedInApp';
import type { AppServices } from '@/services/appServices';
import { createSession } from '@/services/session';
import { App } from '../../../App';
import { signInOverApi } from '../../support/apiClient';
import { createDeviceServices } from '../../support/deviceServices';
import {
  createMemoryServer,
  type MemoryServer,
} from '../../support/memoryServer';
import { buildGoalRecord } from '../../support/records';

let server: MemoryServer | undefined;

// Sync, storage and transitions update state on their own timers, outside any act() scope.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
afterEach(() => server?.close());

export function renderSignedOutApp(catalogueFoods: Food[] = []) {
  server = createMemoryServer({ catalogueFoods });
  render(<App services={createDeviceServices(server)} />);
  return server;
}

interface SignedInOptions {
  /** The gramsmith:// link that launches the app. */
  path?: string;
  records?: Change[];
  services?: Partial<AppServices>;
}

/** Launches the app on a device with a stored session, for an account with a daily goal and `records`. */
export async function renderSignedInApp({
  path = '',
  records = [],
  services: overrides,
}: SignedInOptions = {}) {
  server = createMemoryServer();
  const { email, pushChanges } = await signInOverApi(server);
  await pushChanges([buildGoalRecord(), ...records]);

  const services = createDeviceServices(server, overrides);
  const session = createSession(services);
  const stopSession = session.start();
  await session.requestCode(email);
  await session.signIn(email, await server.getSignInCode(email));
  stopSession();

  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce(`gramsmith://${path}`);
  render(<App services={services} />);
}

export const findHeading = (name: string | RegExp) =>
  screen.findByRole('heading', { name });

export async function pressElement(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name: string | RegExp) =>
  pressElement('button', name);

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
