import { randomInt, randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import type { SignInReply, SyncReply } from '@domain/api';
import { LIMITS } from '@domain/limits';
import type { Change } from '@domain/records';

/** A server under test: in memory, or over HTTP. */
export interface Site {
  fetch(path: string, init?: RequestInit): Promise<Response> | Response;
  codeFor(email: string): Promise<string>;
}

export const siteAt = ({
  url,
  inboxUrl,
}: {
  url: string;
  inboxUrl: string;
}): Site => ({
  fetch: (path, init) => fetch(url + path, init),
  codeFor: async email =>
    (await fetch(`${inboxUrl}/mail/${encodeURIComponent(email)}/code`)).text(),
});

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** A made-up client, in the range kept for documentation. It is only ever a header. */
export const asNewClient = () => ({
  'X-Forwarded-For': `2001:db8:${randomInt(9_999)}:${randomInt(9_999)}::1`,
});

export function caller(
  site: Site,
  headers: Record<string, string> = asNewClient(),
) {
  return async (method: string, path: string, body?: unknown) => {
    const response = await site.fetch(path, {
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

export function clientWith(site: Site, signedIn: SignInReply) {
  const call = caller(site, {
    Authorization: `Bearer ${signedIn.accessToken}`,
  });

  async function sync(
    writes: unknown[] = [],
    cursor: string | null = null,
  ): Promise<SyncReply> {
    const { status, body, text } = await call('POST', '/sync', {
      cursor,
      writes,
    });
    if (status !== 200) throw new Error(`Sync answered ${status}: ${text}`);
    return body;
  }

  async function readAll(from: string | null = null) {
    const pages = [await sync([], from)];
    while (pages[0]?.hasMore) pages.unshift(await sync([], pages[0].cursor));
    return {
      cursor: pages[0]?.cursor ?? '',
      changes: pages.reverse().flatMap(page => page.changes),
    };
  }

  async function put(changes: Change[]) {
    let cursor: string | null = null;
    for (const writes of chunk(changes, LIMITS.writesPerCall)) {
      const reply: SyncReply = await sync(writes, cursor);
      if (reply.rejected.length > 0)
        throw new Error(JSON.stringify(reply.rejected[0]));
      cursor = reply.cursor;
    }
  }

  return { ...signedIn, email: signedIn.user.email, call, sync, readAll, put };
}

export async function signUp(site: Site, email = newEmail()) {
  const call = caller(site);
  await call('POST', '/auth/request-code', { email });
  const { body } = await call('POST', '/auth/verify', {
    email,
    code: await site.codeFor(email),
  });
  return clientWith(site, body);
}

export type ApiClient = ReturnType<typeof clientWith>;
