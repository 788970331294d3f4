import type { User } from '@domain/api';
import type { AppServices } from './appServices';
import type { SignInEnd } from './backend/backend';
import { unreadable, writeEntries } from './device/transaction';
import { PlainError, reportError } from './errors';
import { createObservable } from './observable';
import { openAccount, type OpenAccount } from './openAccount';

export const SESSION_STORAGE = 'gramsmith';
const KEY = 'session';

export type Leaving = SignInEnd | 'signedOut';

/** Who is signed in on this device, or how the last sign-in ended. */
type StoredSession = { user: User } | { left: Leaving; email?: string } | null;

export type SessionState =
  | { status: 'starting' }
  | { status: 'failed'; message: string }
  | { status: 'signedOut'; left?: Leaving; email?: string }
  | { status: 'open'; account: OpenAccount };

export function createSession(services: AppServices) {
  const { backend, tabs, crashReporter } = services;
  const storage = services.openStorage(SESSION_STORAGE);
  const state = createObservable<SessionState>({ status: 'starting' });
  let channel: ReturnType<typeof tabs.channel> | null = null;
  let account: OpenAccount | null = null;

  const readSession = async () =>
    JSON.parse((await storage.getMany([KEY]))[KEY] ?? 'null') as StoredSession;

  async function writeSession(stored: StoredSession): Promise<void> {
    await writeEntries(storage, { [KEY]: JSON.stringify(stored) });
    channel?.post([]);
  }

  function closeAccount(): void {
    account?.close();
    account = null;
  }

  /** Makes a change, then brings this tab in line with the stored session. */
  const settle = (change?: () => Promise<void>) =>
    tabs
      .lock(SESSION_STORAGE, async () => {
        await change?.();
        const stored = await readSession();
        if (!stored || !('user' in stored)) {
          closeAccount();
          state.set({ status: 'signedOut', ...stored });
        } else if (stored.user.id !== account?.userId) {
          closeAccount();
          const opened: OpenAccount = await openAccount(
            services,
            stored.user,
            end => leave(opened, end),
          );
          account = opened;
          state.set({ status: 'open', account });
        }
      })
      .catch((error: unknown) => {
        closeAccount();
        reportError(crashReporter, error, 'opening the account');
        const { message } =
          error instanceof PlainError ? error : unreadable(error);
        state.set({ status: 'failed', message });
      });

  /** An expired sign-in keeps the data and its queue for the same person's return. */
  const leave = (leaving: OpenAccount, left: Leaving) =>
    settle(async () => {
      if (leaving !== account) return;
      closeAccount();
      const stored = await readSession();
      if (left !== 'expired') await leaving.store.erase();
      if (stored && 'user' in stored && stored.user.id === leaving.userId) {
        await writeSession({
          left,
          ...(left === 'expired' && { email: stored.user.email }),
        });
      }
    });

  /** Offline this fails, and is tried again at the next start. */
  async function tellServerOfSignOut(): Promise<void> {
    const isOwed = async () => {
      const stored = await readSession();
      return stored !== null && 'left' in stored && stored.left === 'signedOut';
    };
    if (!(await isOwed())) return;
    await backend.signOut();
    await settle(async () => {
      if (await isOwed()) await writeSession(null);
    });
  }

  return {
    state,
    /** Returns the undo. */
    start(): () => void {
      channel = tabs.channel(SESSION_STORAGE, () => settle());
      settle()
        .then(tellServerOfSignOut)
        .catch(() => {});
      return () => {
        channel?.close();
        closeAccount();
      };
    },
    retry: () => settle(),
    requestCode: backend.requestCode,
    async signIn(email: string, code: string): Promise<void> {
      const user = await backend.verifyCode(email, code);
      await settle(() => writeSession({ user }));
    },
    async signOut(leaving: OpenAccount): Promise<void> {
      await leave(leaving, 'signedOut');
      await tellServerOfSignOut().catch(() => {});
    },
    async deleteAccount(leaving: OpenAccount): Promise<void> {
      await leaving.backend.deleteAccount();
      await leave(leaving, 'deleted');
    },
  };
}

export type Session = ReturnType<typeof createSession>;
