import type { ChangeFeed, Stores } from '../../stores';
import type { Database } from '../database';
import { accountStore } from './accountStore';
import { catalogueStore } from './catalogueStore';
import { recordStore } from './recordStore';
import { codeStore, signInStore } from './signInStores';

export const createPostgresStores = (
  db: Database,
  feed: ChangeFeed,
): Stores => ({
  accounts: accountStore(db),
  codes: codeStore(db),
  signIns: signInStore(db),
  records: recordStore(db),
  catalogue: catalogueStore(db),
  feed,
  async ping() {
    await db.execute('select 1');
  },
});
