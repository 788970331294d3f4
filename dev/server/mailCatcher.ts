import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { html } from 'hono/html';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  code: string;
  html: string;
}

export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

const inboxPage = (mails: CaughtMail[]) =>
  html`<!doctype html>
    <meta http-equiv="refresh" content="3" />
    <title>Caught mail</title>
    <h1>Caught mail</h1>
    ${mails.length === 0 ? html`<p>Ask for a sign-in code and it appears here.</p>` : ''}
    ${mails.map(({ to, code }) => html`<p><a href="/mail/${to}">${to}</a>: <strong>${code}</strong></p>`)}`;

/** A real SMTP server that keeps what it is sent, and shows it at /mail. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void) {
  const mails: CaughtMail[] = [];
  const latestTo = (address: string) => mails.find(mail => mail.to === address);

  const smtp = new SMTPServer({
    // The library's own certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const parsed = await PostalMime.parse(await buffer(stream));
      const mail = {
        to: envelope.rcptTo[0]?.address ?? '',
        code: /\d{8}/.exec(parsed.text ?? '')?.[0] ?? '',
        html: parsed.html ?? '',
      };
      mails.unshift(mail);
      onMail?.(mail);
      done();
    },
  });
  const routes = new Hono()
    .get('/mail', context => context.html(inboxPage(mails)))
    .get('/mail/:to', context =>
      context.html(latestTo(context.req.param('to'))?.html ?? ''),
    )
    .get('/mail/:to/code', context =>
      context.text(latestTo(context.req.param('to'))?.code ?? ''),
    );
  const inbox = createServer(getRequestListener(routes.fetch));

  return {
    smtpUrl: `smtp://${await listenOnLoopback(smtp.server)}`,
    inboxUrl: `http://${await listenOnLoopback(inbox)}`,
    close() {
      smtp.close();
      inbox.close().closeAllConnections();
    },
  };
}
