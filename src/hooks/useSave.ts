import { useCallback } from 'react';
import type { Edit } from '@domain/records';
import type { Notice } from '@/store/atoms/prompts';
import { useNotice } from './usePrompts';
import { useAccount } from './useServices';

interface Confirmation extends Pick<Notice, 'message' | 'actions'> {
  canUndo?: boolean;
}

/** Stores edits on the device, all or none. Resolves false after showing a failure. */
export function useSave() {
  const { store } = useAccount();
  const { tell, tellFailure } = useNotice();
  return useCallback(
    async function save(
      edits: Edit[],
      confirmation?: Confirmation,
    ): Promise<boolean> {
      try {
        const reversal = await store.write(edits);
        if (confirmation) {
          const { message, actions = [], canUndo } = confirmation;
          tell(
            message,
            canUndo
              ? [...actions, { label: 'Undo', run: () => save(reversal) }]
              : actions,
          );
        }
        return true;
      } catch (error) {
        tellFailure(error);
        return false;
      }
    },
    [store, tell, tellFailure],
  );
}
