import type { ChangeFeed, Stores } from '../../stores';
import type { Database } from '../database';
import { accountStore } from './accountStore';
import { catalogueStore } from './catalogueStore';
import { createPublisher } from './changeFeed';
import { createRecordStore } from './recordStore';
import { codeStore, signInStore } from './signInStores';

export const createPostgresStores = (
  db: Database,
  { subscribe }: Pick<ChangeFeed, 'subscribe'>,
): Stores => ({
  accounts: accountStore(db),
  codes: codeStore(db),
  signIns: signInStore(db),
  records: createRecordStore(db),
  catalogue: catalogueStore(db),
  feed: { subscribe, publish: createPublisher(db) },
  async ping() {
    await db.execute('select 1');
  },
});
