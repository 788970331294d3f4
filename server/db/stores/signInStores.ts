import { and, eq, gt, not, or, sql } from 'drizzle-orm';
import type { CodeStore, SignInStore } from '../../stores';
import { drizzleOn, type Database } from '../database';
import { signInCodes as codes, signIns } from '../schema/accounts';
import { runTransaction } from '../transaction';

export const codeStore = (db: Database): CodeStore => ({
  add: (code, since, admits) =>
    runTransaction(db.$client, async client => {
      const tx = drizzleOn(client);
      await tx.execute(sql`select
        pg_advisory_xact_lock(1, hashtext(${code.clientHash})),
        pg_advisory_xact_lock(2, hashtext(${code.addressHash}))`);
      const recent = await tx
        .select()
        .from(codes)
        .where(
          and(
            gt(codes.createdAt, since),
            or(
              eq(codes.addressHash, code.addressHash),
              eq(codes.clientHash, code.clientHash),
            ),
          ),
        );
      if (!admits(recent)) return false;
      await tx.insert(codes).values(code);
      return true;
    }),
  async remove(id) {
    await db.delete(codes).where(eq(codes.id, id));
  },
  countTry: (addressHash, since) =>
    db
      .update(codes)
      .set({ tries: sql`${codes.tries} + 1` })
      .where(
        and(
          eq(codes.addressHash, addressHash),
          gt(codes.createdAt, since),
          not(codes.used),
        ),
      )
      .returning(),
  async use(id) {
    const { rowCount } = await db
      .update(codes)
      .set({ used: true })
      .where(and(eq(codes.id, id), not(codes.used)));
    return rowCount === 1;
  },
});

export const signInStore = (db: Database): SignInStore => ({
  async get(id) {
    const [signIn] = await db.select().from(signIns).where(eq(signIns.id, id));
    return signIn ?? null;
  },
  async add(signIn) {
    await db.insert(signIns).values(signIn);
  },
  async rotate(next) {
    await db
      .update(signIns)
      .set(next)
      .where(
        and(eq(signIns.id, next.id), eq(signIns.tokenHash, next.previousHash)),
      );
  },
  async remove(id) {
    await db.delete(signIns).where(eq(signIns.id, id));
  },
});
