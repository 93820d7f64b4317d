import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import { deleteExpiredRows } from '../../cleanup';
import { cacheSimplification, findCachedSimplification } from './cache';
import { selectEngine } from './engines';

const { context } = await setUpTestServer();

async function findAfterCleanup(engineVersion: string): Promise<string | null> {
  const entry = { engineVersion, ownerId: null, sentence: 'She purchased a car.' };
  await cacheSimplification(context, entry, 'She bought a car.');
  await deleteExpiredRows(context);
  return findCachedSimplification(context.database, entry);
}

it('keeps an entry of the current engine version', async () => {
  expect(await findAfterCleanup(selectEngine(context).version)).toBe('She bought a car.');
});

it.each(['builtIn:0', 'languageModel:retired:0'])('deletes an entry of %s', async (version) => {
  expect(await findAfterCleanup(version)).toBeNull();
});
