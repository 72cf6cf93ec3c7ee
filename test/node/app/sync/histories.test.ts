import type { Patch } from '@tracker/core/sync';
import { without } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { readLibrary } from '../../../../apps/server/src/features/library/index.ts';
import type { TestMember } from '../../../support/members.ts';
import {
  LOSING_REPLIES,
  OFFLINE,
  ONLINE,
  openDevice,
  type Network,
  type TestDevice,
} from '../../../support/sync-device.ts';
import { startTestServer } from '../../../support/test-server.ts';
import {
  createModelTap,
  flattenRecords,
  listAllowedValues,
  type ModelTap,
} from './causal-model.ts';
import { backUpLibrary } from './fixtures.ts';
import { ACTIONS, histories, TITLES, type Step, type Tap } from './history-steps.ts';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 25);

const server = await startTestServer();
afterAll(() => server.stop());

interface Phone {
  /** Replaced after each crash. Offline except during a sync step. */
  app: TestDevice;
  clock: { errorMs: number };
  knownTaps: Set<ModelTap>;
  /** Absent after an Undo or a crash. */
  undoable?: { tap: ModelTap; undoEdit: () => void };
}

interface Simulation {
  member: TestMember;
  taps: ModelTap[];
  tapsOnServer: Set<ModelTap>;
  deliveredRequests: (() => Promise<unknown>)[];
  restoreBackup?: () => Promise<void>;
}

function openApp(member: TestMember, clock: Phone['clock'], storedValues = new Map()) {
  const getDeviceTime = () => server.platform.getNow() + clock.errorMs;
  return openDevice(member, { storedValues, network: OFFLINE, getDeviceTime });
}

function getDisplayedValues({ app }: Phone) {
  const { records, memberRecord } = app.getState();
  return flattenRecords([...records.values(), memberRecord]);
}

function recordTap(simulation: Simulation, phone: Phone, patch: Patch) {
  const tap = createModelTap(patch, phone.knownTaps);
  simulation.taps.push(tap);
  phone.knownTaps.add(tap);

  const displayedValues = getDisplayedValues(phone);
  for (const path of [...displayedValues.keys(), ...tap.valuesByPath.keys()]) {
    for (const value of listAllowedValues([tap], path, displayedValues)) {
      expect(displayedValues.get(path) ?? null, `${path} right after its tap`).toEqual(value);
    }
  }
  return tap;
}

function runTap(simulation: Simulation, phone: Phone, { title, action, amount }: Tap) {
  let patch = {};
  const undoEdit = phone.app.editTitle(
    TITLES[title],
    (context) => (patch = ACTIONS[action](context, amount)),
  );
  phone.undoable = { tap: recordTap(simulation, phone, patch), undoEdit };
}

/** A withdrawn tap leaves the model, so the server may hold none of its values. */
function undoLastTap(simulation: Simulation, phone: Phone) {
  const { app, undoable } = phone;
  if (!undoable) return;
  phone.undoable = undefined;
  const previousKeys = new Set(app.storedValues.keys());
  undoable.undoEdit();
  const [, storedEdit] = [...app.storedValues].find(([key]) => !previousKeys.has(key)) ?? [];
  if (storedEdit) recordTap(simulation, phone, JSON.parse(storedEdit).value.patch);
  else simulation.taps = without(simulation.taps, undoable.tap);
}

/** `getNetwork` chooses the network behaviour of each request by its index. */
async function runSync(
  simulation: Simulation,
  phone: Phone,
  getNetwork: (index: number) => Network,
) {
  const { app } = phone;
  let requestCount = 0;
  app.network = (deliverRequest, request) => {
    const knownTaps = [...phone.knownTaps];
    const hasEveryEdit = request.patches.length === app.getState().unsentEditCount;
    return getNetwork(requestCount++)(async () => {
      const reply = await deliverRequest();
      simulation.deliveredRequests.push(deliverRequest);
      if (hasEveryEdit && !reply.is_restored) {
        for (const tap of knownTaps) simulation.tapsOnServer.add(tap);
      }
      return reply;
    }, request);
  };
  await app.attemptSync();
  const { hasSyncFailed, hasStorageFailed } = app.getState();
  if (!hasSyncFailed && !hasStorageFailed) {
    for (const tap of simulation.tapsOnServer) phone.knownTaps.add(tap);
  }
  // A tap during the sync has queued another run, which must end within this step.
  app.network = OFFLINE;
  await app.attemptSync();
  expect(app.refusalCount).toBe(0);
}

async function crashDuringSync(simulation: Simulation, phone: Phone, writeCount: number) {
  const { app, clock } = phone;
  let remainingWriteCount = writeCount;
  app.onWrite = () => {
    if (remainingWriteCount-- > 0) return;
    app.stop();
    throw new Error('The app has crashed');
  };
  await runSync(simulation, phone, () => ONLINE);
  phone.app = await openApp(simulation.member, clock, app.storedValues);
  phone.undoable = undefined;
}

async function runStep(simulation: Simulation, phone: Phone, step: Step) {
  switch (step.kind) {
    case 'tap':
      runTap(simulation, phone, step.tap);
      return phone.app.attemptSync();
    case 'sync':
      return runSync(simulation, phone, () => ONLINE);
    case 'tapDuringSync':
      return runSync(simulation, phone, (index) => {
        if (index === 0) runTap(simulation, phone, step.tap);
        return ONLINE;
      });
    case 'undo':
      undoLastTap(simulation, phone);
      return phone.app.attemptSync();
    case 'undoDuringSync':
      return runSync(simulation, phone, (index) => {
        if (index === step.requestIndex) undoLastTap(simulation, phone);
        return ONLINE;
      });
    case 'reportNetwork':
      return phone.app.setHasNetwork(step.hasNetwork);
    case 'loseRequest':
    case 'loseReply': {
      const faultyNetwork = step.kind === 'loseRequest' ? OFFLINE : LOSING_REPLIES;
      return runSync(simulation, phone, (index) =>
        index < step.answeredCount ? ONLINE : faultyNetwork,
      );
    }
    case 'repeatOldRequest': {
      const { deliveredRequests } = simulation;
      return deliveredRequests[step.requestIndex % deliveredRequests.length]?.();
    }
    case 'crashDuringSync':
      return crashDuringSync(simulation, phone, step.writeCount);
    case 'jumpClock':
      phone.clock.errorMs = step.clockErrorMs;
      return;
    case 'advanceTime':
      return server.advanceClock(step.durationMs);
    case 'backUp': {
      const restoreLibrary = await backUpLibrary(server.db, simulation.member.id);
      const backedUpTaps = [...simulation.tapsOnServer];
      simulation.restoreBackup = () => {
        simulation.tapsOnServer = new Set(backedUpTaps);
        return restoreLibrary();
      };
      return;
    }
    case 'restore':
      return simulation.restoreBackup?.();
  }
}

test(
  'three unreliable devices converge, ignore no tap and bring back nothing removed',
  { timeout: 60_000 + HISTORY_COUNT * 2_000 },
  async () => {
    const property = fc.asyncProperty(histories, async ({ clockErrorsMs, steps }) => {
      const member = await server.createMember();
      const simulation: Simulation = {
        member,
        taps: [],
        tapsOnServer: new Set(),
        deliveredRequests: [],
      };
      const phones: Phone[] = [];
      for (const errorMs of clockErrorsMs) {
        const clock = { errorMs };
        phones.push({ app: await openApp(member, clock), clock, knownTaps: new Set() });
      }

      for (const step of steps) await runStep(simulation, phones[step.deviceIndex] as Phone, step);
      // In the first round every device sends, and in the second every device receives.
      for (const phone of [...phones, ...phones]) await runSync(simulation, phone, () => ONLINE);

      const { records, memberRecord } = await readLibrary(server.db, member.id);
      const serverValues = flattenRecords([...records, memberRecord]);
      for (const phone of phones) {
        const restartedApp = await openApp(member, phone.clock, phone.app.storedValues);
        expect(restartedApp.getState().unsentEditCount).toBe(0);
        expect(getDisplayedValues(phone)).toEqual(serverValues);
        expect(getDisplayedValues({ ...phone, app: restartedApp })).toEqual(serverValues);
      }
      const writtenPaths = simulation.taps.flatMap((tap) => [...tap.valuesByPath.keys()]);
      for (const path of new Set([...writtenPaths, ...serverValues.keys()])) {
        const allowedValues = listAllowedValues(simulation.taps, path, serverValues);
        expect(allowedValues, path).toContainEqual(serverValues.get(path) ?? null);
      }
    });
    await fc.assert(property, { numRuns: HISTORY_COUNT });
  },
);
