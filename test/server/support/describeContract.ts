import {
  signInOverApi,
  type ApiClient,
  type TestServer,
} from '../../support/apiClient';
import { createMemoryServer } from '../../support/memoryServer';
import { startPostgresServer } from '../../support/postgresServer';

const SERVER_FACTORIES = {
  'in memory': createMemoryServer,
  'on PostgreSQL': startPostgresServer,
};

export interface ContractContext {
  server: TestServer;
  /** A new, empty, free account for each test. */
  account: ApiClient;
  /** Moves the server's clock forward until the end of the test. */
  advanceClock(durationMs: number): void;
}

/** Defines the same tests for the in-memory stores and the PostgreSQL stores. */
export function describeContract(
  title: string,
  defineTests: (context: ContractContext) => void,
) {
  describe.each(Object.entries(SERVER_FACTORIES))(
    `${title}, %s`,
    (_name, startServer) => {
      let clockOffsetMs = 0;
      let closeServer: () => unknown;
      const context = {
        advanceClock(durationMs) {
          clockOffsetMs += durationMs;
        },
      } as ContractContext;

      beforeAll(async () => {
        const server = await startServer({
          now: () => Date.now() + clockOffsetMs,
        });
        context.server = server;
        closeServer = server.close;
      });
      beforeEach(async () => {
        clockOffsetMs = 0;
        context.account = await signInOverApi(context.server);
      });
      afterAll(() => closeServer());

      defineTests(context);
    },
  );
}

/** For `toMatchObject` on a response. */
export const buildFailure = (
  status: number,
  code: string,
  message: unknown = expect.any(String),
) => ({ status, body: { error: { code, message } } });
