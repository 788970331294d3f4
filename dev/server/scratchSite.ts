import { withSession } from '../../server/db/database';
import { startDevServer } from './devServer';
import { createScratchDatabase } from './localDatabase';
import { startMailCatcher } from './mailCatcher';
import { loadSampleProducts } from './sampleProducts';

/** The real server on a database and a mail catcher of its own. */
export async function startScratchSite(webRoot: string | null = null) {
  const database = await createScratchDatabase();
  const mail = await startMailCatcher();
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: mail.smtpUrl,
    PORT: '0',
    // Lets each test be a client of its own, under its own quota of codes.
    TRUSTED_PROXIES: 'loopback',
  };
  const server = await startDevServer(settings, webRoot);
  await withSession(database.url, loadSampleProducts);
  return {
    url: server.url,
    db: server.db,
    inboxUrl: mail.inboxUrl,
    settings,
    async close() {
      await server.close();
      mail.close();
      await database.drop();
    },
  };
}
