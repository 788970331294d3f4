import { atom } from 'jotai';
import { isPremium } from '@domain/caps';
import { waitingIn, WHOLE } from '@/services/device/layout';
import type { Connection } from '@/services/sync/syncEngine';
import { clockAtom } from './clock';
import { deviceStateAtom, liveRecords, shelvedAtom } from './device';

const syncStateAtom = atom(get => {
  const state = get(deviceStateAtom).sync?.[WHOLE];
  if (!state) throw new Error('No account is open');
  return state;
});

export const userAtom = atom(get => get(syncStateAtom).user);
export const premiumAtom = atom(get =>
  isPremium(get(userAtom), get(clockAtom)),
);

const settingsAtom = shelvedAtom('settings');
export const defaultUnitAtom = atom(
  get =>
    liveRecords<'settings'>(get(settingsAtom).values())[0]?.defaultUnit ?? 'g',
);

export const connectionAtom = atom<Connection>({ online: true, problem: null });
export const onlineAtom = atom(get => get(connectionAtom).online);
export const waitingAtom = atom(get => waitingIn(get(syncStateAtom)));
export const progressAtom = atom(get => get(syncStateAtom).progress);
export const hasCaughtUpAtom = atom(get => get(syncStateAtom).hasCaughtUp);
export const rejectedAtom = shelvedAtom('rejected');
