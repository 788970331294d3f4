import { randomInt, randomUUID } from 'node:crypto';
import { instantOf } from '@domain/records';
import { CODE_DIGITS, CODE_MINUTES } from '@domain/schemas/signIn';
import { describeError } from '../db/errors';
import { ApiError } from '../http/failures';
import type { ServerServices } from '../services';
import type { SignInCode } from '../stores';
import { keyedHash } from './keyedHash';
import { signInMail } from './signInMail';

export const QUOTA_WINDOW_MS = 60 * 60_000;
const QUOTAS = { addressFromClient: 5, address: 20, client: 200 };
const MOST_TRIES = 5;

function withinQuotas(code: SignInCode, recent: SignInCode[]): boolean {
  const sameClient = (other: SignInCode) =>
    other.clientHash === code.clientHash;
  const forAddress = recent.filter(
    other => other.addressHash === code.addressHash,
  );
  return (
    forAddress.filter(sameClient).length < QUOTAS.addressFromClient &&
    forAddress.length < QUOTAS.address &&
    recent.filter(sameClient).length < QUOTAS.client
  );
}

export function createSignInCodes(services: ServerServices) {
  const { stores, mailer, authSecret, now, log } = services;
  const addressHash = (email: string) =>
    keyedHash(authSecret, 'address', email);
  const codeHash = (email: string, digits: string) =>
    keyedHash(authSecret, 'code', `${digits}:${email}`);

  return {
    async send(email: string, client: string): Promise<void> {
      const digits = String(randomInt(10 ** CODE_DIGITS)).padStart(
        CODE_DIGITS,
        '0',
      );
      const code = {
        id: randomUUID(),
        addressHash: addressHash(email),
        clientHash: keyedHash(authSecret, 'client', client),
        codeHash: codeHash(email, digits),
        createdAt: instantOf(now()),
        tries: 0,
        used: false,
      };
      const added = await stores.codes.add(
        code,
        instantOf(now() - QUOTA_WINDOW_MS),
        recent => withinQuotas(code, recent),
      );
      if (!added) {
        throw new ApiError(
          429,
          'too_many_codes',
          'Too many codes were requested. Try again in an hour.',
        );
      }
      try {
        await mailer.send(signInMail(email, digits));
      } catch (error) {
        log.error(describeError(error), 'the sign-in mail could not be sent');
        await stores.codes.remove(code.id);
        throw new ApiError(
          503,
          'mail_unavailable',
          'We couldn’t send the e-mail, try again.',
        );
      }
    },

    /** Throws unless the code is good, and uses it up. */
    async redeem(email: string, digits: string): Promise<void> {
      const live = await stores.codes.countTry(
        addressHash(email),
        instantOf(now() - CODE_MINUTES * 60_000),
      );
      const open = live.filter(code => code.tries <= MOST_TRIES);
      if (live.length > 0 && open.length === 0) {
        throw new ApiError(
          429,
          'too_many_tries',
          'Too many wrong tries. Ask for a new code.',
        );
      }
      const match = open.find(
        code => code.codeHash === codeHash(email, digits),
      );
      if (!match || !(await stores.codes.use(match.id))) {
        throw new ApiError(
          400,
          'wrong_code',
          'That code is wrong or has expired.',
        );
      }
    },
  };
}
