import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { standInVerifier } from '../receipts';

export const DEV_SETTINGS = {
  MAIL_FROM: 'Gramsmith <sign-in@gramsmith.test>',
  AUTH_SECRET: 'for-development-only-and-known-to-everyone',
  LOG_LEVEL: 'warn',
};

/** The real server, with a verifier that accepts the stand-in store's receipts. */
export const startDevServer = (
  settings: Record<string, string | undefined>,
  webRoot: string | null = null,
) =>
  startServer(readSettings({ ...DEV_SETTINGS, ...settings }), {
    purchaseVerifier: standInVerifier,
    webRoot,
  });
