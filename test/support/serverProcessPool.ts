import { createScratchDatabase } from '../../dev/server/localDatabase';
import { startMailCatcher } from '../../dev/server/mailCatcher';
import { connectToServer } from './apiClient';
import { startServerProcess, type ServerProcess } from './serverProcess';

/** Server processes that share one scratch database and one SMTP server. */
export async function createServerProcessPool() {
  const database = await createScratchDatabase();
  const mail = await startMailCatcher();
  const processes: ServerProcess[] = [];

  return {
    database,
    async startServer(
      settings: Record<string, string> = {},
      nodeArguments?: string[],
    ) {
      const server = await startServerProcess(
        { DATABASE_URL: database.url, SMTP_URL: mail.smtpUrl, ...settings },
        nodeArguments,
      );
      processes.push(server);
      return {
        ...server,
        ...connectToServer({ url: server.url, inboxUrl: mail.inboxUrl }),
      };
    },
    async close() {
      await Promise.all(processes.map(server => server.stop()));
      mail.close();
      await database.drop();
    },
  };
}
