import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { Mutation, MutationResult } from '@/api/sync';
import { getRecordKey, type LocalRecord } from '@/sync/localRecord';
import { findRecord } from '@/sync/recordState';

import { createSyncDevice, type Network, type SyncDevice, syncInOrder } from './syncDevice';
import { type Action, runAction, scenarioArbitrary } from './syncScenario';
import { setUpTestServer } from '../../server/test/set-up-test-server';

const server = await setUpTestServer();

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20_261_001);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 60);
const TIMEOUT_MILLISECONDS = RUN_COUNT * 10_000;

type AcknowledgedMutation = Mutation & Pick<LocalRecord, 'type'> & { deviceId: string };

/** Returns a network that adds to `mutations` each one that the server accepts. */
function recordAcknowledgements(mutations: AcknowledgedMutation[]): Network {
  return async (send, request) => {
    const response = await send();
    if (request.url.endsWith('/sync/push')) {
      const { deviceId, mutations: sentMutations } = await request.clone().json();
      const { results }: { results: MutationResult[] } = await response.clone().json();
      results.forEach(({ status }, index) => {
        if (status === 'applied' || status === 'resolved') {
          mutations.push({ ...sentMutations[index], deviceId });
        }
      });
    }
    return response;
  };
}

function listLatestMutations(mutations: AcknowledgedMutation[]): AcknowledgedMutation[] {
  const sortedMutations = [...mutations].sort(
    (first, second) =>
      first.updatedAt - second.updatedAt || first.deviceId.localeCompare(second.deviceId),
  );
  return [
    ...new Map(sortedMutations.map((mutation) => [getRecordKey(mutation), mutation])).values(),
  ];
}

/** Adding a word that is already saved changes only its source. */
function getExpectedData({ intent, data }: Mutation): unknown {
  return intent === 'add'
    ? expect.objectContaining({ sourceId: (data as { sourceId: string }).sourceId })
    : data;
}

async function runScenario(steps: { deviceIndex: 0 | 1; action: Action }[]) {
  const learner = await server.createLearner();
  const createDevice = (): Promise<SyncDevice> => createSyncDevice(server.url, learner);
  const devices = [await createDevice(), await createDevice()] as const;
  const acknowledgedMutations: AcknowledgedMutation[] = [];
  const expectedBodies = new Set<string>();
  for (const device of devices) {
    device.network = recordAcknowledgements(acknowledgedMutations);
  }

  for (const { deviceIndex, action } of steps) {
    await runAction(devices[deviceIndex], action, expectedBodies);
  }
  // A device that has only ever pulled shows what the server holds.
  const observer = await createDevice();
  await syncInOrder(...devices, ...devices, observer);
  return { learner, devices, observer, acknowledgedMutations, expectedBodies };
}

it(
  'ends in one state everywhere and loses no edit that a later one did not supersede',
  { timeout: TIMEOUT_MILLISECONDS },
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (steps) => {
      const { learner, devices, observer, acknowledgedMutations, expectedBodies } =
        await runScenario(steps);
      const serverState = observer.records.store.getState();

      for (const device of devices) {
        await device.restart();
        expect(device.records.store.getState().records).toEqual(serverState.records);
      }
      for (const mutation of listLatestMutations(acknowledgedMutations)) {
        expect(findRecord(serverState, mutation)?.data).toEqual(getExpectedData(mutation));
      }
      expect(observer.listDrafts().map(({ body }) => body)).toEqual(
        expect.arrayContaining([...expectedBodies]),
      );
      expect(await learner.getCoinBalance()).toBe(50 + 5 * serverState.records.practice.size);
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
);
