import { act, screen, userEvent } from '@testing-library/react-native';

import { createSignedInDevice, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const PHRASES = ['push back', 'rein in'].map((term) => ({
  term,
  kind: 'phrasalVerb',
  definition: `The meaning of ${term}.`,
  example: `We had to ${term}.`,
  register: 'neutral',
  level: 'C1',
}));

async function openDiscover() {
  const device = await createSignedInDevice();
  device.backend.setHandler('GET', '/phrases', ({ query }) => ({
    phrases: query.get('goal') === 'exams' && query.get('level') === 'C1' ? [] : PHRASES,
    nextCursor: null,
  }));
  await renderApp(device, { name: 'Discover' });
  await screen.findByRole('button', { name: 'Add push back' });
  return device;
}

it('saves only the phrase that the learner adds', async () => {
  await openDiscover();

  await pressButton('Add push back');

  expect(await screen.findByRole('button', { name: 'Saved: open push back' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add rein in' })).toBeOnTheScreen();
});

it('lists the phrases of the chosen goal at the learner’s level', async () => {
  await openDiscover();

  await userEvent.press(screen.getByRole('radio', { name: 'Exams' }));

  expect(await screen.findByText('No phrases here yet')).toBeOnTheScreen();
});

it('needs a connection for a list that is not loaded yet', async () => {
  const device = await openDiscover();
  await act(async () => device.services.setOnline(false));

  await userEvent.press(screen.getByRole('radio', { name: 'B1' }));

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('keeps the learner’s own list for an offline restart', async () => {
  const device = await openDiscover();
  await screen.unmountAsync();
  device.services.setOnline(false);

  await renderApp(device, { name: 'Discover' });

  expect(await screen.findByRole('button', { name: 'Add push back' })).toBeOnTheScreen();
});

it('offers a review of the phrases that were added', async () => {
  await openDiscover();
  await pressButton('Add rein in');

  await pressButton('Review 1 word');

  expect(await screen.findByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
});
