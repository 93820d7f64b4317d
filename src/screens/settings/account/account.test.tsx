import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@test/fakeBackend';
import { createSignedInDevice, renderApp, type TestDevice } from '@test/renderApp';
import { seedWord } from '@test/seedRecords';
import { pressButton } from '@test/userActions';

const DELETION_MESSAGE = 'Your account and all its data have been deleted.';

async function openSettings() {
  const device = await createSignedInDevice();
  device.services.setNow('2027-03-04T12:00:00Z');
  await seedWord(device, { term: 'push back' });
  await renderApp(device, { name: 'Settings' });
  await screen.findByText(/^Allowed/);
  return device;
}

async function goOffline({ services }: TestDevice) {
  await act(async () => services.setOnline(false));
}

async function editLevel() {
  await pressButton(/^Level/);
  await pressButton('Save');
}

async function deleteData() {
  await pressButton('Delete my data');
  await pressButton('Delete everything');
}

function hasStoredWord({ services }: TestDevice) {
  return [...services.storage.entries.values()].join().includes('push back');
}

it('shows the email of the account', async () => {
  const { backend } = await openSettings();

  expect(screen.getByText(backend.account.email)).toBeOnTheScreen();
});

describe('sign-out', () => {
  it('syncs pending edits first', async () => {
    const { backend } = await openSettings();
    await editLevel();

    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(backend.sync.listData('settings')).toHaveLength(1);
  });

  it('warns with the count of edits that could not be synced', async () => {
    await goOffline(await openSettings());
    await editLevel();

    await pressButton('Sign out');

    expect(await screen.findByText('1 change hasn’t synced')).toBeOnTheScreen();
  });

  it('keeps the records on the device when the warning is confirmed', async () => {
    const device = await openSettings();
    await goOffline(device);
    await editLevel();

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(hasStoredWord(device)).toBe(true);
  });
});

describe('export', () => {
  it('shares all data as a JSON file', async () => {
    const { backend, services } = await openSettings();
    backend.setHandler('GET', '/me/export', () => ({ tables: {} }));

    await pressButton(/^Export my data/);
    await pressButton(/^All my data/);

    await waitFor(() =>
      expect(services.fileSharing.shareFile).toHaveBeenCalledWith({
        baseName: 'offcuff-data-2027-03-04',
        extension: 'json',
        text: '{\n  "tables": {}\n}',
      }),
    );
  });

  it('shares the wordbook as a CSV file', async () => {
    const { backend, services } = await openSettings();
    backend.setHandler('GET', '/me/export/wordbook', () => ({ csv: '"push back",""' }));

    await pressButton(/^Export my data/);
    await pressButton(/^My wordbook/);

    await waitFor(() =>
      expect(services.fileSharing.shareFile).toHaveBeenCalledWith({
        baseName: 'offcuff-wordbook-2027-03-04',
        extension: 'csv',
        text: '"push back",""',
      }),
    );
  });

  it('needs a connection', async () => {
    await goOffline(await openSettings());

    await pressButton(/^Export my data/);
    await pressButton(/^All my data/);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('sends nothing when it is not confirmed', async () => {
    const { backend } = await openSettings();

    await pressButton('Delete my data');
    await pressButton('Keep my data');

    expect(backend.findRequests('DELETE', '/me')).toEqual([]);
  });

  it('empties the device once the server has deleted the account', async () => {
    const { backend, services } = await openSettings();
    backend.setHandler('DELETE', '/me', () => undefined);

    await deleteData();

    await screen.findByText(DELETION_MESSAGE);
    expect(await services.storage.getAllKeys()).toEqual([]);
    expect(await services.tokenStore.readTokens()).toBeNull();
  });

  it('keeps the records when offline', async () => {
    const device = await openSettings();
    await goOffline(device);

    await deleteData();

    await screen.findByText('Needs connection');
    expect(hasStoredWord(device)).toBe(true);
  });

  it('keeps the records when the server fails', async () => {
    const device = await openSettings();
    device.backend.setHandler('DELETE', '/me', () => createErrorResponse(503, 'down', 'Not now.'));

    await deleteData();

    await screen.findByText('Not now.');
    expect(hasStoredWord(device)).toBe(true);
  });

  it('empties the device when the reply is lost', async () => {
    const { backend, services } = await openSettings();
    const refuseRequest = () => createErrorResponse(401, 'accountDeleted');
    backend.setHandler('DELETE', '/me', () => {
      backend.setHandler('GET', '/me', refuseRequest);
      backend.setHandler('POST', '/auth/refresh', refuseRequest);
      throw new TypeError('Network request failed');
    });

    await deleteData();

    await screen.findByText(DELETION_MESSAGE);
    expect(await services.storage.getAllKeys()).toEqual([]);
  });
});
