import { createStore } from 'jotai';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { OpenAccount } from '@/services/openAccount';
import { connectionAtom } from '@/store/atoms/account';
import { clockAtom } from '@/store/atoms/clock';
import { deviceStateAtom } from '@/store/atoms/device';
import { useServices } from './useServices';

const MINUTE_MS = 60_000;

function copyInto(atoms: ReturnType<typeof createStore>, account: OpenAccount) {
  atoms.set(deviceStateAtom, account.store.state.get());
  atoms.set(connectionAtom, account.sync.connection.get());
}

/** The atoms of one account, fed by its store, its sync engine and the clock. */
export function useAccountAtoms(account: OpenAccount) {
  const { now } = useServices();
  const [atoms] = useState(() => {
    const created = createStore();
    copyInto(created, account);
    created.set(clockAtom, now());
    return created;
  });

  useEffect(() => {
    const copy = () => copyInto(atoms, account);
    const subscriptions = [
      account.store.state.subscribe(copy),
      account.sync.connection.subscribe(copy),
    ];
    copy();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [account, atoms]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      clearTimeout(timer);
      atoms.set(clockAtom, now());
      // On the minute, so that Today rolls over at midnight.
      timer = setTimeout(tick, MINUTE_MS - (now() % MINUTE_MS));
    }
    tick();
    const foreground = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      tick();
      account.resume();
    });
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [account, atoms, now]);

  return atoms;
}
