import { randomInt, randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import type { SignInReply, SyncReply } from '@domain/api';
import { LIMITS } from '@domain/limits';
import { instantOf, type Change, type RecordType } from '@domain/records';
import { withReceipt } from '../../dev/receipts';

const YEAR_MS = 365 * 24 * 60 * 60_000;

/** A server under test, either in memory or over HTTP. */
export interface TestServer {
  fetch(path: string, init?: RequestInit): Promise<Response>;
  getSignInCode(email: string): Promise<string>;
}

export function connectToServer(address: {
  url: string;
  inboxUrl: string;
}): TestServer {
  return {
    fetch: (path, init) => fetch(address.url + path, init),
    async getSignInCode(email) {
      const response = await fetch(
        `${address.inboxUrl}/mail/${encodeURIComponent(email)}/code`,
      );
      return response.text();
    },
  };
}

export const generateEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** A random IP address from the documentation range gives each test its own sign-in quota. */
export const generateClientHeaders = () => ({
  'X-Forwarded-For': `2001:db8:${randomInt(9_999)}:${randomInt(9_999)}::1`,
});

/** Returns a function that sends a JSON request. A string `body` is sent verbatim. */
export function createRequestSender(
  server: TestServer,
  headers: Record<string, string> = generateClientHeaders(),
) {
  return async (method: string, path: string, body?: unknown) => {
    const response = await server.fetch(path, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: isJson ? JSON.parse(text) : null,
    };
  };
}

export function createApiClient(server: TestServer, signInReply: SignInReply) {
  const sendRequest = createRequestSender(server, {
    Authorization: `Bearer ${signInReply.accessToken}`,
  });

  async function postSync(
    writes: unknown[] = [],
    cursor: string | null = null,
  ): Promise<SyncReply> {
    const { status, body, text } = await sendRequest('POST', '/sync', {
      cursor,
      writes,
    });
    if (status !== 200)
      throw new Error(`POST /sync returned ${status}: ${text}`);
    return body;
  }

  async function pullChanges(startCursor: string | null = null) {
    let page = await postSync([], startCursor);
    const changes = [...page.changes];
    while (page.hasMore) {
      page = await postSync([], page.cursor);
      changes.push(...page.changes);
    }
    return { cursor: page.cursor, changes };
  }

  /** The data of every live record of one type. */
  async function listRecords(type: RecordType) {
    const { changes } = await pullChanges();
    return changes.flatMap(change =>
      change.type === type && 'data' in change ? [change.data] : [],
    );
  }

  async function pushChanges(changes: Change[]) {
    let cursor: string | null = null;
    for (const writes of chunk(changes, LIMITS.writesPerCall)) {
      const reply: SyncReply = await postSync(writes, cursor);
      if (reply.rejected.length > 0)
        throw new Error(
          `POST /sync rejected ${JSON.stringify(reply.rejected[0])}`,
        );
      cursor = reply.cursor;
    }
  }

  /** Needs a server with the stand-in purchase verifier. */
  async function setSubscriptionStatus(status: 'active' | 'expired') {
    const purchase = withReceipt({
      productId: 'yearly',
      originalTransactionId: `test:${signInReply.user.id}`,
      status,
      expiresAt: instantOf(Date.now() + YEAR_MS),
    });
    const response = await sendRequest('PUT', '/subscription', purchase);
    if (response.status !== 200)
      throw new Error(
        `PUT /subscription returned ${response.status}: ${response.text}`,
      );
  }

  return {
    ...signInReply,
    email: signInReply.user.email,
    sendRequest,
    postSync,
    pullChanges,
    listRecords,
    pushChanges,
    setSubscriptionStatus,
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Creates the account when `email` is new to the server. */
export async function signInOverApi(
  server: TestServer,
  email = generateEmail(),
) {
  const sendRequest = createRequestSender(server);
  await sendRequest('POST', '/auth/request-code', { email });
  const code = await server.getSignInCode(email);
  const { body } = await sendRequest('POST', '/auth/verify', { email, code });
  return createApiClient(server, body);
}
