import type { Context } from 'hono';
import type { Logger } from 'pino';
import type { Purchase, Subscription } from '@domain/api';
import type { Stores } from './stores';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface PurchaseVerifier {
  /** The subscription as the store knows it, or null for a false receipt. */
  verify(claim: Purchase): Promise<Subscription | null>;
}

/** Everything the routes need from outside. An entry point hands it in. */
export interface ServerServices {
  stores: Stores;
  mailer: Mailer;
  /** Without one, every claim is refused. */
  purchaseVerifier: PurchaseVerifier | null;
  authSecret: string;
  now(): number;
  clientAddress(context: Context): string;
  log: Logger;
  /** Aborted at shutdown, which releases the waiting devices. */
  closing: AbortSignal;
}
