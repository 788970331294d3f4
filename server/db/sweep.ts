import { lt } from 'drizzle-orm';
import { instantOf } from '@domain/records';
import { QUOTA_WINDOW_MS } from '../auth/signInCodes';
import type { Database } from './database';
import { signInCodes, signIns } from './schema/accounts';

/** A code outlives its ten minutes, because the hourly quotas count it. */
export async function sweepExpired(db: Database, now: number): Promise<void> {
  await db
    .delete(signInCodes)
    .where(lt(signInCodes.createdAt, instantOf(now - QUOTA_WINDOW_MS)));
  await db.delete(signIns).where(lt(signIns.expiresAt, instantOf(now)));
}
