import type { Change } from '@domain/records';
import type { KeyValueStorage } from '@/services/appServices';
import {
  everyRecordKey,
  heldVersion,
  loadRecords,
} from '@/services/device/records';
import { Transaction } from '@/services/device/transaction';
import { sortByKey } from '../../support/syncRecords';

/** Every record and deletion in an account's `storage`, sorted by key. */
export async function readDeviceRecords(
  storage: KeyValueStorage,
): Promise<Change[]> {
  const tx = new Transaction(storage);
  const keys = await everyRecordKey(tx);
  await loadRecords(tx, keys);
  return sortByKey(keys.flatMap(key => heldVersion(tx, key) ?? []));
}
