import { StorageError } from '@/api/errors';
import { loadTestStores } from '@test/loadTestStores';
import { createSignedInDevice, type TestDevice } from '@test/renderApp';
import { seedWord } from '@test/seedRecords';

const NEW_WORD = { term: 'leverage', definition: 'To use.', sourceType: 'manual' } as const;

/** Launches the stores again and lists the wordbook. */
async function loadTerms(device: TestDevice): Promise<string[]> {
  const { words, records } = await loadTestStores(device);
  return words
    .selectEntries(records.store.getState())
    .map(({ term }) => term)
    .sort();
}

describe('a failed write', () => {
  it('rejects and leaves memory unchanged', async () => {
    const device = await createSignedInDevice();
    const { words, records } = await loadTestStores(device);
    device.services.storage.isFull = true;

    await expect(words.addWord(NEW_WORD)).rejects.toThrow(StorageError);

    expect(records.store.getState().records.word.size).toBe(0);
  });

  it('does not block the next edit', async () => {
    const device = await createSignedInDevice();
    const { words } = await loadTestStores(device);
    device.services.storage.isFull = true;
    await expect(words.addWord(NEW_WORD)).rejects.toThrow();
    device.services.storage.isFull = false;

    await words.addWord(NEW_WORD);

    expect(await loadTerms(device)).toEqual(['leverage']);
  });

  it('makes the next pull fetch the same records again', async () => {
    const device = await createSignedInDevice();
    await seedWord(device, { term: 'push back' });
    device.services.storage.entries.clear();
    const { sync } = await loadTestStores(device);
    device.services.storage.isFull = true;
    await sync.syncNow();
    device.services.storage.isFull = false;

    await sync.syncNow();

    expect(await loadTerms(device)).toEqual(['push back']);
  });
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['a newer format', '{"formatVersion":2,"value":{}}'],
  ['invalid data', '{"formatVersion":1,"value":{"type":"word","data":7}}'],
])('a stored record with %s', (_description, storedText) => {
  async function createDeviceWithUnreadableWord() {
    const device = await createSignedInDevice();
    const { entries } = device.services.storage;
    const id = await seedWord(device, { term: 'push back' });
    await seedWord(device, { term: 'touch base' });
    await (await loadTestStores(device)).sync.syncNow();
    const key = [...entries.keys()].find((storedKey) => storedKey.endsWith(id)) ?? '';
    entries.set(key, storedText);
    return { device, key };
  }

  it('does not stop the other records from loading', async () => {
    const { device } = await createDeviceWithUnreadableWord();

    expect(await loadTerms(device)).toEqual(['touch base']);
  });

  it('is restored from the server without being overwritten', async () => {
    const { device, key } = await createDeviceWithUnreadableWord();

    await (await loadTestStores(device)).sync.syncNow();

    expect(await loadTerms(device)).toEqual(['push back', 'touch base']);
    expect(device.services.storage.entries.get(key)).toBe(storedText);
  });
});

it('reads records singly when storage refuses to read them together', async () => {
  const device = await createSignedInDevice();
  await seedWord(device, { term: 'push back' });
  jest.spyOn(device.services.storage, 'multiGet').mockRejectedValue(new Error('row too big'));

  expect(await loadTerms(device)).toEqual(['push back']);
});

it('loads again before an edit when the first load failed', async () => {
  const device = await createSignedInDevice();
  await seedWord(device, { term: 'leverage' });
  jest.spyOn(device.services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('locked'));
  const { words } = await loadTestStores(device);

  expect(await words.addWord(NEW_WORD)).toMatchObject({ outcome: 'duplicate' });
});

it('neither shows nor uploads the queue of another account', async () => {
  const firstDevice = await createSignedInDevice();
  await (await loadTestStores(firstDevice)).words.addWord(NEW_WORD);
  const secondDevice = await createSignedInDevice();
  secondDevice.services.storage = firstDevice.services.storage;

  await (await loadTestStores(secondDevice)).sync.syncNow();

  expect(await loadTerms(secondDevice)).toEqual([]);
  expect(secondDevice.backend.sync.listData('word')).toEqual([]);
});
