import { act, screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse } from '@test/fakeBackend';
import { createSignedInDevice, renderApp } from '@test/renderApp';
import { seedWord } from '@test/seedRecords';
import { pressButton } from '@test/userActions';

const PACK = {
  itemType: 'gamePack',
  itemId: 'job-interviews',
  title: 'Job interviews',
  description: 'Polish your answers.',
  game: 'fixSentence',
  coinCost: 30,
};
const UNLOCK_TXN = {
  id: '2',
  amount: -60,
  reason: 'unlock',
  itemTitle: 'Office idioms',
  createdAt: '2027-01-01T12:00:00Z',
};

async function openShop(coins) {
  const device = await createSignedInDevice();
  const { backend } = device;
  let isUnlocked = false;
  backend.account.profile.coins = coins;
  backend.setHandler('GET', '/shop', () => ({ items: [{ ...PACK, isUnlocked }] }));
  backend.setHandler('GET', '/coins/history', () => ({
    transactions: [UNLOCK_TXN],
    nextCursor: null,
  }));
  backend.setHandler('POST', '/unlocks', () => {
    isUnlocked = true;
    backend.account.profile.coins -= PACK.coinCost;
    return { coins: backend.account.profile.coins };
  });
  await renderApp(device, { name: 'Shop' });
  await screen.findByText('Job interviews');
  return device;
}

it('names what an unlock in the history paid for', async () => {
  await openShop(50);

  await userEvent.press(screen.getByRole('radio', { name: 'History' }));

  expect(await screen.findByText('Office idioms')).toBeOnTheScreen();
  expect(screen.getByText('−60')).toBeOnTheScreen();
});

it('shows the item as playable and the new balance after an unlock', async () => {
  await openShop(50);

  await pressButton('Unlock: Job interviews');
  await pressButton('Unlock for 30 coins');

  expect(await screen.findByRole('button', { name: 'Play: Job interviews' })).toBeOnTheScreen();
  expect(screen.getByLabelText('20 coins')).toBeOnTheScreen();
});

it('names the missing coins instead of offering the unlock', async () => {
  await openShop(20);

  await pressButton('Unlock: Job interviews');

  expect(await screen.findByText('Earn 10 more coins')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unlock for 30 coins' })).toBeNull();
});

it('names the missing coins when another device has spent them', async () => {
  const { backend } = await openShop(50);
  await pressButton('Unlock: Job interviews');
  backend.account.profile.coins = 5;
  backend.setHandler('POST', '/unlocks', () => createErrorResponse(409, 'insufficientCoins'));

  await pressButton('Unlock for 30 coins');

  expect(await screen.findByText('Earn 25 more coins')).toBeOnTheScreen();
});

it('opens a way to earn the missing coins', async () => {
  await openShop(20);
  await pressButton('Unlock: Job interviews');

  await pressButton(/Review words/);

  expect(await screen.findByRole('heading', { name: 'Review' })).toBeOnTheScreen();
});

it('shows coins that were earned offline as pending', async () => {
  const device = await createSignedInDevice();
  await seedWord(device, { term: 'rein in' });
  await renderApp(device, { name: 'Review' });
  await act(async () => device.services.setOnline(false));
  await pressButton('Show answer');
  await pressButton(/^Know/);
  await pressButton('Done');

  await pressButton(/Open the shop$/);

  expect(await screen.findByText(/^\+5 coins pending/)).toBeOnTheScreen();
});

it('needs a connection to spend coins', async () => {
  const device = await openShop(50);
  await act(async () => device.services.setOnline(false));

  await pressButton('Unlock: Job interviews');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlock for 30 coins' })).toBeDisabled();
});
