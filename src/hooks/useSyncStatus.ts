import { useAtomValue } from 'jotai';
import pluralize from 'pluralize';
import type { RecordKey } from '@domain/records';
import type { IconName } from '@/components/layout/Icon';
import {
  connectionAtom,
  progressAtom,
  rejectedAtom,
  waitingAtom,
} from '@/store/atoms/account';
import { useNotice } from './usePrompts';
import { useAccount } from './useServices';

export function useSyncStatus() {
  const { store, sync } = useAccount();
  const { tellFailure } = useNotice();
  const { online, problem } = useAtomValue(connectionAtom);
  const waiting = useAtomValue(waitingAtom);
  const progress = useAtomValue(progressAtom);
  const rejected = [...useAtomValue(rejectedAtom).values()];

  function summarise(): [IconName, string] {
    const queue = `${pluralize('change', waiting, true)} waiting`;
    const andQueue = waiting > 0 ? ` · ${queue}` : '';
    if (rejected.length > 0)
      return [
        'alert-circle',
        `${pluralize('change', rejected.length, true)} not accepted`,
      ];
    if (!online) return ['cloud-off', `Offline${andQueue}`];
    if (problem) return ['cloud-off', `Can’t sync now${andQueue}`];
    if (waiting > 0) return ['upload-cloud', queue];
    if (progress < 1)
      return [
        'download-cloud',
        `Getting your history, ${Math.floor(progress * 100)}%`,
      ];
    return ['check-circle', 'All changes synced'];
  }
  const [icon, summary] = summarise();

  return {
    icon,
    summary,
    progress,
    problem,
    rejected,
    /** Worth a line on Today, where a write on its way is not. */
    isNotable:
      rejected.length > 0 || !online || problem !== null || progress < 1,
    retryNow: sync.resume,
    settle: (record: RecordKey, choice: 'retry' | 'discard') =>
      store.settleRejected(record, choice).catch(tellFailure),
  };
}
