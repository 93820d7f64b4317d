import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { use } from 'react';

import { AppProviders } from '@/AppProviders';
import { UserScopeContext } from '@/hooks/useUserScope';
import { getUserKeyPrefix } from '@/sync/userStorage';
import { createErrorResponse } from '@test/fakeBackend';
import { createSignedInDevice, type TestDevice } from '@test/renderApp';

import { Button } from './Button';
import { SyncNotice } from './SyncNotice';

function NoticeWithEditButton() {
  const scope = use(UserScopeContext);
  const addWord = () =>
    scope?.words
      .addWord({ term: 'leverage', definition: 'To use.', sourceType: 'manual' })
      .then(scope.sync.syncNow, () => undefined);

  return (
    scope && (
      <>
        <SyncNotice />
        <Button label="Add word" onPress={addWord} />
      </>
    )
  );
}

async function renderAndAddWord(device: TestDevice): Promise<void> {
  render(
    <AppProviders services={device.services}>
      <NoticeWithEditButton />
    </AppProviders>,
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Add word' }));
}

it('counts the changes that wait while offline', async () => {
  const device = await createSignedInDevice();
  device.services.setOnline(false);

  await renderAndAddWord(device);

  expect(await screen.findByText('Offline. 1 change will sync later.')).toBeOnTheScreen();
});

it('disappears on reconnecting', async () => {
  const device = await createSignedInDevice();
  device.services.setOnline(false);
  await renderAndAddWord(device);

  await act(async () => device.services.setOnline(true));

  await waitFor(() => expect(device.backend.sync.listData('word')).toHaveLength(1));
  expect(screen.queryByText(/sync/)).not.toBeOnTheScreen();
});

it('offers a retry when the server fails', async () => {
  const device = await createSignedInDevice();
  device.backend.setHandler('POST', '/sync/push', () => createErrorResponse(500, 'internalError'));

  await renderAndAddWord(device);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('names a rejected edit and the reason', async () => {
  const device = await createSignedInDevice();
  device.backend.sync.rejectionReason = 'The term isn’t valid.';

  await renderAndAddWord(device);

  expect(
    await screen.findByText('“leverage” didn’t sync. The term isn’t valid.'),
  ).toBeOnTheScreen();
});

it('discards a rejected edit after confirmation', async () => {
  const device = await createSignedInDevice();
  device.backend.sync.rejectionReason = 'The term isn’t valid.';
  await renderAndAddWord(device);

  await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await userEvent.press(screen.getByRole('button', { name: 'Discard change' }));

  await waitFor(() => expect(screen.queryByText(/didn’t sync/)).not.toBeOnTheScreen());
});

it('says that an edit was not saved when storage is full', async () => {
  const device = await createSignedInDevice();
  device.services.storage.isFull = true;

  await renderAndAddWord(device);

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
});

it('says that a stored item could not be read', async () => {
  const device = await createSignedInDevice();
  const key = `${getUserKeyPrefix(device.backend.account.id)}record:draft:1`;
  device.services.storage.entries.set(key, 'not JSON');

  await renderAndAddWord(device);

  expect(await screen.findByText('1 saved item couldn’t be read')).toBeOnTheScreen();
});
