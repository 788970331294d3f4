import { createHmac } from 'node:crypto';

/** The purpose keeps a hash made for one use from passing for another. */
export const keyedHash = (secret: string, purpose: string, value: string) =>
  createHmac('sha256', secret).update(`${purpose}:${value}`).digest('hex');
