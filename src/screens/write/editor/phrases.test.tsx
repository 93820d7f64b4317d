import { act, screen } from '@testing-library/react-native';

import { createSignedInDevice, renderApp, type TestDevice } from '@test/renderApp';
import { seedDraft, seedRecord, seedWord } from '@test/seedRecords';
import { fillField, pressButton } from '@test/userActions';

async function createDeviceWithTerms(terms: string[]): Promise<TestDevice> {
  const device = await createSignedInDevice();
  for (const [index, term] of terms.entries()) {
    await seedWord(device, { term, createdAt: `2026-01-0${9 - index}T00:00:00.000Z` });
  }
  return device;
}

async function seedUsedWord(device: TestDevice, term: string, nextReview: string): Promise<void> {
  const id = await seedWord(device, { term }, { nextReview });
  const lastUsedAt = '2026-01-01T00:00:00Z';
  const data = { useCount: 1, sentence: term, sourceType: 'writing', lastUsedAt };
  await seedRecord(device, { type: 'wordUsage', id, data });
}

const openEditor = (device: TestDevice, params: object = { type: 'essay' }) =>
  renderApp(device, { name: 'Editor', params });

it('offers nothing while the wordbook is empty', async () => {
  await openEditor(await createSignedInDevice());
  await screen.findByLabelText('Your text');

  expect(screen.queryByText('Try to use')).toBeNull();
});

it('offers unused phrases, then used ones that are due, and no others', async () => {
  const device = await createDeviceWithTerms(['bring up']);
  await seedUsedWord(device, 'rule out', '2020-01-01');
  await seedUsedWord(device, 'set out', '2999-01-01');

  await openEditor(device);

  expect(await screen.findByLabelText('Try to use: bring up; rule out')).toBeOnTheScreen();
});

it('leaves out a correction that was saved from the same draft', async () => {
  const device = await createDeviceWithTerms(['bring up']);
  const draftId = await seedDraft(device, { body: 'Hello.' });
  await seedWord(device, { term: 'discuss', sourceType: 'writing', sourceId: draftId });

  await openEditor(device, { draftId });

  expect(await screen.findByLabelText('Try to use: bring up')).toBeOnTheScreen();
});

it('ticks a phrase that the draft uses, with no connection', async () => {
  const device = await createDeviceWithTerms(['bring up']);
  await openEditor(device);
  await screen.findByText('Try to use');
  await act(async () => device.services.setOnline(false));

  await fillField('Your text', 'I brought it up on Monday.');

  expect(await screen.findByLabelText('Try to use: bring up, used')).toBeOnTheScreen();
});

it('shows what a phrase means', async () => {
  await openEditor(await createDeviceWithTerms(['bring up']));

  await pressButton(/^Try to use/);

  expect(screen.getByText('The meaning of bring up.')).toBeOnTheScreen();
});

it('offers other phrases on request', async () => {
  await openEditor(await createDeviceWithTerms(['bring up', 'rule out', 'set out', 'take on']));
  await pressButton(/^Try to use/);

  await pressButton('Other phrases');

  expect(screen.getByText('The meaning of take on.')).toBeOnTheScreen();
});
