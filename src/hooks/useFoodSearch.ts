import { uniqBy } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo, useState } from 'react';
import { editedCopyId } from '@domain/foods';
import type { Food } from '@domain/records';
import { onlineAtom } from '@/store/atoms/account';
import { foodLibraryAtom } from '@/store/atoms/foodLibrary';
import { useAccount } from './useServices';

const TYPING_PAUSE_MS = 120;
const MOST_LOCAL = 20;

export const DATABASE_UNREACHABLE = "Couldn't reach food database, try again";

interface Reply {
  words: string;
  attempt: number;
  /** Null when the search failed. */
  foods: Food[] | null;
}

function useDatabaseSearch(words: string) {
  const { backend } = useAccount();
  const online = useAtomValue(onlineAtom);
  const [reply, setReply] = useState<Reply | null>(null);
  const [attempt, setAttempt] = useState(0);
  const isAsking = online && words !== '';

  useEffect(() => {
    if (!isAsking) return;
    const request = new AbortController();
    const timer = setTimeout(async () => {
      const foods = await backend
        .searchFoods(words, request.signal)
        .catch(() => null);
      // A late reply never replaces a newer one.
      if (!request.signal.aborted) setReply({ words, attempt, foods });
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [backend, words, attempt, isAsking]);

  const isCurrent = reply?.words === words && reply.attempt === attempt;
  // The last results stay while a word is being typed, but never for another food.
  const isRelated =
    !!reply && (words.startsWith(reply.words) || reply.words.startsWith(words));
  return {
    online,
    foods: isAsking && isRelated ? reply.foods : null,
    isLoading: isAsking && !isCurrent,
    hasFailed: isAsking && isCurrent && reply.foods === null,
    retry: () => setAttempt(attempt + 1),
  };
}

/** The user's own foods, then recent ones, then the database. */
export function useFoodSearch(words: string, slotId: string | null) {
  const library = useAtomValue(foodLibraryAtom);
  const { foods: found, ...status } = useDatabaseSearch(words);
  const usesCache = !status.online || status.hasFailed;

  // Ranked once for each query, so that rows don't move under a thumb that is logging them.
  const rank = () => ({
    words,
    slotId,
    foods: library.recent(words, slotId, MOST_LOCAL),
  });
  const [ranked, setRanked] = useState(rank);
  if (ranked.words !== words || ranked.slotId !== slotId) setRanked(rank());

  const sections = useMemo(() => {
    const recent = uniqBy(
      ranked.foods.flatMap(food => library.preferred(food.id) ?? []),
      food => food.id,
    );
    const database =
      words && usesCache
        ? library.cached(words).slice(0, MOST_LOCAL)
        : (found ?? []);
    const copies = database.flatMap(
      food => library.find(editedCopyId(food.id)) ?? [],
    );
    const mine = {
      title: 'My foods',
      foods: [...library.mine(words).slice(0, MOST_LOCAL), ...copies],
    };
    const eaten = { title: 'Recent', foods: recent };
    const ordered = words
      ? [
          mine,
          eaten,
          {
            title: usesCache ? 'On this device' : 'Food database',
            foods: database,
          },
        ]
      : [eaten, mine];

    const rows = uniqBy(
      ordered.flatMap(({ title, foods }) =>
        foods.map(food => ({
          title,
          food,
          isRecent: recent.some(({ id }) => id === food.id),
        })),
      ),
      row => row.food.id,
    );
    const shown = words ? rows : rows.slice(0, MOST_LOCAL);
    return ordered
      .map(({ title }) => ({
        title,
        rows: shown.filter(row => row.title === title),
      }))
      .filter(section => section.rows.length > 0);
  }, [library, ranked, words, found, usesCache]);

  return { sections, ...status };
}
