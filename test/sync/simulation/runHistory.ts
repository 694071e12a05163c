import { createFakeServer } from '../../fake-api';
import {
  flushPromises,
  openDevice,
  restartDevice,
  startSync,
  type TestDevice,
} from '../testDevice';
import { createEditLog, type EditLog } from './editLog';
import type { History, Step } from './history';
import { createManualNetwork, type ManualNetwork } from './manualNetwork';
import { runUserStep } from './userSteps';

const START_TIME = new Date('2026-01-01T00:00:00Z');
// One round pushes what each device has, and one pulls what the later devices pushed.
const FINAL_ROUND_COUNT = 2;

interface Replica {
  device: TestDevice;
  network: ManualNetwork;
}

async function syncFully({ device, network }: Replica) {
  await startSync(device);
  await network.completeExchanges();
}

async function syncReplicas(replicas: Replica[]) {
  for (const replica of replicas) {
    await syncFully(replica);
  }
}

async function runStep(replica: Replica, editLog: EditLog, step: Step) {
  const { device, network } = replica;
  switch (step.kind) {
    case 'advanceTime':
      return jest.advanceTimersByTime(step.durationMs);
    case 'syncFully':
      return syncFully(replica);
    case 'syncLosingWriteResponses':
      await startSync(device);
      return network.completeExchanges({ isLosingWriteResponses: true });
    case 'syncPartly':
      await startSync(device);
      for (let hopIndex = 0; hopIndex < step.hopCount; hopIndex += 1) {
        await network.advanceExchange(step.index);
      }
      return;
    case 'timeOutRequests':
      return network.timeOutRequests(step.canStillArrive);
    case 'syncUntilDiskIsFull':
      device.services.keyValueStore.failWritesAfter(step.writeCount);
      await syncFully(replica);
      return device.services.keyValueStore.failWritesAfter(Infinity);
    case 'restart':
      replica.device = await restartDevice(device);
      return void replica.device.catalog.store.subscribe(editLog.recordConflictCopies);
    default:
      return runUserStep(device, editLog, step);
  }
}

/** Starts from one shared location and category, runs `steps`, then syncs without faults. */
export async function runHistory({ devices, steps }: History) {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  const server = createFakeServer();
  const editLog = createEditLog(server);
  const replicas: Replica[] = [];
  let idCount = 0;

  for (const { clockSkewMs, hasLiveUpdates } of devices) {
    const device = await openDevice({
      server,
      getTime: () => Date.now() + clockSkewMs,
      createId: () => `id${String((idCount += 1)).padStart(4, '0')}`,
    });
    device.api.hasLiveUpdates = hasLiveUpdates;
    device.catalog.store.subscribe(editLog.recordConflictCopies);
    await device.signIn();
    replicas.push({ device, network: createManualNetwork(device.api) });
  }
  replicas[0]!.device.addCategory('Cafés');
  replicas[0]!.device.addLocation({ infoText: editLog.appendEditId(null) });
  await syncReplicas(replicas);

  for (const step of steps) {
    await runStep(replicas[step.deviceIndex]!, editLog, step);
    await flushPromises();
  }

  // Ends every offer of Undo.
  jest.runOnlyPendingTimers();
  for (let roundIndex = 0; roundIndex < FINAL_ROUND_COUNT; roundIndex += 1) {
    await syncReplicas(replicas);
  }
  replicas.forEach(({ device }) => device.close());
  return { devices: replicas.map(({ device }) => device), account: server.getAccount(), editLog };
}
