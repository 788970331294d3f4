import type { SyncRequest } from '@domain/api';
import { keyOf, type Edit } from '@domain/records';
import type { KeyValueStorage } from '@/services/appServices';
import { unreachable } from '@/services/backend/request';
import {
  openDeviceStore,
  type DeviceStore,
} from '@/services/device/deviceStore';
import { createSingleTab } from '@/services/singleTab';
import { startSyncEngine, type SyncEngine } from '@/services/sync/syncEngine';
import { createMemoryStorage } from '../../support/deviceServices';
import { readDeviceRecords } from '../support/readDeviceRecords';
import { createConnectivity } from '../support/testNetwork';
import { DAYS, getMarker } from './editGenerator';
import type { Scheduler } from './scheduler';
import { USER, type SimulatedServer } from './simulatedServer';
import { createWriteLog } from './writeLog';

/** One run of the app, from its launch until it is killed. */
interface AppProcess {
  store?: DeviceStore;
  engine?: SyncEngine;
}

/** A real device store and sync engine. The scheduler orders each storage write and each message. */
export function createSimulatedDevice(
  scheduler: Scheduler,
  server: SimulatedServer,
) {
  const storage = createMemoryStorage();
  const { isOnline, connectivity } = createConnectivity();
  const writeLog = createWriteLog();
  const reportedErrors: Error[] = [];
  const faults = { clockSkewMs: 0, messageFaultRate: 0 };
  const hasMessageFault = () => scheduler.isChosen(faults.messageFaultRate);
  let currentProcess: AppProcess = {};

  /** Never resolves for a process that was killed. */
  async function waitForTurn(appProcess: AppProcess): Promise<void> {
    await scheduler.waitForTurn();
    if (appProcess !== currentProcess) await new Promise(() => {});
  }

  function openStorage(appProcess: AppProcess): KeyValueStorage {
    async function scheduleWrite(write: () => Promise<void>) {
      await waitForTurn(appProcess);
      await write();
    }
    return {
      ...storage,
      setMany: entries => scheduleWrite(() => storage.setMany(entries)),
      removeMany: keys => scheduleWrite(() => storage.removeMany(keys)),
    };
  }

  async function transmitMessage(signal?: AbortSignal): Promise<void> {
    await scheduler.waitForTurn();
    if (!isOnline.get() || signal?.aborted || hasMessageFault())
      throw unreachable();
  }

  const backend = {
    async sync(request: SyncRequest, signal: AbortSignal) {
      const markUploaded = writeLog.trackUpload();
      async function deliverRequest() {
        await transmitMessage();
        const reply = await server.sync(request);
        const rejectedKeys = reply.rejected.map(keyOf);
        request.writes
          .filter(change => !rejectedKeys.includes(keyOf(change)))
          .forEach(markUploaded);
        return reply;
      }
      // A duplicate, which may arrive after later requests.
      if (hasMessageFault()) deliverRequest().catch(() => {});
      const reply = await deliverRequest();
      await transmitMessage(signal);
      return reply;
    },
    async waitForChanges(cursor: string | null, signal: AbortSignal) {
      await transmitMessage(signal);
      const hasChanges = await server.waitForChanges(cursor, signal);
      await transmitMessage(signal);
      return hasChanges;
    },
  };

  const withRepeatedReplies = (store: DeviceStore): DeviceStore => ({
    ...store,
    async acceptReply(batch, reply) {
      await store.acceptReply(batch, reply);
      if (hasMessageFault())
        void scheduler
          .waitForTurn()
          .then(() => store.acceptReply(batch, reply));
    },
  });

  async function launchProcess(appProcess: AppProcess): Promise<void> {
    const services = {
      openStorage: () => openStorage(appProcess),
      tabs: createSingleTab(),
      now: () => Date.now() + faults.clockSkewMs,
      crashReporter: { record: (error: Error) => reportedErrors.push(error) },
      connectivity,
    };
    const store = await openDeviceStore(services, USER);
    await store.loadDays(DAYS);
    appProcess.store = store;
    appProcess.engine = startSyncEngine(
      services,
      withRepeatedReplies(store),
      backend,
    );
  }

  async function writeEdits(store: DeviceStore, edits: Edit[]): Promise<void> {
    const undoEdits = await store.write(edits);
    const records = await readDeviceRecords(storage);
    for (const undo of undoEdits) {
      const stored = records.find(record => keyOf(record) === keyOf(undo));
      if (!stored)
        throw new Error(`${keyOf(undo)} is confirmed but not stored`);
      writeLog.addWrite(stored, getMarker(undo), Date.now());
    }
  }

  return {
    storage,
    isOnline,
    faults,
    reportedErrors,
    findLostWrites: writeLog.findLostWrites,
    getStore: () => currentProcess.store,
    enterForeground: () => currentProcess.engine?.resume(),

    /** Kills the running process, wherever it is, and launches another. */
    restart(): void {
      currentProcess.engine?.stop();
      currentProcess = {};
      void launchProcess(currentProcess);
    },

    startWrite(edits: Edit[]): void {
      if (currentProcess.store)
        writeEdits(currentProcess.store, edits).catch((error: Error) =>
          reportedErrors.push(error),
        );
    },
  };
}
