import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import { deleteExpiredRows } from '../../cleanup';
import {
  CACHE_LIFETIME_MILLISECONDS,
  cacheSimplification,
  findCachedSimplification,
} from './cache';
import { selectEngine } from './engines';

const { context, clock } = await setUpTestServer();

async function findAfterCleanup(
  engineVersion: string,
  ageMilliseconds = 0,
): Promise<string | null> {
  const entry = { engineVersion, ownerId: null, sentence: 'She purchased a car.' };
  await cacheSimplification(context, entry, 'She bought a car.');
  clock.advanceBy(ageMilliseconds);
  await deleteExpiredRows(context);
  return findCachedSimplification(context.database, entry);
}

it('keeps an entry of the current engine version', async () => {
  expect(await findAfterCleanup(selectEngine(context).version)).toBe('She bought a car.');
});

it.each(['builtIn:0', 'languageModel:retired:0'])('deletes an entry of %s', async (version) => {
  expect(await findAfterCleanup(version)).toBeNull();
});

it('deletes an entry that has outlived the cache', async () => {
  const { version } = selectEngine(context);

  expect(await findAfterCleanup(version, CACHE_LIFETIME_MILLISECONDS + 1)).toBeNull();
});
