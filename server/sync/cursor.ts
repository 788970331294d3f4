import { badRequest } from '../http/failures';

export interface Cursor {
  epoch: string;
  premium: boolean;
  /** The counter when the device first synced. It holds nothing older that it was not sent. */
  joinedAt: number;
  /** The last write that the device has passed. */
  seq: number;
}

const CURSOR = /^([\w-]{1,80})\.([pf])\.(\d{1,15})\.(\d{1,15})$/;

export const writeCursor = ({ epoch, premium, joinedAt, seq }: Cursor) =>
  `${epoch}.${premium ? 'p' : 'f'}.${joinedAt}.${seq}`;

export function readCursor(sent: string | null | undefined): Cursor | null {
  if (!sent) return null;
  const [, epoch, tier, joinedAt, seq] = CURSOR.exec(sent) ?? [];
  if (!epoch) throw badRequest('cursor must be one that this server gave');
  return {
    epoch,
    premium: tier === 'p',
    joinedAt: Number(joinedAt),
    seq: Number(seq),
  };
}
