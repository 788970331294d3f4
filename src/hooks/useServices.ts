import {
  createContext,
  useContext,
  useSyncExternalStore,
  type Context,
} from 'react';
import type { AppServices } from '@/services/appServices';
import type { OpenAccount } from '@/services/openAccount';
import type { Session } from '@/services/session';

export const ServicesContext = createContext<AppServices | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const AccountContext = createContext<OpenAccount | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (!value) throw new Error('Rendered outside its provider');
  return value;
}

export const useServices = () => useProvided(ServicesContext);
export const useSession = () => useProvided(SessionContext);
export const useAccount = () => useProvided(AccountContext);

export function useSessionState() {
  const { state } = useSession();
  return useSyncExternalStore(state.subscribe, state.get);
}
