import { screen, userEvent } from '@testing-library/react-native';

import { createSignedInDevice, renderApp } from '@test/renderApp';
import { seedWord } from '@test/seedRecords';
import { fillField, pressButton } from '@test/userActions';

const WORDBOOK_ROUTE = { name: 'Tabs', params: { screen: 'Wordbook' } };
const KNOWN_SCHEDULE = { status: 'known', nextReview: '2999-01-01' };

async function openWordbook() {
  const device = await createSignedInDevice();
  await seedWord(device, { term: 'rein in', sourceType: 'reading' });
  await seedWord(device, { term: 'café', sourceType: 'speaking' }, KNOWN_SCHEDULE);
  await renderApp(device, WORDBOOK_ROUTE);
  await screen.findByText('rein in');
  return device;
}

function listShownTerms() {
  return ['rein in', 'café'].filter((term) => screen.queryByText(term));
}

it('invites a first word when the wordbook is empty', async () => {
  await renderApp(await createSignedInDevice(), WORDBOOK_ROUTE);

  expect(await screen.findByText('Start your wordbook')).toBeOnTheScreen();
});

it('counts only the due words as due', async () => {
  await openWordbook();

  expect(screen.getByText('1 due today')).toBeOnTheScreen();
});

it('searches without regard to case or accents', async () => {
  await openWordbook();

  await fillField('Search', 'CAFE');

  expect(listShownTerms()).toEqual(['café']);
});

it('filters by status', async () => {
  await openWordbook();

  await userEvent.press(screen.getByRole('radio', { name: 'Known' }));

  expect(listShownTerms()).toEqual(['café']);
});

it('filters by source', async () => {
  await openWordbook();

  await pressButton('Filter by source');
  await userEvent.press(screen.getByRole('radio', { name: 'Reading' }));

  expect(listShownTerms()).toEqual(['rein in']);
});

it('offers to add a term that the search did not find', async () => {
  await openWordbook();

  await fillField('Search', 'ballpark');
  await pressButton('Add it');

  expect(await screen.findByLabelText('Word or phrase')).toHaveDisplayValue('ballpark');
});

it('mounts only some rows of a large wordbook', async () => {
  const device = await createSignedInDevice();
  for (let index = 0; index < 300; index += 1) {
    await seedWord(device, { term: `term ${index}` });
  }

  await renderApp(device, WORDBOOK_ROUTE);

  expect((await screen.findAllByText(/^term \d+$/)).length).toBeLessThan(50);
});
