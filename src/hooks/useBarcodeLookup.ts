import { useAtomValue } from 'jotai';
import { useRef, useState } from 'react';
import type { Food } from '@domain/records';
import { onlineAtom } from '@/store/atoms/account';
import { useFoods } from './useFoods';
import { useAccount } from './useServices';

export interface Lookup {
  digits: string;
  status: 'asking' | 'missing' | 'failed';
}

/** The user's own food wins, offline too. An outage is never a miss. */
export function useBarcodeLookup(onFound: (food: Food) => void) {
  const { backend } = useAccount();
  const { library, cache } = useFoods();
  const online = useAtomValue(onlineAtom);
  const [lookup, setLookup] = useState<Lookup | null>(null);
  // A camera reports one code many times before the screen can react.
  const isAsking = useRef(false);

  /** Null for a miss, undefined when nobody could be asked. */
  async function find(digits: string): Promise<Food | null | undefined> {
    const { mine, cached } = library.withBarcode(digits);
    return (
      mine ??
      (online ? backend.findByBarcode(digits).catch(() => cached) : cached)
    );
  }

  async function lookUp(digits: string) {
    if (isAsking.current) return;
    isAsking.current = true;
    setLookup({ digits, status: 'asking' });
    const food = await find(digits);
    if (food && (await cache(food)))
      return onFound(library.preferred(food.id) ?? food);
    setLookup({ digits, status: food === null ? 'missing' : 'failed' });
    isAsking.current = false;
  }

  return { lookup, lookUp, scanAgain: () => setLookup(null) };
}
