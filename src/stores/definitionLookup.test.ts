import { createApiClient, createRequestSender } from '@/api/client';
import { createErrorResponse } from '@test/fakeBackend';
import { loadTestStores } from '@test/loadTestStores';
import { createSignedInDevice } from '@test/renderApp';
import { seedWord } from '@test/seedRecords';

import { createDefinitionLookup } from './definitionLookup';

const RESPONSE = { senses: [{ definition: 'Looked up.', example: 'An example.' }] };

async function loadStoresWithUndefinedWord() {
  const device = await createSignedInDevice();
  const { backend, services } = device;
  const id = await seedWord(device, { term: 'leverage', definition: '' });
  const { records, words } = await loadTestStores(device);
  const api = createApiClient(services.apiUrl, createRequestSender(services.fetch));
  backend.setHandler('POST', '/ai/define', () => RESPONSE);
  return {
    ...device,
    id,
    words,
    fillDefinitions: createDefinitionLookup(records, api),
    listWords: () => words.selectEntries(records.store.getState()),
  };
}

it('keeps a definition that the user typed during the lookup', async () => {
  const { backend, id, words, fillDefinitions, listWords } = await loadStoresWithUndefinedWord();
  backend.setHandler('POST', '/ai/define', async () => {
    await words.editWord(id, { term: 'leverage', definition: 'Mine.', example: '' });
    return RESPONSE;
  });

  await fillDefinitions();

  expect(listWords()).toMatchObject([{ definition: 'Mine.' }]);
});

it('does not restore a word that was deleted during the lookup', async () => {
  const { backend, id, words, fillDefinitions, listWords } = await loadStoresWithUndefinedWord();
  backend.setHandler('POST', '/ai/define', async () => {
    await words.deleteWord(id);
    return RESPONSE;
  });

  await fillDefinitions();

  expect(listWords()).toEqual([]);
});

it('looks up an unknown term once', async () => {
  const { backend, fillDefinitions } = await loadStoresWithUndefinedWord();
  backend.setHandler('POST', '/ai/define', () => ({ senses: [] }));

  await fillDefinitions();
  await fillDefinitions();

  expect(backend.findRequests('POST', '/ai/define')).toHaveLength(1);
});

it('does not repeat a lookup that the server refuses as invalid', async () => {
  const { backend, fillDefinitions } = await loadStoresWithUndefinedWord();
  backend.setHandler('POST', '/ai/define', () => createErrorResponse(400, 'invalidInput'));

  await fillDefinitions();
  await fillDefinitions();

  expect(backend.findRequests('POST', '/ai/define')).toHaveLength(1);
});

it('tries again after a failed request', async () => {
  const { services, fillDefinitions, listWords } = await loadStoresWithUndefinedWord();
  services.setOnline(false);
  await expect(fillDefinitions()).rejects.toThrow();
  services.setOnline(true);

  await fillDefinitions();

  expect(listWords()).toMatchObject(RESPONSE.senses);
});
