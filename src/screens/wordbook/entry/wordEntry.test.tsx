import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createSignedInDevice, renderApp } from '@test/renderApp';
import { seedDraft, seedRecord, seedWord } from '@test/seedRecords';
import { pressButton } from '@test/userActions';

const PUSH_BACK = { term: 'push back', example: 'I’d like to push back on the timeline.' };

async function openEntry(device, fields = {}, schedule = undefined) {
  const wordId = await seedWord(device, { ...PUSH_BACK, ...fields }, schedule);
  await renderApp(device, { name: 'Tabs', params: { screen: 'Wordbook' } });
  await pressButton(/^push back/);
  return wordId;
}

it('reads the term aloud', async () => {
  const device = await createSignedInDevice();
  await openEntry(device);

  await pressButton('Listen');

  expect(device.services.speechSynthesizer.speakText).toHaveBeenCalledWith('push back');
});

it('stops reading aloud when "Say it" opens', async () => {
  const device = await createSignedInDevice();
  await openEntry(device);
  await pressButton('Listen');

  await pressButton('Say it');

  expect(device.services.speechSynthesizer.stopSpeaking).toHaveBeenCalled();
});

it('names the date of the next review', async () => {
  const device = await createSignedInDevice();
  device.services.setNow('2027-03-01T12:00:00Z');

  await openEntry(device, {}, { nextReview: '2027-03-05' });

  expect(await screen.findByText('Due on Friday 5 March')).toBeOnTheScreen();
});

it('shows the sentence in which the learner last used the term', async () => {
  const device = await createSignedInDevice();
  const id = await seedWord(device, PUSH_BACK);
  const sentence = 'They pushed back on the price.';
  const data = {
    useCount: 2,
    sentence,
    sourceType: 'speaking',
    lastUsedAt: '2027-01-01T00:00:00Z',
  };
  await seedRecord(device, { type: 'wordUsage', id, data });

  await renderApp(device, { name: 'Word', params: { wordId: id } });

  expect(await screen.findByText(`“${sentence}”`)).toBeOnTheScreen();
});

it('links back to the draft that the phrase came from', async () => {
  const device = await createSignedInDevice();
  const sourceId = await seedDraft(device, { title: 'Launch', body: 'Hi Sam' });
  await openEntry(device, { sourceType: 'writing', sourceId, sourceTitle: 'Launch' });

  await pressButton(/From “Launch”/);

  expect(await screen.findByLabelText('Your text')).toHaveDisplayValue('Hi Sam');
});

it('has no link to a draft that was deleted', async () => {
  const source = { sourceType: 'writing', sourceId: randomUUID(), sourceTitle: 'Launch' };

  await openEntry(await createSignedInDevice(), source);

  expect(await screen.findByText('From “Launch”')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /From “Launch”/ })).toBeNull();
});

it('opens a pronunciation drill of the example', async () => {
  await openEntry(await createSignedInDevice());

  await pressButton('Say it');

  expect(await screen.findByText(PUSH_BACK.example)).toBeOnTheScreen();
});

it('removes a deleted word from the list', async () => {
  await openEntry(await createSignedInDevice());

  await pressButton('Delete');

  expect(await screen.findByText('Start your wordbook')).toBeOnTheScreen();
});

it('restores a deleted word with its progress on Undo', async () => {
  await openEntry(await createSignedInDevice(), {}, { status: 'known' });
  await pressButton('Delete');

  await pressButton('Undo');

  expect(await screen.findByText('1 known')).toBeOnTheScreen();
});

it('explains a word that no longer exists', async () => {
  await renderApp(await createSignedInDevice(), { name: 'Word', params: { wordId: randomUUID() } });

  expect(await screen.findByText('This word isn’t here any more')).toBeOnTheScreen();
});
