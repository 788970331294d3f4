import { range, uniqBy } from 'es-toolkit';
import { LIMITS } from '@domain/limits';
import { keyOf } from '@domain/records';
import { waitingIn, WHOLE } from '@/services/device/layout';
import { DAY_MS, MINUTE_MS, sortByKey } from '../../support/syncRecords';
import { readDeviceRecords } from '../support/readDeviceRecords';
import { createEditGenerator } from './editGenerator';
import { createScheduler } from './scheduler';
import { createSimulatedDevice } from './simulatedDevice';
import { createSimulatedServer } from './simulatedServer';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 200);
const DEVICE_COUNT = 3;
const STEP_COUNT = 150;
const START_TIME = Date.parse('2027-01-07T12:00:00.000Z');

/** Each action is listed as many times as its weight. */
function createActions(scheduler, server) {
  const { getRandom, pickItem } = scheduler;
  const generateEdit = createEditGenerator(scheduler);
  let backup = [];

  function writeEdits(device) {
    const edits = range(pickItem([1, 1, 3])).map(generateEdit);
    device.startWrite(uniqBy(edits, keyOf));
  }
  function skewClock(device) {
    const maxSkewMs = pickItem([0, 10 * MINUTE_MS, DAY_MS]);
    device.faults.clockSkewMs = Math.round((2 * getRandom() - 1) * maxSkewMs);
  }
  async function advanceHours() {
    // No request stays in flight for hours.
    await scheduler.resumeTasks();
    jest.advanceTimersByTime(Math.round((getRandom() * DAY_MS) / 4));
  }

  return [
    [40, () => scheduler.resumeTasks(pickItem([1, 3, 20]))],
    [25, writeEdits],
    [12, () => jest.advanceTimersByTime(pickItem([1, 300, 5_000]))],
    [6, device => device.isOnline.set(!device.isOnline.get())],
    [5, device => device.restart()],
    [4, skewClock],
    [2, device => device.enterForeground()],
    [1, advanceHours],
    [1, () => server.setSubscriptionStatus(pickItem(['active', 'expired']))],
    [1, async () => (backup = await server.listRows())],
    // A restore makes devices send everything again, which would hide a lost upload.
    [pickItem([0, 0, 1]), () => server.restoreBackup(backup)],
  ].flatMap(([weight, action]) => Array(weight).fill(action));
}

async function runSimulation(seed) {
  const scheduler = createScheduler(seed);
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick'] });
  jest.spyOn(Math, 'random').mockImplementation(scheduler.getRandom);

  const server = await createSimulatedServer();
  const devices = range(DEVICE_COUNT).map(() =>
    createSimulatedDevice(scheduler, server),
  );
  for (const device of devices) {
    device.faults.messageFaultRate = scheduler.pickItem([0, 0.1, 0.3]);
    device.restart();
  }

  const actions = createActions(scheduler, server);
  for (let step = 0; step < STEP_COUNT; step++) {
    await scheduler.flushMicrotasks();
    await scheduler.pickItem(actions)(scheduler.pickItem(devices));
  }

  // The network recovers, and the devices get one minute to converge unprompted.
  for (const device of devices) {
    device.faults.messageFaultRate = 0;
    device.isOnline.set(true);
  }
  for (let elapsedMs = 0; elapsedMs < MINUTE_MS; elapsedMs += 5_000) {
    jest.advanceTimersByTime(5_000);
    await scheduler.resumeTasks();
  }

  const rows = await server.listRows();
  return { devices, serverChanges: sortByKey(rows.map(row => row.change)) };
}

beforeEach(() => {
  // Small limits make batching and paging frequent.
  jest.replaceProperty(LIMITS, 'writesPerCall', 3);
  jest.replaceProperty(LIMITS, 'changesPerPage', 6);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each(range(1, SEED_COUNT + 1))(
  'three devices converge and lose no confirmed write, seed %i.',
  async seed => {
    const { devices, serverChanges } = await runSimulation(seed);
    const serverEntries = serverChanges.filter(
      change => change.type === 'logEntry' && 'data' in change,
    );
    expect(serverChanges).not.toEqual([]);

    for (const device of devices) {
      const { day, rejected, sync } = device.getStore().state.get();
      const displayedEntries = Object.values(day).flatMap(Object.values);
      expect(device.reportedErrors).toEqual([]);
      expect(device.findLostWrites(serverChanges)).toEqual([]);
      expect(await readDeviceRecords(device.storage)).toEqual(serverChanges);
      expect(sortByKey(displayedEntries)).toEqual(serverEntries);
      expect(waitingIn(sync[WHOLE])).toBe(0);
      expect(rejected[WHOLE]).toEqual({});
    }
  },
);
