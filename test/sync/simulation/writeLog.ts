import { keyOf, type Change } from '@domain/records';
import { MINUTE_MS } from '../../support/syncRecords';
import { getMarker } from './editGenerator';

// Uses nothing from domain/merge.ts, so that a fault there cannot hide itself.

interface ConfirmedWrite {
  key: string;
  /** The marker of the version that the user saw and overwrote. */
  replacedMarker: string | null;
  /** The earliest updatedAt that the record's final version may have. */
  minUpdatedAt: string;
  isAhead: boolean;
}

/** The writes that one device confirmed to its user. */
export function createWriteLog() {
  const writes: ConfirmedWrite[] = [];

  return {
    addWrite(stored: Change, replacedMarker: string | null, storedAt: number) {
      writes.push({
        key: keyOf(stored),
        replacedMarker,
        minUpdatedAt: stored.updatedAt,
        isAhead: Date.parse(stored.updatedAt) > storedAt + 5 * MINUTE_MS,
      });
    },

    /**
     * A write that was ahead may be uploaded with an earlier, corrected
     * updatedAt. Call this when a request is sent, and its result with each
     * change of that request that the server did not reject.
     */
    trackUpload() {
      const aheadWrites = writes.filter(write => write.isAhead);
      return (change: Change) => {
        for (const write of aheadWrites) {
          if (
            write.key === keyOf(change) &&
            change.updatedAt < write.minUpdatedAt
          )
            write.minUpdatedAt = change.updatedAt;
        }
      };
    },

    /** The writes whose record is missing, older than the write, or the version that it overwrote. */
    findLostWrites(finalChanges: Change[]): ConfirmedWrite[] {
      return writes.filter(({ key, minUpdatedAt, replacedMarker }) => {
        const final = finalChanges.find(change => keyOf(change) === key);
        return (
          !final ||
          final.updatedAt < minUpdatedAt ||
          (replacedMarker !== null && getMarker(final) === replacedMarker)
        );
      });
    },
  };
}
